const {signIn} = require('../support/signIn');
const {
  enterText,
  openTab,
  press,
  scanController,
  waitForText,
} = require('../support/userActions');

// Offline, so that the run leaves nothing on the server.
const openOverviewOffline = async (page) => {
  await signIn(page);
  await page.evaluate(() => window.services.network.setOnline(false));
  await scanController(page);
  await openTab(page, 'Overview');
};

const setPickerOutcome = (page, outcome) =>
  page.evaluate(
    (value) => window.services.photoPicker.setOutcome(value),
    outcome,
  );

module.exports = {
  guest: async (page, capture) => {
    await scanController(page);
    await openTab(page, 'Overview');
    await capture('guest');
    await press(page, /^Photo/);
    await capture('photo-guest');
  },
  photo: async (page, capture) => {
    await openOverviewOffline(page);
    await press(page, /^Photo/);
    await setPickerOutcome(page, 'permissionDenied');
    await press(page, 'Take photo');
    await capture('photo-denied');
    await setPickerOutcome(page, 'photo');
    await press(page, 'Take photo');
    await capture('photo');
    await page.evaluate(() => window.services.photoStore.setFailing(true));
    await press(page, 'Retake');
    await waitForText(page, 'Photo not stored yet');
    await capture('photo-pending');
  },
  location: async (page, capture) => {
    await openOverviewOffline(page);
    await press(page, /^Photo/);
    await press(page, 'Take photo');
    await press(page, 'Back');
    await press(page, /^Location/);
    await enterText(page, 'Latitude', '95');
    await press(page, 'Save location');
    await capture('location-invalid');
    await press(page, 'Use phone position');
    await capture('location-fix');
    await press(page, 'Save location');
    await waitForText(page, 'Location not written yet');
    await capture('overview');
    await press(page, 'Back');
    await press(page, /^Options for /);
    await press(page, 'Remove');
    await capture('remove');
  },
};
