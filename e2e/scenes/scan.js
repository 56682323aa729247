const {
  SAMPLE_CODE,
  enterText,
  press,
  showCode,
  waitForText,
} = require('../support/userActions');

const setPermission = (page, name, status) =>
  page.evaluate(
    (args) => window.services.permissions.setStatus(...args),
    [name, status],
  );

const setInRange = (page, isInRange) =>
  page.evaluate(
    (value) => window.services.bleManager.setInRange('PX-2641-00187', value),
    isInRange,
  );

const setBluetoothState = (page, state) =>
  page.evaluate((value) => window.services.bleManager.setState(value), state);

module.exports = {
  camera: async (page, capture) => {
    await press(page, 'Scan QR');
    await capture('camera');
    await page.evaluate(() =>
      setInterval(() => window.services.camera.showCode('hello'), 200),
    );
    await waitForText(page, 'Not a controller code');
    await capture('foreign-code');
    await press(page, 'Close');
    await setPermission(page, 'camera', 'blocked');
    await press(page, 'Scan QR');
    await waitForText(page, 'Camera access is off');
    await capture('camera-denied');
    await press(page, 'Type the code instead');
    await enterText(page, 'Serial', 'px-2641-00187');
    await enterText(page, 'Key', '7K3M');
    await press(page, 'Connect');
    await capture('typed-code');
    await enterText(page, 'Key', '0000-0000-0000-0000');
    await press(page, 'Connect');
    await waitForText(page, 'Wrong key');
    await capture('wrong-key');
  },

  moved: async (page, capture) => {
    await page.evaluate(() =>
      window.services.controllers[0].controls.setLocation({
        lat: 53.55,
        lon: 9.99,
      }),
    );
    await press(page, 'Scan QR');
    await showCode(page, SAMPLE_CODE);
    await waitForText(page, 'Has this device moved?');
    await capture('location-moved');
  },

  unavailable: async (page, capture) => {
    await page.evaluate(() => window.services.camera.setAvailable(false));
    await press(page, 'Scan QR');
    await waitForText(page, 'The camera is not available');
    await capture('camera-unavailable');
  },

  connecting: async (page, capture) => {
    await setInRange(page, false);
    await press(page, 'Scan QR');
    await showCode(page, SAMPLE_CODE);
    await capture('connecting');
    await waitForText(page, 'Controller not found');
    await capture('timeout');
    await setInRange(page, true);
    await setPermission(page, 'bluetooth', 'blocked');
    await press(page, 'Try again');
    await waitForText(page, 'Bluetooth is not allowed');
    await capture('bluetooth-denied');
    await setPermission(page, 'bluetooth', 'granted');
    await setBluetoothState(page, 'PoweredOff');
    await press(page, 'Try again');
    await waitForText(page, 'Turn on Bluetooth');
    await capture('bluetooth-off');
    await setBluetoothState(page, 'PoweredOn');
    await page.evaluate(() =>
      window.services.controllers[0].controls.setTime(0),
    );
    await press(page, 'Try again');
    await waitForText(page, 'This device has no location');
    await capture('location-missing');
    await press(page, 'Not now');
    await capture('clock-wrong');
  },
};
