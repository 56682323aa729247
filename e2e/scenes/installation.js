const {signIn} = require('../support/signIn');
const {
  SAMPLE_CODE,
  enterText,
  openTab,
  press,
  scanController,
  showCode,
  waitForNoticeEnd,
  waitForText,
} = require('../support/userActions');

const openOverview = async (page) => {
  await signIn(page);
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
    await openOverview(page);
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
  sharing: async (page, capture) => {
    await press(page, 'Scan QR');
    await showCode(page, SAMPLE_CODE);
    await press(page, 'Set location');
    await waitForText(page, 'Saved to device');
    await waitForNoticeEnd(page);
    await press(page, 'Back');
    await signIn(page);
    await press(page, /^Connected to /);
    await openTab(page, 'Overview');
    await capture('not-shared');
    await press(page, 'Share with colleagues');
    await waitForText(page, 'Shared with your colleagues');
    await openTab(page, 'Live');
    await page.evaluate(() => {
      const {installations} = window.serverDocuments;
      const [id] = Object.keys(installations);
      installations[id] = {
        ...installations[id],
        photoUrl: 'polelux-photo://other-phone',
        updatedAt: Date.now(),
      };
    });
    await openTab(page, 'Overview');
    await waitForText(page, 'Photo is on another phone');
    await capture('shared');
    await press(page, /^Photo/);
    await capture('photo-on-another-phone');
  },
  location: async (page, capture) => {
    await openOverview(page);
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
