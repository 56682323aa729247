import Geolocation from '@react-native-community/geolocation';

import {position} from '../../src/native/position';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const NOW = Date.UTC(2027, 0, 10, 12);
const OPTIONS = {maxAgeMs: 60000, timeoutMs: 10000};
const ERROR_CODES = {denied: 1, unavailable: 2, timeout: 3};

const queuePosition = ({timestamp = NOW, accuracy = 5} = {}) =>
  Geolocation.getCurrentPosition.mockImplementationOnce((onPosition) =>
    onPosition({coords: {latitude: 0, longitude: -8.5, accuracy}, timestamp}),
  );

const queueError = (code) =>
  Geolocation.getCurrentPosition.mockImplementationOnce((onPosition, onError) =>
    onError({code}),
  );

const getRequestOptions = () =>
  Geolocation.getCurrentPosition.mock.calls.map((call) => call[2]);

const runGetFix = async () => {
  const result = position.getFix(OPTIONS);
  await jest.advanceTimersByTimeAsync(OPTIONS.timeoutMs);
  return result;
};

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  Geolocation.getCurrentPosition.mockReset();
});

afterEach(() => jest.useRealTimers());

test('the library is configured never to prompt', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test('a position becomes a fix', async () => {
  queuePosition({timestamp: NOW - 0.4});
  expect(await runGetFix()).toEqual({
    lat: 0,
    lon: -8.5,
    accuracyM: 5,
    timestamp: NOW,
  });
});

test("the library's default age and timeout are overridden", async () => {
  await runGetFix();
  expect(getRequestOptions()).toMatchObject([
    {enableHighAccuracy: true, maximumAge: 60000, timeout: 10000},
  ]);
});

test('unavailable high accuracy is retried at low accuracy', async () => {
  queueError(ERROR_CODES.unavailable);
  queuePosition({accuracy: 2000});
  expect((await runGetFix()).accuracyM).toBe(2000);
  expect(getRequestOptions()[1].enableHighAccuracy).toBe(false);
});

test('location services that are off give null', async () => {
  queueError(ERROR_CODES.unavailable);
  queueError(ERROR_CODES.unavailable);
  expect(await position.getFix(OPTIONS)).toBeNull();
});

test.each(['denied', 'timeout'])('the error %s gives null', async (name) => {
  queueError(ERROR_CODES[name]);
  expect(await position.getFix(OPTIONS)).toBeNull();
});

test('a provider that never calls back gives null at the timeout', async () => {
  expect(await runGetFix()).toBeNull();
});

test.each([
  ['stale', {timestamp: NOW - 60001, accuracy: 3}],
  ['invalid', {accuracy: -1}],
])('a %s position is replaced by the next one', async (name, rejected) => {
  queuePosition(rejected);
  queuePosition({accuracy: 7});
  expect((await runGetFix()).accuracyM).toBe(7);
});

test('retries stop at the timeout', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onPosition) =>
    onPosition({coords: {accuracy: 5}, timestamp: 0}),
  );
  expect(await runGetFix()).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

test('a fix leaves no timer', async () => {
  queuePosition();
  await position.getFix(OPTIONS);
  expect(jest.getTimerCount()).toBe(0);
});
