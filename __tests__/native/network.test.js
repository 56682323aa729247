import NetInfo from '@react-native-community/netinfo';

import {network} from '../../src/native/network';

// Like the library: a new listener receives the current state at once, and
// every listener receives each refresh, changed or not.
jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let state;
  const emitState = () => listeners.forEach((listener) => listener(state));
  return {
    configure: jest.fn(),
    refresh: async () => {
      emitState();
      return state;
    },
    addEventListener: (listener) => {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setConnected: (isConnected) => {
      state = {isConnected, isInternetReachable: false};
      emitState();
    },
  };
});

beforeEach(() => NetInfo.setConnected(true));

test("the library's reachability requests are switched off", () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s gives isOnline %s', async (isConnected, expected) => {
  NetInfo.setConnected(isConnected);
  expect(await network.isOnline()).toBe(expected);
});

test('a listener receives only changes', async () => {
  const listener = jest.fn();
  network.subscribe(listener);
  await network.isOnline();
  [false, false, true].forEach(NetInfo.setConnected);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an unsubscribed listener receives nothing', () => {
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  unsubscribe();
  NetInfo.setConnected(false);
  expect(listener).not.toHaveBeenCalled();
});
