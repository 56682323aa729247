const {
  enterText,
  openTab,
  press,
  scanController,
  waitForText,
} = require('../support/userActions');

module.exports = {
  control: async (page, capture) => {
    await scanController(page);
    await capture('automatic');
    await press(page, '75 %', 'radio');
    await page.getByLabel('Output 75 %').waitFor();
    await capture('manual');
    await enterText(page, 'Fade time in s', '90');
    await capture('invalid-fade');
    await openTab(page, 'Overview');
    await capture('overview');
    await press(page, 'More');
    await capture('menu');
    await press(page, 'Cancel');
    await openTab(page, 'Live');
    await page.evaluate(() => window.services.bleManager.dropLinks());
    await waitForText(page, 'Connection lost');
    await capture('link-lost');
  },
};
