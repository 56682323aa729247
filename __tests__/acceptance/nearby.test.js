import {fireEvent, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {setAppState} from '../support/appState';
import {advanceTime, renderApp, restartApp} from '../support/renderApp';
import {enterText, press, scanController} from '../support/userActions';

const [FIRST, SECOND] = SAMPLE_CONTROLLERS;

const openNearby = async () => {
  await press('More');
  await press('Nearby controllers');
  await advanceTime(1000);
};

const getFirstRowLabel = () =>
  screen.getAllByLabelText(/, (Strong|Fair|Weak)$/)[0].props.accessibilityLabel;

test('a known device connects with one tap', async () => {
  const services = await renderApp();
  await scanController(services);
  await restartApp(services);
  await openNearby();

  await press(`${FIRST.serial}, Luminaire, Strong`);

  expect(await screen.findByRole('tab', {name: 'Live'})).toBeOnTheScreen();
});

test('an unknown controller asks for its key and connects with it', async () => {
  await renderApp();
  await openNearby();

  await press(`${SECOND.serial}, Needs its key, Strong`);
  await press('Type the key');
  await enterText('Key', SECOND.key);
  await press('Connect');

  expect(await screen.findByRole('tab', {name: 'Live'})).toBeOnTheScreen();
});

test('rows keep their order while the list is touched', async () => {
  const {bleManager} = await renderApp();
  await openNearby();

  fireEvent(screen.getByTestId('nearby-list'), 'touchStart');
  bleManager.setRssi(SECOND.serial, -30);
  await advanceTime(4000);
  expect(getFirstRowLabel()).toContain(FIRST.serial);

  fireEvent(screen.getByTestId('nearby-list'), 'touchEnd');
  await advanceTime(2500);
  expect(getFirstRowLabel()).toContain(SECOND.serial);
});

test('the scan stops in the background and resumes in the foreground', async () => {
  const {bleManager} = await renderApp();
  await openNearby();

  await setAppState('background');
  expect(bleManager.scan.isRunning).toBe(false);
  await setAppState('active');
  expect(bleManager.scan.isRunning).toBe(true);
});

test('a denied permission links to Settings', async () => {
  const {permissions} = await renderApp();
  permissions.setStatus('bluetooth', 'blocked');
  await openNearby();

  await press('Open Settings');

  expect(permissions.openedSettings).toEqual(['app']);
});
