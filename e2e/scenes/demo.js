const {
  getPhone,
  openTab,
  press,
  waitForText,
} = require('../support/userActions');

module.exports = {
  controls: async (page, capture) => {
    await openTab(page, 'Demo');
    await waitForText(page, 'No hardware needed');
    await capture('tab');
    await press(page, 'Show the live lamp');
    await getPhone(page)
      .getByLabel(/^State: /)
      .waitFor();
    await capture('tab-connected');
    await press(page, 'Open demo');
    await press(page, 'More');
    await press(page, 'Demo controls');
    await press(page, '1 minute a second', 'radio');
    await capture('clock');
    await press(page, /^Location,/);
    await capture('location');
    await press(page, 'Berlin');
    await capture('controller');
    await press(page, 'Reset demo');
    await capture('reset');
  },
};
