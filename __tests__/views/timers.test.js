import {screen} from '@testing-library/react-native';

import {
  BERLIN_FIX,
  openSampleConfig,
  openSection,
  pickValue,
} from '../support/configActions';
import {enterText, press} from '../support/userActions';

const openTimer = async (name, sampleOptions) => {
  const result = await openSampleConfig(sampleOptions);
  await openSection('Timers');
  await press(name);
  return result;
};

const listTimerLabels = () =>
  screen
    .getAllByRole('button', {name: /Timer \d/})
    .map((row) => row.props.accessibilityLabel);

test('a weekday timer is saved with its time, days, brightness, colour and switch', async () => {
  await openTimer(/Timer 2/);

  await press('Time: 23:00');
  await pickValue('23:50');
  await press('15 minutes later');
  await press('Saturday', 'checkbox');
  await press('Sunday', 'checkbox');
  await enterText('Brightness in %', '35');
  await enterText('Colour temperature in K', '2700');
  await press('Timer is on', 'switch');
  await press('Save timer');

  expect(listTimerLabels()[1]).toBe(
    '00:05, Timer 2 · Mon–Fri · 35 % · 2700 K · disabled, Edited',
  );
});

test('a date timer takes its date from the picker', async () => {
  await openTimer('Add timer');

  await press('Date', 'radio');
  await press('12 Jan 2027');
  await pickValue('2028-02-29');
  await press('Save timer');

  expect(listTimerLabels()[3]).toMatch(/^22:00, Timer 4 · 29 Feb 2028/);
});

test('a sunset timer shows the time that its offset gives today', async () => {
  await openTimer('Add timer', {location: BERLIN_FIX});
  await press('Sunset', 'radio');
  expect(screen.getByText('at sunset · today at 16:18')).toBeOnTheScreen();

  await press('Offset: 0 min');
  await enterText('Offset in min', '-12');
  await press('Done');

  expect(screen.getByText('before sunset · today at 16:06')).toBeOnTheScreen();
});

test('a guest unblocks a sun timer with the phone’s position', async () => {
  const {services} = await openTimer('Add timer');
  await press('Sunrise', 'radio');
  await press('Save timer');
  services.position.setFix(BERLIN_FIX);

  await press('Use phone position');
  await press('Save timer');

  expect(listTimerLabels()[3]).toMatch(/^At sunrise, Timer 4/);
});

test('an invalid value blocks the save, with the error at its field', async () => {
  await openTimer(/Timer 1/);
  await enterText('Brightness in %', '101');

  await press('Save timer');

  expect(
    screen.getByText('Enter a whole number from 0 to 100'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Brightness in %')).toHaveDisplayValue('101');
});

test('closing a changed timer asks first, and "Keep editing" keeps the change', async () => {
  await openTimer(/Timer 1/);
  await press('15 minutes earlier');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByText('17:15')).toBeOnTheScreen();
});

test('a timer is deleted after a confirmation', async () => {
  await openTimer(/Timer 2/);

  await press('Delete timer');
  await press('Delete');

  expect(listTimerLabels()).toEqual([
    expect.stringMatching(/^17:30, Timer 1/),
    expect.stringMatching(/^07:30, Timer 2/),
  ]);
});
