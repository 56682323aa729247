const {TEST_LOGINS} = require('../../dev/testLogins');
const {signIn} = require('../support/signIn');
const {
  enterText,
  getPhone,
  openTab,
  press,
  scanController,
  waitForText,
} = require('../support/userActions');

const PWM_CODE = 'POLELUX:1:RK-2603-00931:5EAJ1PY6CS0VZG4R';
const SEEDED_PROFILE = /^Residential street, /;
const LONG_NAME = 'Hauptverkehrsstraße Nord, Wintermonate';

const openSaveScreen = async (page) => {
  await press(page, 'More');
  await press(page, 'Save as profile');
};

const waitForNoticeEnd = (page) => page.waitForTimeout(6500);

module.exports = {
  guest: async (page, capture) => {
    await openTab(page, 'Profiles');
    await capture('guest');
    await openTab(page, 'Devices');
    await scanController(page);
    await openSaveScreen(page);
    await capture('save-guest');
  },
  empty: async (page, capture) => {
    await page.evaluate(() => {
      window.services.firebase.documents.listDocuments = () =>
        new Promise((resolve) => {
          window.finishDownload = () => resolve({});
        });
    });
    await signIn(page, TEST_LOGINS.otherOperator);
    await openTab(page, 'Profiles');
    await capture('loading');
    await page.evaluate(() => {
      window.services.firebase.documents.listDocuments = async () => ({});
      window.finishDownload();
    });
    await waitForText(page, 'No profiles saved');
    await capture('empty');
  },
  // Offline, so that the run leaves nothing on the server.
  manage: async (page, capture) => {
    await signIn(page);
    await openTab(page, 'Account');
    await waitForText(page, 'Everything is synced');
    await page.evaluate(() => window.services.network.setOnline(false));
    await openTab(page, 'Profiles');
    await press(page, SEEDED_PROFILE);
    await capture('colleague');
    await press(page, 'More');
    await capture('colleague-menu');
    await press(page, 'Cancel');
    await press(page, 'Back');
    await openTab(page, 'Devices');
    await scanController(page);
    await openTab(page, 'Config');
    await press(page, /^Start/);
    await enterText(page, 'Brightness in %', '250');
    await press(page, 'Back');
    await openSaveScreen(page);
    await capture('save-invalid');
    await press(page, 'Include unwritten edits', 'switch');
    await enterText(page, 'Profile name', LONG_NAME);
    await capture('save');
    await press(page, 'Save profile');
    await waitForNoticeEnd(page);
    await press(page, 'Back');
    await openTab(page, 'Profiles');
    await capture('list');
    await getPhone(page).getByRole('button', {name: LONG_NAME}).click();
    await capture('own');
    await press(page, 'Apply to connected device');
    await capture('apply-with-edits');
  },
  apply: async (page, capture) => {
    await signIn(page);
    await scanController(page, PWM_CODE);
    await press(page, 'More');
    await press(page, 'Apply profile');
    await waitForText(page, 'From colleagues');
    await capture('choose');
    await press(page, SEEDED_PROFILE);
    await capture('apply-location-missing');
    await page.evaluate(() => window.services.network.setOnline(false));
    await press(page, 'Use phone position');
    await getPhone(page)
      .getByText(/^\d+ changes$/)
      .evaluate((element) => element.scrollIntoView({block: 'center'}));
    await capture('apply-changes');
    await page.evaluate(() =>
      window.services.bleManager.setFault('disconnectOnWrite'),
    );
    await press(page, 'Write to device');
    await waitForText(page, 'Write again');
    await waitForNoticeEnd(page);
    await capture('apply-failed');
  },
};
