import {Platform} from 'react-native';

import {haptics} from '../../src/native/haptics';

// React Native's own pattern scheduler runs on a stub of the native module.
jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.mock('react-native/Libraries/Vibration/NativeVibration', () => ({
  __esModule: true,
  default: {vibrate: jest.fn(), vibrateByPattern: jest.fn(), cancel: jest.fn()},
}));

const NativeVibration = jest.requireMock(
  'react-native/Libraries/Vibration/NativeVibration',
).default;

const countPulses = () => {
  jest.runAllTimers();
  const androidPattern = NativeVibration.vibrateByPattern.mock.lastCall?.[0];
  return Platform.OS === 'android'
    ? androidPattern.length / 2
    : NativeVibration.vibrate.mock.calls.length;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['android', 'signalSuccess', 1],
  ['android', 'signalFailure', 3],
  ['ios', 'signalSuccess', 1],
  ['ios', 'signalFailure', 3],
])('on %s, %s gives %i pulses', (os, functionName, expected) => {
  Platform.OS = os;
  haptics[functionName]();
  expect(countPulses()).toBe(expected);
});

test('on iOS, a new signal ends the one that is playing', () => {
  Platform.OS = 'ios';
  haptics.signalFailure();
  NativeVibration.vibrate.mockClear();
  haptics.signalSuccess();
  expect(countPulses()).toBe(1);
});
