const {
  enterText,
  press,
  scanController,
  waitForText,
} = require('../support/userActions');

const openNearby = async (page) => {
  await press(page, 'More');
  await press(page, 'Nearby controllers');
};

module.exports = {
  list: async (page, capture) => {
    await scanController(page);
    await press(page, 'More');
    await press(page, 'Rename');
    await enterText(page, 'Name', 'Mill Road 14');
    await press(page, 'Save');
    await press(page, 'More');
    await press(page, 'Disconnect');
    await press(page, 'Back');
    await page.evaluate(() =>
      window.services.bleManager.setRssi('SN-2610-00052', -92),
    );
    await openNearby(page);
    await waitForText(page, '5 in range');
    await capture('list');
    await press(page, /^PX-2641-00188/);
    await capture('unknown');
    await press(page, 'Cancel');
    await page.evaluate(() =>
      window.services.bleManager.setState('PoweredOff'),
    );
    await capture('bluetooth-off');
  },

  empty: async (page, capture) => {
    await page.evaluate(() => {
      const {bleManager, controllers} = window.services;
      controllers.forEach(({serial}) => bleManager.setInRange(serial, false));
    });
    await openNearby(page);
    await capture('empty');
    await press(page, 'Back');
    await page.evaluate(() =>
      window.services.permissions.setStatus('bluetooth', 'blocked'),
    );
    await openNearby(page);
    await capture('denied');
  },
};
