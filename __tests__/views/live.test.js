import {fireEvent, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {COMMANDS} from '../../src/controller/smpCommands';
import {setAppState} from '../support/appState';
import {advanceTime, renderApp} from '../support/renderApp';
import {enterText, press, scanController} from '../support/userActions';

const PWM_SAMPLE = SAMPLE_CONTROLLERS.find(
  ({config}) => config.output === 'PWM',
);

const openLive = async (sample) => {
  const services = await renderApp();
  await scanController(services, sample);
  return services;
};

const countRequests = ({bleManager}, {group, command}) =>
  bleManager.requestLog.filter(
    (request) => request.group === group && request.command === command,
  ).length;

const submitText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);
};

const expectOutput = async (outputPct) => {
  await advanceTime(2500);
  expect(screen.getByLabelText(`Output ${outputPct} %`)).toBeOnTheScreen();
};

afterEach(() => setAppState('active'));

test('the lamp follows the brightness slider during a drag', async () => {
  await openLive();

  const slider = screen.getByTestId('Brightness slider', {
    includeHiddenElements: true,
  });

  fireEvent(slider, 'slidingStart', 100);
  fireEvent(slider, 'valueChange', 37);

  await expectOutput(37);
});

test('a typed colour temperature reaches the lamp', async () => {
  await openLive();

  await submitText('Colour temperature in K', ' 2700 ');
  await advanceTime(2500);

  expect(screen.getByText('2700 K · warm white')).toBeOnTheScreen();
});

test('a typed brightness is not sent unless it is submitted', async () => {
  const services = await openLive();

  await enterText('Brightness in %', '0');
  await advanceTime(500);

  expect(countRequests(services, COMMANDS.override)).toBe(0);
});

test('an emptied brightness field is an error, not 0 %', async () => {
  await openLive();

  await submitText('Brightness in %', '');

  expect(screen.getByText('Enter 0 to 100 %')).toBeOnTheScreen();
  await expectOutput(100);
});

test('a lamp without DT8 has no colour control', async () => {
  await openLive(PWM_SAMPLE);

  expect(screen.getByText('Brightness')).toBeOnTheScreen();
  expect(screen.queryByText('Colour temperature')).not.toBeOnTheScreen();
});

test('live control is marked "Manual"', async () => {
  await openLive();

  await press('25 %', 'radio');

  expect(screen.getByLabelText('State: Timer, Manual')).toBeOnTheScreen();
});

test('"Back to automatic" restores the scheduled output', async () => {
  await openLive();
  await press('0 %', 'radio');

  await press('Back to automatic');

  await expectOutput(100);
});

test('leaving the Device screen restores the scheduled output', async () => {
  await openLive();
  await press('0 %', 'radio');

  await press('Back');
  await press(/^Connected to/);

  await expectOutput(100);
});

test('leaving the app restores the scheduled output', async () => {
  await openLive();
  await press('0 %', 'radio');

  await setAppState('background');
  await setAppState('active');

  await expectOutput(100);
});

test('Identify sends the blink command', async () => {
  const services = await openLive();

  await press('Identify');

  expect(countRequests(services, COMMANDS.identify)).toBe(1);
});

test('a screen reader adjusts the brightness in steps of 5 %', async () => {
  await openLive();

  fireEvent(
    screen.getByRole('adjustable', {name: 'Brightness'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'decrement'}},
  );

  await expectOutput(95);
});

test('an invalid fade time holds back a preset and says why', async () => {
  const services = await openLive(PWM_SAMPLE);
  await enterText('Fade time in s', '90');

  await press('25 %', 'radio');

  expect(countRequests(services, COMMANDS.override)).toBe(0);
  expect(screen.getByText('Correct the fade time first')).toBeOnTheScreen();
});
