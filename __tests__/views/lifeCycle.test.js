import {fireEvent, screen} from '@testing-library/react-native';

import {setAppState} from '../support/appState';
import {RELEASE, createFirmwareServer} from '../support/firmwareServer';
import {OLD_SAMPLE} from '../support/firmwareStore';
import {
  advanceTime,
  createScreenServices,
  renderApp,
} from '../support/renderApp';
import {signInAs} from '../support/signIn';
import {
  enterText,
  openTab,
  press,
  scanController,
} from '../support/userActions';

afterEach(() => setAppState('active'));

test('the link outlives a recreation of the Android activity', async () => {
  const services = await renderApp();
  await scanController(services);

  screen.unmount();
  await renderApp(services);

  expect(screen.getByLabelText('Connected to PX-2641-00187')).toBeOnTheScreen();
});

test('no status is polled in the background', async () => {
  const services = await renderApp();
  await scanController(services);
  await setAppState('background');
  services.bleManager.requestLog.length = 0;

  await advanceTime(10000);

  expect(services.bleManager.requestLog).toEqual([]);
});

test('a write finishes in the background', async () => {
  const services = await renderApp();
  await scanController(services);
  await openTab('Config');
  await press(/^Start/);
  await enterText('Brightness in %', '60');
  await press('Done');
  services.bleManager.setFault('delayReplies');

  fireEvent.press(screen.getByRole('button', {name: 'Write to device'}));
  await setAppState('background');
  await advanceTime(4000);

  expect(screen.getByText('Saved to device')).toBeOnTheScreen();
});

test('a firmware update finishes in the background', async () => {
  const {downloads} = createFirmwareServer();
  const services = createScreenServices({downloads});
  services.firebase.setReleases([RELEASE]);
  await renderApp(services);
  await signInAs();
  await scanController(services, OLD_SAMPLE);
  await openTab('Firmware');
  services.bleManager.setFault('delayReplies');

  await press('Update');
  await setAppState('background');
  services.bleManager.setFault(null);
  await advanceTime(20000);

  expect(screen.getByText('Updated to 1.83')).toBeOnTheScreen();
});
