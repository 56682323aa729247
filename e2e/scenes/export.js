const {reloadApp} = require('../support/browser');
const {breakStorageReads, loadSampleData} = require('../support/sampleData');
const {signIn, submitSignIn} = require('../support/signIn');
const {press, waitForText} = require('../support/userActions');

const openExport = async (page, expectedText) => {
  await press(page, 'More');
  await press(page, 'Export all devices');
  await waitForText(page, expectedText);
};

// Gives most devices a photo and takes the position from some.
const varyDevices = (page) =>
  page.evaluate(async () => {
    const {keyValueStorage} = window.services;
    const keys = await keyValueStorage.getAllKeys();
    const deviceKeys = keys.filter((key) => key.startsWith('device/'));
    for (const [index, key] of deviceKeys.entries()) {
      const device = JSON.parse(await keyValueStorage.getItem(key));
      const changes =
        index % 25 === 0
          ? {lat: null, lon: null}
          : {photoUri: 'polelux-photo://sample'};
      await keyValueStorage.setItem(
        key,
        JSON.stringify({...device, ...changes}),
      );
    }
  });

module.exports = {
  formats: async (page, capture) => {
    await openExport(page, 'Nothing to export');
    await capture('empty');
    await loadSampleData(page, {deviceCount: 60, entryCount: 58});
    await varyDevices(page);
    await reloadApp(page);
    await openExport(page, 'Sign in to export');
    await capture('guest');
    await press(page, 'Sign in');
    await submitSignIn(page);
    await page.getByText('Sign in to export').waitFor({state: 'detached'});
    await waitForText(page, 'Share PDF');
    await capture('pdf');
    await press(page, 'CSV', 'radio');
    await capture('csv');
    await press(page, 'GeoJSON', 'radio');
    await capture('geojson');
  },

  limits: async (page, capture) => {
    await loadSampleData(page, {deviceCount: 100, entryCount: 100});
    await varyDevices(page);
    await reloadApp(page);
    await signIn(page);
    await openExport(page, 'A PDF holds up to');
    await capture('too-many-photos');
    await press(page, 'Back');
    await breakStorageReads(page, 'fail');
    await openExport(page, 'Could not read the records');
    await capture('error');
  },
};
