import {act, screen} from '@testing-library/react-native';

import {RELEASE, createFirmwareServer} from '../support/firmwareServer';
import {OLD_SAMPLE} from '../support/firmwareStore';
import {
  advanceTime,
  createScreenServices,
  renderApp,
} from '../support/renderApp';
import {signInAs} from '../support/signIn';
import {openTab, press, scanController} from '../support/userActions';

const FAILURE_TITLE = 'Update failed — device unchanged';

let services;

beforeEach(async () => {
  const {downloads} = createFirmwareServer();
  services = createScreenServices({downloads});
  services.firebase.setReleases([RELEASE]);
  await renderApp(services);
  await signInAs();
});

const openFirmwareTab = async () => {
  await scanController(services, OLD_SAMPLE);
  await openTab('Firmware');
};

const getUpdateButton = () => screen.getByRole('button', {name: 'Update'});

const getControllerState = () => services.controllers[2].getState();

test('a release downloaded at the depot installs offline', async () => {
  await press('More');
  await press('Firmware downloads');
  await press('Download latest');
  expect(screen.getByText(/On this phone/)).toBeOnTheScreen();
  await press('Back');
  act(() => services.network.setOnline(false));

  await openFirmwareTab();
  await press('Update');
  await advanceTime(10000);
  expect(screen.getByText('Updated to 1.83')).toBeOnTheScreen();

  await press('Done');
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('a function error says that the device is unchanged, and can be retried', async () => {
  services.firebase.setFailure('refused');
  await openFirmwareTab();
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  expect(
    screen.getByText(/release list could not be loaded/),
  ).toBeOnTheScreen();
  expect(getUpdateButton()).toBeDisabled();

  services.firebase.setFailure(null);
  await press('Check again');
  expect(getUpdateButton()).toBeEnabled();
});

test('Update waits for a battery of 30 %', async () => {
  services.battery.setLevelPct(29);
  await openFirmwareTab();
  expect(screen.getByText('Battery at 29 %')).toBeOnTheScreen();
  expect(getUpdateButton()).toBeDisabled();

  services.battery.setLevelPct(30);
  await advanceTime(5000);
  expect(getUpdateButton()).toBeEnabled();
});

test('a failure stays on the Firmware tab with its cause', async () => {
  await openFirmwareTab();
  services.bleManager.setFault('flashError');
  await press('Update');
  await press('Back');
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/could not write to its memory/)).toBeOnTheScreen();
});

test('leaving during the upload asks first, and then stops it', async () => {
  await openFirmwareTab();
  services.bleManager.setFault('delayReplies');
  await press('Update');
  await press('Back');
  expect(screen.getByText('Stop the update?')).toBeOnTheScreen();

  await press('Stop and leave');
  await advanceTime(20000);
  expect(
    screen.getByText('Update cancelled — device unchanged'),
  ).toBeOnTheScreen();
  expect(getControllerState().firmware).toBe('1.79');
});

test('a link lost at the restart asks for a reconnect, which finishes it', async () => {
  await openFirmwareTab();
  await press('Update');
  expect(screen.getByRole('button', {name: 'Cancel update'})).toBeDisabled();
  act(() => services.bleManager.setState('PoweredOff'));
  await advanceTime(10000);
  expect(
    screen.getByText('The update needs a reconnect to finish'),
  ).toBeOnTheScreen();

  act(() => services.bleManager.setState('PoweredOn'));
  await press('Reconnect and finish');
  await advanceTime(10000);
  expect(
    screen.getByRole('heading', {name: 'Updated to 1.83'}),
  ).toBeOnTheScreen();
  expect(getControllerState().imageSlots.isConfirmed).toBe(true);
});
