import {TEST_LOGINS} from '../../dev/testLogins';
import {enterText, openTab, press} from './userActions';

/** Fills in and submits the sign-in form that is on screen. */
export const submitSignIn = async ({email, password} = TEST_LOGINS.staff) => {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await press('Sign in');
};

/** From any tab: signs in and ends on the Devices tab. */
export const signInAs = async (login) => {
  await openTab('Account');
  await submitSignIn(login);
  await openTab('Devices');
};
