const {reloadApp} = require('../support/browser');
const {
  enterText,
  getPhone,
  press,
  scanController,
  waitForText,
} = require('../support/userActions');

const LONG_NAME = 'Friedrich-Ebert-Allee, Ecke Wilhelm-Leuschner-Straße 112 b';

const restartWithRecord = async (page, key, text) => {
  await page.evaluate(
    (record) => window.services.keyValueStorage.setItem(...record),
    [key, text],
  );
  await page.reload();
};

module.exports = {
  list: async (page, capture) => {
    await capture('empty');
    await press(page, 'Add demo');
    await scanController(page);
    await press(page, 'More');
    await press(page, 'Rename');
    await enterText(page, 'Name', LONG_NAME);
    await capture('rename');
    await press(page, 'Save');
    await press(page, 'Back');
    await capture('connected-long-name');
    await press(page, 'More');
    await capture('menu');
    await press(page, 'Cancel');
    await press(page, `Options for ${LONG_NAME}`);
    await capture('device-menu');
    await press(page, 'Remove');
    await capture('remove');
  },

  'full-list': async (page, capture) => {
    await page.evaluate(() => window.storeSampleDevices(300));
    await reloadApp(page);
    await capture('full-list');
    await page.mouse.move(300, 260);
    await page.mouse.down();
    await page.mouse.move(150, 260, {steps: 10});
    await page.mouse.up();
    await capture('swiped');
    await press(page, 'Search');
    await getPhone(page).getByRole('searchbox').fill('mill 1');
    await capture('search');
    await getPhone(page).getByRole('searchbox').fill('xyz');
    await capture('no-match');
  },

  failedStore: async (page, capture) => {
    await page.evaluate(() => {
      window.services.keyValueStorage.setItem = () =>
        Promise.reject(new Error('Disk full'));
    });
    await press(page, 'Add demo');
    await waitForText(page, 'Not stored on this phone');
    await capture('not-stored');
  },

  renderingError: async (page, capture) => {
    await page.evaluate(() => {
      window.services.clock.now = () => {
        throw new Error('Injected rendering error');
      };
    });
    await press(page, 'Add demo');
    await waitForText(page, 'This screen could not be shown');
    await capture('rendering-error');
  },

  failedStartup: async (page, capture) => {
    await page.addInitScript(() => {
      const {prototype} = window.Storage;
      const {getItem} = prototype;
      prototype.getItem = function (key) {
        if (key === 'formatVersion') {
          throw new Error('Injected read error');
        }
        return getItem.call(this, key);
      };
    });
    await page.reload();
    await waitForText(page, 'Stored data could not be opened');
    await capture('failed-startup');
  },

  storage: async (page, capture) => {
    await restartWithRecord(page, 'device/damaged', '{"id":');
    await waitForText(page, 'A stored record is damaged');
    await capture('damaged-record');
    await restartWithRecord(page, 'formatVersion', '2');
    await waitForText(page, 'Update Polelux');
    await capture('newer-format');
  },
};
