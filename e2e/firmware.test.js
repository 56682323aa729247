const {launchBrowser, openApp} = require('./support/browser');
const {signIn} = require('./support/signIn');
const {
  OLD_FIRMWARE_CODE,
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

const openInsectDimming = async (page) => {
  await openTab(page, 'Config');
  await press(page, /^Insect-friendly dimming,/);
};

test('an update from 1.79 makes permanent insect-friendly dimming selectable', async () => {
  const page = await openApp(browser);
  const permanentOption = getPhone(page).getByRole('radio', {
    name: 'Permanent',
  });
  await signIn(page);
  await scanController(page, OLD_FIRMWARE_CODE);
  await openInsectDimming(page);
  expect(await permanentOption.isDisabled()).toBe(true);
  await press(page, 'Back');

  await openTab(page, 'Firmware');
  await press(page, 'Update');
  await waitForText(page, 'Updated to 1.83');
  await press(page, 'Done');

  await openInsectDimming(page);
  await permanentOption.click();
  expect(await permanentOption.isChecked()).toBe(true);
});
