const SAMPLE_CODE = 'POLELUX:1:PX-2641-00187:7K3M9QXD2HFT8WNB';
const OLD_FIRMWARE_SERIAL = 'PX-2519-04420';
const OLD_FIRMWARE_CODE = `POLELUX:1:${OLD_FIRMWARE_SERIAL}:B8N2TW7HK3DQ9XMF`;

const NOTICE_TIMEOUT_MS = 6500;

const getPhone = (page) => page.getByTestId('phone');

/** Presses the control with this accessible name: a string matches exactly. */
const press = (page, name, role = 'button') =>
  getPhone(page).getByRole(role, {name, exact: true}).click();

const openTab = (page, name) => press(page, name, 'tab');

const enterText = async (page, label, text) => {
  const field = getPhone(page).getByRole('textbox', {name: label, exact: true});
  await field.fill(text);
  await field.blur();
};

const waitForText = (page, text) =>
  getPhone(page).getByText(text).filter({visible: true}).first().waitFor();

const waitForNoticeEnd = (page) => page.waitForTimeout(NOTICE_TIMEOUT_MS);

const showCode = async (page, code) => {
  await page.waitForFunction(() => window.services.camera.isActive());
  await page.evaluate((text) => window.services.camera.showCode(text), code);
};

const setFault = (page, fault) =>
  page.evaluate((name) => window.services.bleManager.setFault(name), fault);

const setOnline = (page, isOnline) =>
  page.evaluate((value) => window.services.network.setOnline(value), isOnline);

/** From the Devices tab: scans `code` and declines the location offer. */
const scanController = async (page, code = SAMPLE_CODE) => {
  await press(page, 'Scan QR');
  await showCode(page, code);
  await press(page, 'Not now');
};

module.exports = {
  OLD_FIRMWARE_CODE,
  OLD_FIRMWARE_SERIAL,
  SAMPLE_CODE,
  enterText,
  getPhone,
  openTab,
  press,
  scanController,
  setFault,
  setOnline,
  showCode,
  waitForNoticeEnd,
  waitForText,
};
