const {signIn} = require('./signIn');
const {openTab, waitForText} = require('./userActions');

/**
 * Signs in, loads the seeded profile and goes offline, so that the names and
 * locations that a scene stores stay out of the shared emulator.
 */
const signInAndGoOffline = async (page) => {
  await signIn(page);
  await openTab(page, 'Profiles');
  await waitForText(page, 'Residential street');
  await openTab(page, 'Devices');
  await page.evaluate(() => window.services.network.setOnline(false));
};

module.exports = {signInAndGoOffline};
