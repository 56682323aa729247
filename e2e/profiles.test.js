const {randomUUID} = require('node:crypto');
const {TEST_LOGINS} = require('../dev/testLogins');
const {launchBrowser, openApp} = require('./support/browser');
const {signIn} = require('./support/signIn');
const {
  enterText,
  getPhone,
  openTab,
  press,
  scanController,
  waitForText,
} = require('./support/userActions');

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test('a saved profile reaches a colleague on another phone', async () => {
  // The emulators keep their documents between runs.
  const name = `Street ${randomUUID().slice(0, 8)}`;
  const rowName = new RegExp(`^${name}, 3 timers`);

  const ownerPage = await openApp(browser, {usesFirestore: true});
  await scanController(ownerPage);
  await press(ownerPage, 'Back');
  await signIn(ownerPage, TEST_LOGINS.staff);
  await press(ownerPage, /^Connected to /);
  await press(ownerPage, 'More');
  await press(ownerPage, 'Save as profile');
  await enterText(ownerPage, 'Profile name', name);
  await press(ownerPage, 'Save profile');
  await press(ownerPage, 'Back');
  await openTab(ownerPage, 'Account');
  await waitForText(ownerPage, 'Everything is synced');

  const colleaguePage = await openApp(browser, {usesFirestore: true});
  await signIn(colleaguePage, TEST_LOGINS.colleague);
  await openTab(colleaguePage, 'Profiles');
  await press(colleaguePage, rowName);
  await waitForText(colleaguePage, 'A colleague’s profile');
  await press(colleaguePage, 'More');
  const deleteButton = getPhone(colleaguePage).getByRole('button', {
    name: 'Delete',
  });
  expect(await deleteButton.isDisabled()).toBe(true);
});
