const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

// `field` names the form field at which the message belongs.
const SIGN_IN_ERRORS = {
  emailInvalid: {field: 'email', message: 'Enter your e-mail address'},
  passwordMissing: {field: 'password', message: 'Enter your password'},
  wrongCredentials: {
    field: 'password',
    message: 'Wrong e-mail address or password',
  },
  unavailable: {message: 'Sign-in needs internet'},
  tooManyAttempts: {
    message: 'Too many attempts. Wait a few minutes, then try again.',
  },
  accountDisabled: {message: 'This account is disabled. Ask your operator.'},
  notStaff: {
    message: 'This account is not registered as staff. Ask your operator.',
  },
  notConfigured: {message: 'Sign-in is not set up'},
  busy: {message: 'Already signing in'},
  failed: {message: 'Sign-in failed. Try again, or ask your operator.'},
};

export const createSignInError = (cause) => {
  const code = cause in SIGN_IN_ERRORS ? cause : 'failed';
  return {code, field: null, ...SIGN_IN_ERRORS[code]};
};

/** Returns the error for credentials that need no request to refuse, or null. */
export const findCredentialError = ({email, password}) => {
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    return createSignInError('emailInvalid');
  }
  return password === '' ? createSignInError('passwordMissing') : null;
};
