const {reloadApp} = require('../support/browser');
const {breakStorageReads, loadSampleData} = require('../support/sampleData');
const {getPhone, press, waitForText} = require('../support/userActions');

const LONG_NAME =
  'Avenue des Tilleuls, north side, opposite the old station 12';

const openEntry = (page, name) =>
  getPhone(page).getByRole('button', {name}).first().click();

// Turns the newest sample entries into the kinds that the sample lacks.
const varyEntries = (page) =>
  page.evaluate(async (deviceName) => {
    const {keyValueStorage} = window.services;
    const entries = JSON.parse(await keyValueStorage.getItem('historyPage/0'));
    [
      {source: 'profile', deviceName, startTimers: 'failed'},
      {
        type: 'firmware',
        firmware: '1.82',
        fromVersion: '1.81',
        toVersion: '1.82',
        errorMessage: null,
      },
      {
        type: 'replacement',
        replacedDeviceId: 'removed',
        replacedSerial: 'PX-2519-04420',
      },
      {source: 'edit', userEmail: null, profileName: null, deviceId: 'removed'},
    ].forEach((fields, index) => Object.assign(entries.at(-2 - index), fields));
    await keyValueStorage.setItem('historyPage/0', JSON.stringify(entries));
  }, LONG_NAME);

module.exports = {
  states: async (page, capture) => {
    await press(page, 'History');
    await waitForText(page, 'Nothing recorded yet');
    await capture('empty');
    await press(page, 'Back');
    await breakStorageReads(page, 'fail');
    await press(page, 'History');
    await waitForText(page, 'Could not read the history');
    await capture('error');
    await breakStorageReads(page, 'hang');
    await press(page, 'Try again');
    await capture('loading');
  },

  trimmed: async (page, capture) => {
    await loadSampleData(page, {deviceCount: 5, entryCount: 10});
    // After trimming, the first 25 pages are gone.
    await page.evaluate(async () => {
      const {keyValueStorage} = window.services;
      await keyValueStorage.setItem(
        'historyPage/25',
        await keyValueStorage.getItem('historyPage/0'),
      );
      await keyValueStorage.removeItem('historyPage/0');
    });
    await press(page, 'History');
    await waitForText(page, 'The oldest history was removed');
    await capture('trimmed');
  },

  entries: async (page, capture) => {
    await loadSampleData(page, {deviceCount: 5, entryCount: 136});
    await varyEntries(page);
    await reloadApp(page);
    await press(page, 'History');
    await waitForText(page, 'Today');
    await capture('list');
    for (const [state, name] of [
      ['entry-timers', /Timers not started/],
      ['entry-firmware', /Updated/],
      ['entry-replacement', /Replaced/],
      ['entry-removed', /Settings edited/],
    ]) {
      await openEntry(page, name);
      await waitForText(page, 'When');
      await capture(state);
      await press(page, 'Back');
    }
    await openEntry(page, /Not saved/);
    await waitForText(page, 'Attempted changes');
    await capture('entry-failed');
    await press(page, 'Restore');
    await capture('restore');
    await press(page, 'Settings before this write');
    await waitForText(page, 'Loaded as edits');
    await capture('restored');
    await press(page, 'More');
    await press(page, 'History');
    await waitForText(page, 'Street commissioning');
    await capture('device');
    await openEntry(page, /Saved/);
    await press(page, 'Restore');
    await press(page, 'Settings of this write');
    await capture('replace-edits');
  },
};
