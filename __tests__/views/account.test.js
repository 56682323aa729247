import {act, screen} from '@testing-library/react-native';

import {TEST_LOGINS} from '../../dev/testLogins';
import {setAppState} from '../support/appState';
import {
  advanceTime,
  createScreenServices,
  renderApp,
} from '../support/renderApp';
import {signInAs, submitSignIn} from '../support/signIn';
import {
  enterText,
  openTab,
  press,
  scanController,
} from '../support/userActions';

const openAccount = async (options) => {
  const services = await renderApp(createScreenServices(options));
  await openTab('Account');
  return services;
};

/** Ends on the Account tab, offline, with the profile "Street A" pending. */
const saveProfileOffline = async () => {
  const services = await renderApp();
  await signInAs();
  act(() => services.network.setOnline(false));
  await scanController(services);
  await press('More');
  await press('Save as profile');
  await enterText('Profile name', 'Street A');
  await press('Save profile');
  await press('Back');
  await openTab('Account');
  return services;
};

test.each([
  [{email: 'staff', password: 'x'}, 'Enter your e-mail address'],
  [{...TEST_LOGINS.staff, password: 'x'}, 'Wrong e-mail address or password'],
  [TEST_LOGINS.noRole, /not registered as staff/],
])('the login %j is refused and stays typed', async (login, message) => {
  await openAccount();
  await submitSignIn(login);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(login.email);
});

test.each([
  ['tooManyAttempts', /^Too many attempts/],
  ['unavailable', 'Sign-in needs internet'],
])('the sign-in failure %s is explained', async (code, message) => {
  const {firebase} = await openAccount();
  firebase.setFailure(code);
  await submitSignIn();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the offline message ends when the network returns', async () => {
  const {network} = await openAccount();
  act(() => network.setOnline(false));
  await submitSignIn();
  act(() => network.setOnline(true));
  expect(screen.queryByText('Sign-in needs internet')).not.toBeOnTheScreen();
});

test('a build without Firebase settings has no form', async () => {
  await openAccount({firebase: null});
  expect(screen.getByText('Sign-in is not set up')).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).not.toBeOnTheScreen();
});

test('the password is masked until the user shows it', async () => {
  await openAccount();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('signing out returns to an empty form', async () => {
  await openAccount();
  await submitSignIn();
  expect(screen.getByText(TEST_LOGINS.staff.email)).toBeOnTheScreen();
  await press('Sign out');
  await press('Sign out');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('a pending change is listed until the network returns', async () => {
  const {network} = await saveProfileOffline();
  expect(
    screen.getByLabelText('Street A, Profile · Not synced'),
  ).toBeOnTheScreen();
  act(() => network.setOnline(true));
  await advanceTime(100);
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('the sign-out confirmation counts the pending changes', async () => {
  await saveProfileOffline();
  await press('Sign out');
  expect(screen.getByText('1 change not synced')).toBeOnTheScreen();
});

test('"Sync now" reports an unreachable server', async () => {
  const {firebase} = await openAccount();
  await submitSignIn();
  firebase.setFailure('unavailable');
  await press('Sync now');
  expect(screen.getByText('The server cannot be reached')).toBeOnTheScreen();
});

test('returning to the foreground requests a sync', async () => {
  const {firebase} = await openAccount();
  await submitSignIn();
  await setAppState('background');
  firebase.requestLog.length = 0;
  await setAppState('active');
  expect(firebase.requestLog).toContain('listDocuments');
});
