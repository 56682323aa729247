const {reloadApp} = require('./browser');

/** Stores sample devices and their history, then restarts the app. */
const loadSampleData = async (page, {deviceCount, entryCount}) => {
  await page.evaluate((count) => window.storeSampleDevices(count), deviceCount);
  await page.evaluate((count) => window.storeSampleHistory(count), entryCount);
  await reloadApp(page);
};

/** Replaces the reads of storage: 'hang' never settles and 'fail' rejects. */
const breakStorageReads = (page, fault) =>
  page.evaluate((isHanging) => {
    window.services.keyValueStorage.multiGet = () =>
      isHanging
        ? new Promise(() => {})
        : Promise.reject(new Error('I/O error'));
  }, fault === 'hang');

module.exports = {breakStorageReads, loadSampleData};
