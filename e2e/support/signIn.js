const {TEST_LOGINS} = require('../../dev/testLogins');
const {enterText, openTab, press, waitForText} = require('./userActions');

/** Fills in and submits the sign-in form that is on screen. */
const submitSignIn = async (page, {email, password} = TEST_LOGINS.staff) => {
  await enterText(page, 'E-mail', email);
  await enterText(page, 'Password', password);
  await press(page, 'Sign in');
};

/** From any tab: signs in and ends on the Devices tab. */
const signIn = async (page, login) => {
  await openTab(page, 'Account');
  await submitSignIn(page, login);
  await waitForText(page, 'Sign out');
  await openTab(page, 'Devices');
};

module.exports = {signIn, submitSignIn};
