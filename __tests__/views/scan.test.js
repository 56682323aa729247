import {screen} from '@testing-library/react-native';

import {setAppState} from '../support/appState';
import {advanceTime, renderApp} from '../support/renderApp';
import {enterText, press, showCode} from '../support/userActions';

afterEach(() => setAppState('active'));

test('another QR code shows "Not a controller code"', async () => {
  const services = await renderApp();
  await press('Scan QR');

  await showCode(services, 'https://example.com');

  expect(screen.getByText('Not a controller code')).toBeOnTheScreen();
});

test('the message for another QR code clears when the code is out of view', async () => {
  const services = await renderApp();
  await press('Scan QR');
  await showCode(services, 'https://example.com');

  await advanceTime(3000);

  expect(screen.queryByText('Not a controller code')).not.toBeOnTheScreen();
});

test('a denied camera links to Settings', async () => {
  const services = await renderApp();
  services.permissions.setStatus('camera', 'blocked');
  await press('Scan QR');

  await press('Open Settings');

  expect(services.permissions.openedSettings).toEqual(['app']);
});

test('the camera starts on return from Settings with the permission', async () => {
  const services = await renderApp();
  services.permissions.setStatus('camera', 'blocked');
  await press('Scan QR');

  await setAppState('background');
  services.permissions.setStatus('camera', 'granted');
  await setAppState('active');

  expect(services.camera.isActive()).toBe(true);
});

test('the camera stops in the background', async () => {
  const services = await renderApp();
  await press('Scan QR');

  await setAppState('background');

  expect(services.camera.isActive()).toBe(false);
});

test('a label typed in lower case with spaces connects', async () => {
  await renderApp();
  await press('Scan QR');
  await press('Type the code instead');

  await enterText('Serial', ' px-2641-00187 ');
  await enterText('Key', '7k3m 9qxd-2hft 8wnb');
  await press('Connect');

  expect(await screen.findByText('Luminaire · Connected')).toBeOnTheScreen();
});

test('an incomplete key is an error at its field', async () => {
  await renderApp();
  await press('Scan QR');
  await press('Type the code instead');

  await enterText('Serial', 'PX-2641-00187');
  await enterText('Key', '7K3M');
  await press('Connect');

  expect(screen.getByText(/^A key has 16 letters or digits/)).toBeOnTheScreen();
});

test('a typed key that the controller refuses is kept for correction', async () => {
  await renderApp();
  await press('Scan QR');
  await press('Type the code instead');
  await enterText('Serial', 'PX-2641-00187');
  await enterText('Key', '7K3M9QXD2HFT8WNA');
  await press('Connect');

  await press('Back to the code');

  expect(screen.getByLabelText('Key')).toHaveDisplayValue('7K3M9QXD2HFT8WNA');
});

test('the torch button switches the camera torch on', async () => {
  const services = await renderApp();
  await press('Scan QR');

  await press('Turn torch on');

  expect(
    screen.UNSAFE_getByType(services.camera.QrCamera).props.isTorchOn,
  ).toBe(true);
});

test('a phone without a working camera is told to type the code', async () => {
  const services = await renderApp();
  services.camera.setAvailable(false);

  await press('Scan QR');

  expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
});
