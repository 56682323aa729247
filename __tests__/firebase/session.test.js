import {getAuth} from 'firebase-admin/auth';

import {
  disableStaff,
  setStaffClaims,
} from '../../functions/admin/staffAccounts';
import {REQUEST_TIMEOUT_MS} from '../../src/firebase/request';
import {signIn, signOut} from '../../src/redux/actions/sessionActions';
import {syncNow} from '../../src/redux/actions/syncActions';
import {selectNotice} from '../../src/redux/reducers/noticeReducer';
import {
  selectIsStaff,
  selectSession,
} from '../../src/redux/reducers/sessionReducer';
import {createAccount, createEmail, setUpAdminSdk} from './support/accounts';
import {ANY_REQUEST, SIGN_IN_REQUEST} from './support/faultProxy';
import {
  setUpPhones,
  startPhone,
  startSignedInPhone,
  waitUntil,
} from './support/phone';

setUpAdminSdk();
setUpPhones();

let account;
let phone;

beforeEach(async () => {
  account = await createAccount();
  phone = await startPhone();
});

const getSignInError = async (credentials = account) =>
  (await phone.dispatch(signIn(credentials))).error;

const joinValues = ({entries}) => [...entries.values()].join();

/** Resolves to the error of a sign-in that timed out, and a function that completes it. */
const timeOutSignIn = async () => {
  const stall = phone.proxy.stallRequest(SIGN_IN_REQUEST);
  const pendingError = getSignInError();
  await stall.waitUntilStalled();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  const completeLate = async () => {
    // The SDK looks the account up, and then changes its user without a request.
    const lookup = phone.proxy.stallReply(/:lookup/);
    await stall.release();
    await lookup.release();
    await new Promise((resolve) => setTimeout(resolve, 500));
  };
  return {error: await pendingError, completeLate};
};

test('a guest makes no request', async () => {
  phone.network.setOnline(false);
  phone.network.setOnline(true);
  await phone.dispatch(syncNow());
  await phone.dispatch(signOut());
  expect(phone.proxy.requestUrls).toEqual([]);
});

test('staff get a session with their operator', async () => {
  await phone.signIn(account);
  const {userId, email, operatorId} = account;
  expect(phone.select(selectSession)).toEqual({
    userId,
    email,
    operatorId,
    expiresAt: expect.any(Number),
  });
});

test('the email may have capitals and surrounding spaces', async () => {
  expect(
    await getSignInError({
      ...account,
      email: ` ${account.email.toUpperCase()} `,
    }),
  ).toBeNull();
});

test('the token is stored in secure storage only', async () => {
  await phone.signIn(account);
  const {refreshToken} = JSON.parse(joinValues(phone.keychain)).stsTokenManager;
  expect(joinValues(phone.keyValueStorage)).not.toContain(refreshToken);
  expect(phone.select(JSON.stringify)).not.toContain(refreshToken);
});

test('a wrong password is refused', async () => {
  expect(await getSignInError({...account, password: 'wrong'})).toMatchObject({
    code: 'wrongCredentials',
    field: 'password',
  });
});

test('an unknown email gets the same error as a wrong password', async () => {
  expect((await getSignInError({...account, email: createEmail()})).code).toBe(
    'wrongCredentials',
  );
});

// The emulator never sends these two replies of the production service.
test.each([
  ['INVALID_LOGIN_CREDENTIALS', 'wrongCredentials'],
  [
    'TOO_MANY_ATTEMPTS_TRY_LATER : Access has been temporarily disabled',
    'tooManyAttempts',
  ],
])('the reply %s gives %s', async (message, code) => {
  phone.proxy.replyWith(SIGN_IN_REQUEST, 400, {error: {code: 400, message}});
  expect((await getSignInError()).code).toBe(code);
});

test('an account without the staff role gets no session and keeps no token', async () => {
  const credentials = {email: createEmail(), password: account.password};
  await getAuth().createUser(credentials);
  expect((await getSignInError(credentials)).code).toBe('notStaff');
  expect(phone.select(selectSession)).toBeNull();
  await waitUntil(() => phone.keychain.entries.size === 0);
});

test('a disabled account cannot sign in', async () => {
  await disableStaff(account.email);
  expect((await getSignInError()).code).toBe('accountDisabled');
});

test('offline, sign-in is refused without a request', async () => {
  phone.network.setOnline(false);
  expect((await getSignInError()).message).toBe('Sign-in needs internet');
  expect(phone.proxy.requestUrls).toEqual([]);
});

test('an unreachable server gives the offline message', async () => {
  phone.proxy.dropRequests(ANY_REQUEST);
  expect((await getSignInError()).message).toBe('Sign-in needs internet');
});

test('a slow server gives the offline message after the timeout', async () => {
  expect((await timeOutSignIn()).error.message).toBe('Sign-in needs internet');
});

test('a success after the timeout stores no token', async () => {
  const {completeLate} = await timeOutSignIn();
  await completeLate();
  expect(phone.select(selectSession)).toBeNull();
  expect(phone.keychain.entries.size).toBe(0);
});

test('a success after the timeout does not replace a later sign-in', async () => {
  const {completeLate} = await timeOutSignIn();
  const colleague = await createAccount(account.operatorId);
  await phone.signIn(colleague);
  await completeLate();
  const session = await phone.firebase.authentication.refreshSession();
  expect(session.userId).toBe(colleague.userId);
});

test('sign-out removes the token and lasts across a restart', async () => {
  await phone.signIn(account);
  await phone.dispatch(signOut());
  phone = await phone.restart();
  await phone.sync();
  expect(phone.keychain.entries.size).toBe(0);
  expect(phone.select(selectIsStaff)).toBe(false);
  expect(phone.proxy.requestUrls).toEqual([]);
});

test('staff stay signed in across a restart without a server', async () => {
  await phone.signIn(account);
  phone = await phone.restart({
    configureProxy: (proxy) => proxy.dropRequests(ANY_REQUEST),
  });
  await phone.sync();
  expect(phone.select(selectIsStaff)).toBe(true);
});

test('start-up does not wait for a stalled server', async () => {
  await phone.signIn(account);
  phone = await phone.restart({
    configureProxy: (proxy) => proxy.stallRequest(ANY_REQUEST),
  });
  expect(phone.select(selectIsStaff)).toBe(true);
});

test('a session restored from a backup without its token ends', async () => {
  await phone.signIn(account);
  phone.keychain.entries.clear();
  phone = await phone.restart({isOnline: false});
  await waitUntil(() => !phone.select(selectIsStaff));
  expect(phone.select(selectNotice).title).toBe('You were signed out');
});

test.each([
  ['is disabled', ({email}) => disableStaff(email)],
  ['loses its role', ({email}) => setStaffClaims({email, operatorId: null})],
])(
  'an account that %s is signed out at the next sync',
  async (description, revokeAccess) => {
    phone = await startSignedInPhone(account);
    await revokeAccess(account);
    await phone.sync();
    expect(phone.select(selectIsStaff)).toBe(false);
    expect(phone.select(selectNotice).title).toBe('You were signed out');
  },
);
