const {launchBrowser, openApp, reloadApp} = require('./support/browser');
const {
  enterText,
  getPhone,
  openTab,
  press,
  waitForText,
} = require('./support/userActions');

const SERIAL = 'PX-2641-00187';

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

test('a new user scans, dims, writes a start level and finds it after a reload', async () => {
  const page = await openApp(browser);
  await press(page, 'Scan QR');
  await page.waitForFunction(() => window.services.camera.isActive());
  await page.getByRole('button', {name: `Scan ${SERIAL}`}).click();
  await press(page, 'Not now');

  await press(page, '25 %', 'radio');
  await getPhone(page).getByLabel('Output 25 %').waitFor();

  await openTab(page, 'Config');
  await press(page, /^Start,/);
  await enterText(page, 'Brightness in %', '60');
  await press(page, 'Done');
  await press(page, 'Write to device');
  await waitForText(page, 'Read back and matched.');

  await reloadApp(page);
  await press(page, new RegExp(`^${SERIAL}`));
  await press(page, 'Not now');
  await openTab(page, 'Config');

  // Without the "Edited" mark, the value is the one read from the controller.
  const startRow = getPhone(page).getByRole('button', {name: /^Start,/});
  expect(await startRow.getAttribute('aria-label')).toBe(
    'Start, 60 % · 3000 K',
  );
});
