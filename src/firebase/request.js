import {BackendError} from './backendError';

export const REQUEST_TIMEOUT_MS = 15000;

const CODES_BY_SDK_CODE = {
  // Production sends the first; the emulator sends the next two.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/operation-not-allowed': 'refused',
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  'functions/unauthenticated': 'refused',
  'functions/permission-denied': 'refused',
  'functions/invalid-argument': 'refused',
};

const convertError = (error) =>
  error instanceof BackendError
    ? error
    : new BackendError(
        CODES_BY_SDK_CODE[error.code] ?? 'unavailable',
        error.message,
      );

/**
 * Runs `callSdk` and rejects only with a BackendError. The SDK cannot abort a
 * call, so one that timed out may still take effect later.
 */
export const sendRequest = async (callSdk) => {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(
          new BackendError(
            'unavailable',
            `No reply within ${REQUEST_TIMEOUT_MS} ms`,
          ),
        ),
      REQUEST_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([callSdk(), timeout]);
  } catch (error) {
    throw convertError(error);
  } finally {
    clearTimeout(timer);
  }
};
