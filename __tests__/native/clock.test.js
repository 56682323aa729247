import {clock} from '../../src/native/clock';

test('now is the system time', () => {
  jest.useFakeTimers({now: 1234});
  expect(clock.now()).toBe(1234);
  jest.useRealTimers();
});

test.each([
  ['2027-03-28T00:59:59Z', 60],
  ['2027-03-28T01:00:00Z', 120],
])("Berlin's UTC offset at %s is %i min", (time, expected) => {
  expect(clock.getUtcOffsetMin(Date.parse(time))).toBe(expected);
});
