const {TEST_LOGINS} = require('../../dev/testLogins');
const {
  createProfileDocument,
  storeServerDocuments,
} = require('../support/serverDocuments');
const {signIn} = require('../support/signIn');
const {
  enterText,
  getPhone,
  openTab,
  press,
  scanController,
  setFault,
  setOnline,
  waitForNoticeEnd,
  waitForText,
} = require('../support/userActions');

const PWM_CODE = 'POLELUX:1:RK-2603-00931:5EAJ1PY6CS0VZG4R';
const SEEDED_PROFILE = /^Residential street, /;
const LONG_NAME = 'Hauptverkehrsstraße Nord, Wintermonate';
const DISTRICT_NAMES = ['Altstadt', 'Hafen', 'Industriegebiet Süd', 'Mitte'];

const createProfiles = (count) =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [
      `profile-${index}`,
      createProfileDocument({
        name: `${DISTRICT_NAMES[index % DISTRICT_NAMES.length]} ${index + 1}`,
        ownerId: index < 3 ? 'staff' : 'colleague',
      }),
    ]),
  );

const openSaveScreen = async (page) => {
  await press(page, 'More');
  await press(page, 'Save as profile');
};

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
  manage: async (page, capture) => {
    await signIn(page);
    await openTab(page, 'Account');
    await waitForText(page, 'Everything is synced');
    await setOnline(page, false);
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
  fullList: async (page, capture) => {
    await storeServerDocuments(page, 'profiles', createProfiles(80));
    await signIn(page);
    await openTab(page, 'Profiles');
    await waitForText(page, 'From colleagues');
    await capture('full-list');
  },
  deleted: async (page, capture) => {
    await signIn(page);
    await openTab(page, 'Profiles');
    await press(page, SEEDED_PROFILE);
    await setOnline(page, false);
    await page.evaluate(() => delete window.serverDocuments.profiles.sample);
    await setOnline(page, true);
    await waitForText(page, 'This profile has been deleted');
    await capture('deleted');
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
    await press(page, 'Use phone position');
    await getPhone(page)
      .getByText(/^\d+ changes$/)
      .evaluate((element) => element.scrollIntoView({block: 'center'}));
    await capture('apply-changes');
    await setFault(page, 'disconnectOnWrite');
    await press(page, 'Write to device');
    await waitForText(page, 'Write again');
    await waitForNoticeEnd(page);
    await capture('apply-failed');
  },
};
