const {TEST_LOGINS} = require('../../dev/testLogins');
const {reloadApp} = require('../support/browser');
const {signIn, submitSignIn} = require('../support/signIn');
const {
  enterText,
  openTab,
  press,
  setOnline,
  waitForNoticeEnd,
  waitForText,
} = require('../support/userActions');

module.exports = {
  notSetUp: async (page, capture) => {
    await page.addInitScript(() =>
      window.addEventListener('servicescreated', ({detail: services}) => {
        services.firebase = null;
      }),
    );
    await reloadApp(page);
    await openTab(page, 'Account');
    await waitForText(page, 'Sign-in is not set up');
    await capture('not-set-up');
  },
  signedOut: async (page, capture) => {
    await openTab(page, 'Account');
    await capture('form');
    await submitSignIn(page, {...TEST_LOGINS.staff, password: 'wrong'});
    await waitForText(page, 'Wrong e-mail address or password');
    await capture('wrong-password');
    await submitSignIn(page, TEST_LOGINS.noRole);
    await waitForText(page, 'not registered as staff');
    await capture('not-staff');
    await setOnline(page, false);
    await openTab(page, 'Profiles');
    await press(page, 'Sign in');
    await capture('offline');
  },
  signedIn: async (page, capture) => {
    await signIn(page);
    await openTab(page, 'Account');
    await waitForText(page, 'Everything is synced');
    await capture('synced');
    await setOnline(page, false);
    await openTab(page, 'Profiles');
    await press(page, /^Residential street, /);
    await press(page, 'More');
    await press(page, 'Save a copy');
    await waitForText(page, 'Your profile');
    await press(page, 'More');
    await press(page, 'Rename');
    await enterText(page, 'Name', 'Hauptverkehrsstraße Nord, Wintermonate');
    await press(page, 'Save');
    await press(page, 'Back');
    await openTab(page, 'Account');
    await capture('pending');
    await press(page, 'Sign out');
    await capture('sign-out');
    await press(page, 'Cancel');
    await page.evaluate(() => {
      window.services.firebase.documents.createDocument = () =>
        Promise.reject(Object.assign(new Error('Refused'), {code: 'refused'}));
    });
    await setOnline(page, true);
    await waitForText(page, '1 change refused');
    await capture('refused-notice');
    await waitForNoticeEnd(page);
    await capture('refused');
    await openTab(page, 'Profiles');
    await press(page, /^Hauptverkehrsstraße/);
    await capture('refused-profile');
  },
};
