import {screen} from '@testing-library/react-native';

import * as energy from '../../src/lighting/energy';
import {
  BERLIN_FIX,
  editStartLevel,
  openSampleConfig,
  openSection,
  pickValue,
} from '../support/configActions';
import {advanceTime} from '../support/renderApp';
import {enterText, press} from '../support/userActions';

const TROMSO = {lat: 69.6496, lon: 18.956};

const getDescription = () =>
  screen.getByLabelText(/^Night preview/).props['aria-label'];

const chooseDate = async (currentDateText, date) => {
  await press(currentDateText);
  await pickValue(date);
};

afterEach(() => jest.restoreAllMocks());

test('a screen reader gets the sun times and every change of output', async () => {
  await openSampleConfig({location: BERLIN_FIX});

  expect(getDescription()).toBe(
    [
      'Night preview. Sunset 16:18. Sunrise 08:11',
      '12:00 to 17:30: Off',
      '17:30 to 23:00: 100 % · 3000 K',
      '23:00 to 07:30: 50 % · 3000 K',
      '07:30 to 12:00: Off',
    ].join('. '),
  );
});

test('the chart and the estimate follow an edit', async () => {
  await openSampleConfig({config: {timers: []}});

  await editStartLevel('50');
  await advanceTime(500);

  expect(getDescription()).toContain('12:00 to 12:00: 50 %');
  // 42 W at 50 % for 8760 h.
  expect(screen.getByText('About 184 kWh a year')).toBeOnTheScreen();
});

test('half output on a supply switched at dusk saves 50 %', async () => {
  await openSampleConfig({
    config: {timers: [], start: {level: 50, cctK: 3000}},
    location: BERLIN_FIX,
  });

  await press(/preview options$/);
  await press('Switched at dusk', 'radio');
  await advanceTime(500);

  expect(screen.getByText('50 % less energy')).toBeOnTheScreen();
  expect(getDescription()).toContain('12:00 to 16:18: Supply off');
});

test('a chosen date can be in polar night or polar day', async () => {
  await openSampleConfig({location: TROMSO});
  await press(/preview options$/);

  await chooseDate('12 Jan 2027', '2026-12-21');
  expect(getDescription()).toContain('Polar night');

  await chooseDate('21 Dec 2026', '2027-06-21');
  expect(getDescription()).toContain('Polar day');
});

test('without a location there are no sun times and no saving', async () => {
  await openSampleConfig();
  await press(/preview options$/);

  expect(getDescription()).toContain('No location');
  expect(screen.queryByText(/% (less|more) energy/)).not.toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Switched at dusk'})).toBeDisabled();
});

test('an invalid draft replaces the chart with a request to correct it', async () => {
  await openSampleConfig();

  await editStartLevel('abc');

  expect(screen.queryByLabelText(/^Night preview/)).not.toBeOnTheScreen();
  expect(screen.getByText(/^Correct the marked settings/)).toBeOnTheScreen();
});

test('the yearly estimate waits while a section covers the tab', async () => {
  await openSampleConfig();
  await openSection('Sensor');
  const estimateSpy = jest.spyOn(energy, 'estimateYearlyEnergy');

  await press('Presence sensor', 'switch');
  await enterText('Hold time in s', '30');
  await advanceTime(1000);
  expect(estimateSpy).not.toHaveBeenCalled();

  await press('Done');
  await advanceTime(500);
  expect(estimateSpy).toHaveBeenCalledTimes(1);
});
