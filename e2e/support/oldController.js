const {press, showCode} = require('./userActions');

/** The sample controller with firmware 1.79. */
const OLD_SERIAL = 'PX-2519-04420';

/**
 * From the Devices tab: scans it with no position fix. With one, the location
 * offer would depend on what other runs have shared for this device.
 */
const scanOldController = async (page) => {
  await page.evaluate(() => window.services.position.setFix(null));
  await press(page, 'Scan QR');
  await showCode(page, `POLELUX:1:${OLD_SERIAL}:B8N2TW7HK3DQ9XMF`);
};

module.exports = {OLD_SERIAL, scanOldController};
