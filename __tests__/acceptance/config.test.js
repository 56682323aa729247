import {screen} from '@testing-library/react-native';

import {COMMANDS} from '../../src/controller/smpCommands';
import {
  BERLIN_FIX,
  openSampleConfig,
  openSection,
  pickValue,
} from '../support/configActions';
import {advanceTime, renderApp} from '../support/renderApp';
import {openDemo, openTab, press} from '../support/userActions';

test('acceptance 3: with 8 timers in the demo, the Add button is disabled', async () => {
  await renderApp();
  await openDemo();
  await openTab('Config');
  await openSection('Timers');

  for (let timerCount = 4; timerCount < 8; timerCount++) {
    await press('Add timer');
    await press('Save timer');
  }

  expect(screen.getAllByRole('button', {name: /Timer \d/})).toHaveLength(8);
  expect(screen.getByRole('button', {name: 'Add timer'})).toBeDisabled();
});

test('acceptance 4: with the demo at firmware 1.79, the permanent insect-friendly option is disabled', async () => {
  await renderApp();
  await openTab('Demo');
  await press('1.79', 'radio');
  await press('Open demo');
  await openTab('Config');

  await openSection('Insect-friendly dimming');

  expect(screen.getByRole('radio', {name: 'Permanent'})).toBeDisabled();
  expect(screen.getByText(/needs firmware 1\.80 or later/)).toBeOnTheScreen();
});

test('acceptance 5: without a location, saving a sunrise timer is blocked with "Set device location first"', async () => {
  await openSampleConfig({config: {timers: []}});
  await openSection('Timers');
  await press('Add timer');
  await press('Sunrise', 'radio');

  await press('Save timer');

  expect(screen.getByText('Set device location first')).toBeOnTheScreen();
  await press('Keep editing');
  await press('Close');
  await press('Discard');
  expect(screen.getByText('No timers yet')).toBeOnTheScreen();
});

test('acceptance 7: on firmware 1.81, a start-timers command follows the write of a sunset timer', async () => {
  const {services} = await openSampleConfig({
    info: {firmware: '1.81'},
    config: {timers: []},
    location: BERLIN_FIX,
  });
  await openSection('Timers');
  await press('Add timer');
  await press('Sunset', 'radio');
  await press('Save timer');
  await press('Back');

  await press('Write to device');
  await press('Write anyway');

  const lastWrites = services.bleManager.requestLog
    .filter(({operation}) => operation === 'write')
    .slice(-2);
  expect(lastWrites).toMatchObject([COMMANDS.config, COMMANDS.startTimers]);
  expect(screen.getByText('Saved to device')).toBeOnTheScreen();
});

test('acceptance 8: with the daylight gate on the sensor, motion at noon leaves the light off', async () => {
  const services = await renderApp();
  await openDemo();
  await openTab('Config');
  await openSection('Daylight gate');
  await press('Sensor', 'switch');
  services.position.setFix(BERLIN_FIX);
  await press('Use phone position');
  await press('Done');
  await press('Write to device');
  await press('Write anyway');
  await press('More');
  await press('Demo controls');
  await press('Trigger motion');
  expect(screen.getByLabelText('State: Sensor')).toBeOnTheScreen();
  await press('Passers-by', 'switch');
  await advanceTime(10000);
  await press(/^Controller time/);
  await pickValue('12:00');

  await press('Trigger motion');
  await advanceTime(2000);

  expect(screen.getByText('0 %')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('State: Timer, Daylight gate'),
  ).toBeOnTheScreen();
});
