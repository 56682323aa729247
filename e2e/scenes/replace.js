const {reloadApp} = require('../support/browser');
const {signIn} = require('../support/signIn');
const {
  SAMPLE_CODE,
  enterText,
  press,
  setFault,
  showCode,
  waitForText,
} = require('../support/userActions');

const NEW_CODE = 'POLELUX:1:RK-2603-00931:5EAJ1PY6CS0VZG4R';

const makeVerifiedWrite = async (page) => {
  await press(page, 'Scan QR');
  await showCode(page, SAMPLE_CODE);
  await press(page, 'Set location');
  await waitForText(page, 'Saved to device');
};

module.exports = {
  replace: async (page, capture) => {
    await signIn(page);
    await makeVerifiedWrite(page);
    await press(page, 'More');
    await press(page, 'Rename');
    await enterText(page, 'Name', 'Mill Road 14');
    await press(page, 'Save');
    await press(page, 'More');
    await press(page, 'Replace controller');
    await waitForText(page, 'Carried over from');
    await capture('start');
    await press(page, 'Scan the new controller');
    await capture('scan');
    await press(page, 'Type the code instead');
    await enterText(page, 'Serial', 'RK-2603-00931');
    await capture('typed-code');
    await press(page, 'Back');
    await showCode(page, NEW_CODE);
    await waitForText(page, 'Write and replace');
    await capture('review');
    await setFault(page, 'disconnectOnWrite');
    await press(page, 'Write and replace');
    await waitForText(page, 'Not saved to device');
    await capture('failed');
    await setFault(page, null);
    await press(page, 'Try again');
    await press(page, 'Write and replace');
    await waitForText(page, 'Controller replaced');
    await capture('done');
  },

  guestWithDifferingRead: async (page, capture) => {
    await makeVerifiedWrite(page);
    await page.evaluate(() => {
      const key = Object.keys(window.localStorage).find((name) =>
        name.startsWith('config/'),
      );
      const record = JSON.parse(window.localStorage.getItem(key));
      record.config.start.level = 40;
      window.localStorage.setItem(key, JSON.stringify(record));
    });
    await reloadApp(page);
    await press(page, /^Options for /);
    await press(page, 'Replace controller');
    await waitForText(page, 'Which settings?');
    await capture('signed-out');
    await page
      .getByText('Which settings?')
      .evaluate((node) => node.scrollIntoView());
    await capture('differing-read');
  },
};
