import {getBatteryLevelAsync} from 'expo-battery';

import {battery} from '../../src/native/battery';

jest.mock('expo-battery', () => ({getBatteryLevelAsync: jest.fn()}));

// The native level is a 32-bit float, and -1 means unknown.
test.each([
  [Math.fround(0.29), 29],
  [Math.fround(0.3), 30],
  [0, 0],
  [1, 100],
  [-1, null],
])('the level %s gives %s', async (level, expected) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await battery.getLevelPct()).toBe(expected);
});
