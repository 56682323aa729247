const SAMPLE_CODE = 'POLELUX:1:PX-2641-00187:7K3M9QXD2HFT8WNB';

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

const showCode = async (page, code) => {
  await page.waitForFunction(() => window.services.camera.isActive());
  await page.evaluate((text) => window.services.camera.showCode(text), code);
};

/** From the Devices tab: scans `code` and declines the location offer. */
const scanController = async (page, code = SAMPLE_CODE) => {
  await press(page, 'Scan QR');
  await showCode(page, code);
  await press(page, 'Not now');
};

module.exports = {
  SAMPLE_CODE,
  enterText,
  getPhone,
  openTab,
  press,
  scanController,
  showCode,
  waitForText,
};
