import {act, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {advanceTime, renderApp, restartApp} from '../support/renderApp';
import {openTab, press, scanController} from '../support/userActions';

const [{serial}] = SAMPLE_CONTROLLERS;

test('an absent controller times out after 15 s with advice on power', async () => {
  const services = await renderApp();
  services.bleManager.setInRange(serial, false);
  await scanController(services);

  await advanceTime(15000);

  expect(
    screen.getByText(/Check that the luminaire has power/),
  ).toBeOnTheScreen();
});

test('Cancel stops the Bluetooth scan', async () => {
  const services = await renderApp();
  services.bleManager.setInRange(serial, false);
  await scanController(services);

  await press('Cancel');

  expect(services.bleManager.scan.isRunning).toBe(false);
});

test('a wrong key is reported', async () => {
  const services = await renderApp();

  await scanController(services, {
    code: `POLELUX:1:${serial}:0000000000000000`,
  });

  expect(screen.getByText('Wrong key')).toBeOnTheScreen();
});

test('a denied Bluetooth permission links to Settings', async () => {
  const services = await renderApp();
  services.permissions.setStatus('bluetooth', 'blocked');
  await scanController(services);

  await press('Open Settings');

  expect(services.permissions.openedSettings).toEqual(['app']);
});

test('"Try again" connects once Bluetooth is on', async () => {
  const services = await renderApp();
  services.bleManager.setState('PoweredOff');
  await scanController(services);
  act(() => services.bleManager.setState('PoweredOn'));

  await press('Try again');

  expect(await screen.findByText('Luminaire · Connected')).toBeOnTheScreen();
});

test('a lost link offers to reconnect', async () => {
  const services = await renderApp();
  await scanController(services);
  act(() => services.bleManager.dropLinks());
  expect(await screen.findByText('Connection lost')).toBeOnTheScreen();

  await press('Reconnect');

  expect(screen.getByText('Luminaire · Connected')).toBeOnTheScreen();
});

test('a device out of range shows its last-read settings with their age', async () => {
  const services = await renderApp();
  await scanController(services);
  services.clock.setTime(services.clock.now() + 10.5 * 60000);
  await restartApp(services);

  await press(`Options for ${serial}`);
  await press('Show last-read settings');
  await openTab('Overview');

  expect(screen.getByText(/^Last read \d+ min ago/)).toBeOnTheScreen();
  expect(screen.getByText('DALI · broadcast · DT8')).toBeOnTheScreen();
});

test('a wrong controller clock is fixed with one tap', async () => {
  const services = await renderApp();
  const [controller] = services.controllers;
  await controller.controls.setTime(services.clock.now() - 3 * 3600000);
  await scanController(services);
  expect(screen.getByText(/clock is off by 3 hours/)).toBeOnTheScreen();

  await press('Set clock');

  expect(Math.abs(controller.getState().clockOffsetMs)).toBeLessThan(2000);
});
