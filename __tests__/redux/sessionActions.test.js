import {createFakeServices} from '../../dev/createFakeServices';
import {TEST_LOGINS} from '../../dev/testLogins';
import {restoreSession, signIn} from '../../src/redux/actions/sessionActions';
import {
  selectIsSignInAvailable,
  selectIsStaff,
} from '../../src/redux/reducers/sessionReducer';
import {selectIsOnline} from '../../src/redux/reducers/syncReducer';
import {createAppStore} from '../../src/redux/store';

let services;
let store;

beforeEach(() => {
  services = createFakeServices();
  store = createAppStore(services);
});

test('a build without Firebase settings says that sign-in is not set up', async () => {
  store = createAppStore({...services, firebase: null});
  await store.dispatch(restoreSession());
  expect(selectIsSignInAvailable(store.getState())).toBe(false);
  const {error} = await store.dispatch(signIn(TEST_LOGINS.staff));
  expect(error.message).toBe('Sign-in is not set up');
});

test.each([
  ['an empty email', {email: ''}, 'email'],
  ['an email without @', {email: 'staff'}, 'email'],
  ['an overlong email', {email: `${'a'.repeat(255)}@b.test`}, 'email'],
  ['an empty password', {password: ''}, 'password'],
])('%s is refused without a request', async (description, changes, field) => {
  const {error} = await store.dispatch(
    signIn({...TEST_LOGINS.staff, ...changes}),
  );
  expect(error.field).toBe(field);
  expect(services.firebase.requestLog).toEqual([]);
});

test('a double tap signs in once', async () => {
  await Promise.all([
    store.dispatch(signIn(TEST_LOGINS.staff)),
    store.dispatch(signIn(TEST_LOGINS.staff)),
  ]);
  expect(
    services.firebase.requestLog.filter((name) => name === 'signIn'),
  ).toHaveLength(1);
  expect(selectIsStaff(store.getState())).toBe(true);
});

test('staff stay signed in offline after their token has expired', async () => {
  await store.dispatch(signIn(TEST_LOGINS.staff));
  services.network.setOnline(false);
  services.clock.setTime(Date.now() + 30 * 86400000);
  store = createAppStore(services);
  await store.dispatch(restoreSession());
  expect(selectIsStaff(store.getState())).toBe(true);
});

test('the network state is tracked for guests too', async () => {
  await store.dispatch(restoreSession());
  services.network.setOnline(false);
  expect(selectIsOnline(store.getState())).toBe(false);
});
