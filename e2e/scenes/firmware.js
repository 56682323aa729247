const {reloadApp} = require('../support/browser');
const {signIn} = require('../support/signIn');
const {
  OLD_FIRMWARE_CODE,
  OLD_FIRMWARE_SERIAL,
  openTab,
  press,
  scanController,
  setFault,
  setOnline,
  waitForText,
} = require('../support/userActions');

const FAILURE_TITLE = 'Update failed — device unchanged';

/** Makes the release list fail, or with `isHanging` never arrive. */
const breakReleaseList = (page, isHanging = false) =>
  page.evaluate((shouldHang) => {
    window.services.firebase.listFirmware = () =>
      shouldHang ? new Promise(() => {}) : Promise.reject(new Error('Failed'));
  }, isHanging);

const openFirmwareTab = async (page) => {
  await scanController(page, OLD_FIRMWARE_CODE);
  await openTab(page, 'Firmware');
};

const startUpdate = async (page) => {
  await signIn(page);
  await openFirmwareTab(page);
  await waitForText(page, 'Update available');
  await press(page, 'Update');
};

const openDownloads = async (page) => {
  await press(page, 'More');
  await press(page, 'Firmware downloads');
};

module.exports = {
  guest: async (page, capture) => {
    await openDownloads(page);
    await capture('downloads-signed-out');
    await press(page, 'Back');
    await openFirmwareTab(page);
    await capture('signed-out');
  },

  list: async (page, capture) => {
    await signIn(page);
    await breakReleaseList(page);
    await openFirmwareTab(page);
    await waitForText(page, FAILURE_TITLE);
    await capture('list-failed');
    await setOnline(page, false);
    await waitForText(page, 'No internet');
    await capture('offline');
    await breakReleaseList(page, true);
    await setOnline(page, true);
    await waitForText(page, 'Checking for updates');
    await capture('loading');
  },

  update: async (page, capture) => {
    await signIn(page);
    await openFirmwareTab(page);
    await waitForText(page, 'Update available');
    await capture('available');
    await page.evaluate(() => window.services.battery.setLevelPct(20));
    await waitForText(page, 'Battery at 20 %');
    await capture('battery-low');
    await page.evaluate(() => window.services.battery.setLevelPct(80));
    await setFault(page, 'delayReplies');
    await press(page, 'Update');
    await waitForText(page, /^[1-9]\d %$/);
    await capture('uploading');
    await press(page, 'Back');
    await capture('leave-warning');
    await press(page, 'Stay');
    await press(page, 'Cancel update');
    await capture('cancelled');
    await setFault(page, null);
    await press(page, 'Update again');
    await waitForText(page, 'Updated to 1.83');
    await capture('installed');
    await press(page, 'Done');
    await waitForText(page, 'Up to date');
    await capture('up-to-date');
  },

  failure: async (page, capture) => {
    await setFault(page, 'disconnectOnUpload');
    await startUpdate(page);
    await waitForText(page, FAILURE_TITLE);
    await capture('failed');
    await press(page, 'Back');
    await capture('failed-tab');
  },

  superseded: async (page, capture) => {
    await startUpdate(page);
    await waitForText(page, 'restarting');
    await page.evaluate(() =>
      window.services.bleManager.setState('PoweredOff'),
    );
    await waitForText(page, 'The update needs a reconnect to finish');
    await page.evaluate(async () => {
      await window.services.controllers[2].controls.setFirmware('1.82');
      window.services.bleManager.setState('PoweredOn');
    });
    await press(page, 'Reconnect and finish');
    await waitForText(page, 'was superseded');
    await capture('superseded');
  },

  pending: async (page, capture) => {
    await startUpdate(page);
    await waitForText(page, 'restarting');
    await page.evaluate(
      (serial) => window.services.bleManager.setInRange(serial, false),
      OLD_FIRMWARE_SERIAL,
    );
    await capture('restarting');
    await page.evaluate(() =>
      window.services.bleManager.setState('PoweredOff'),
    );
    await waitForText(page, 'The update needs a reconnect to finish');
    await capture('pending');
    await press(page, 'Back');
    await capture('pending-tab');

    // Without its record of the update, this phone stands for another one.
    await page.waitForFunction(
      () => window.services.controllers[2].getState().firmware === '1.83',
    );
    await page.evaluate(async () => {
      const {keyValueStorage} = window.services;
      const keys = await keyValueStorage.getAllKeys();
      await keyValueStorage.removeItem(
        keys.find((key) => key.startsWith('pendingUpdate/')),
      );
    });
    await reloadApp(page);
    await openFirmwareTab(page);
    await waitForText(page, 'An update to 1.83 was not finished');
    await capture('unfinished');
    await press(page, 'Finish update');
    await waitForText(page, 'Up to date');
  },

  downloads: async (page, capture) => {
    await signIn(page);
    await page.route('**/polelux-1.82.bin', (route) => route.abort());
    await openDownloads(page);
    await waitForText(page, 'Version 1.83');
    await capture('downloads');
    await press(page, 'Download latest');
    await waitForText(page, 'On this phone');
    await press(page, 'Download 1.82');
    await waitForText(page, 'The download broke off');
    await setOnline(page, false);
    await waitForText(page, 'No internet');
    await capture('downloads-offline');
    await press(page, 'Remove 1.83');
    await capture('downloads-remove');
  },
};
