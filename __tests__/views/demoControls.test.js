import {screen} from '@testing-library/react-native';

import {
  BERLIN_FIX,
  editStartLevel,
  openSection,
  pickValue,
} from '../support/configActions';
import {advanceTime, renderApp} from '../support/renderApp';
import {enterText, openDemo, openTab, press} from '../support/userActions';

const showLiveLamp = async () => {
  const services = await renderApp();
  await openTab('Demo');
  await press('Passers-by', 'switch');
  await press('Show the live lamp');
  return services;
};

const openControls = async () => {
  await press('More');
  await press('Demo controls');
};

const chooseLocation = async (name) => {
  await press(/^Location,/);
  await press(name);
};

const expectState = (text) =>
  expect(screen.getByLabelText(`State: ${text}`)).toBeOnTheScreen();

test('"Open demo" adds the demo and opens it', async () => {
  await renderApp();
  await openTab('Demo');

  await press('Open demo');

  expect(await screen.findByText('DEMO-0001 · Connected')).toBeOnTheScreen();
});

test('triggered motion shows on the lamp', async () => {
  await showLiveLamp();
  expectState('Timer');

  await press('Trigger motion');

  expectState('Sensor');
});

test('a power cycle returns the lamp to its start level', async () => {
  await showLiveLamp();

  await press('Cycle power');

  expectState('Idle');
});

test('a temperature above the maximum limits the output', async () => {
  await showLiveLamp();

  await enterText('Temperature in °C', '100');
  await advanceTime(100);

  expectState('Timer, Too hot');
  expect(screen.getByText('30 %')).toBeOnTheScreen();
});

test('the time-lapse runs the clock into the next timer', async () => {
  await showLiveLamp();
  await press(/^Controller time/);
  await pickValue('21:00');
  expect(screen.getByText('80 %')).toBeOnTheScreen();

  await press('10 minutes a second', 'radio');
  await advanceTime(10000);

  expect(screen.getByText('40 %')).toBeOnTheScreen();
  expect(screen.getByText(/^22:\d\d$/)).toBeOnTheScreen();
});

test('the power-reduction input applies a written step', async () => {
  await renderApp();
  await openDemo();
  await openTab('Config');
  await openSection('Power-reduction steps');
  await press('One step', 'radio');
  await press('Done');
  await press('Write to device');
  await openControls();
  await press('Passers-by', 'switch');

  await press('Power-reduction input', 'switch');
  await advanceTime(10000);

  expectState('Power reduction');
});

test('a distant location leads to the location offer', async () => {
  const services = await renderApp();
  services.position.setFix(BERLIN_FIX);
  await openTab('Demo');
  await chooseLocation('10 km from the phone');

  await press('Open demo');

  expect(await screen.findByText(/10\.0 km from your phone/)).toBeOnTheScreen();
});

test('a location cleared while not connected is not kept as an edit', async () => {
  await showLiveLamp();
  await chooseLocation('Berlin');
  await press('Disconnect');

  await chooseLocation('No location');
  await press('Open demo');
  await openTab('Config');

  expect(screen.getByText(/^No location/)).toBeOnTheScreen();
  expect(screen.getByText('No changes')).toBeOnTheScreen();
});

test('a reset restores the config and the location, and drops the edits', async () => {
  await renderApp();
  await openDemo();
  await openTab('Config');
  await editStartLevel('60');
  await press('Write to device');
  await editStartLevel('30');
  await openControls();
  await chooseLocation('Berlin');

  await press('Reset demo');
  await press('Reset');
  await press('Back');

  expect(screen.getByText('100 % · 3000 K')).toBeOnTheScreen();
  expect(screen.getByText(/^No location/)).toBeOnTheScreen();
  expect(screen.getByText('No changes')).toBeOnTheScreen();
});
