import {BleManager} from 'react-native-ble-plx';

import {getBleManager} from '../../src/native/bluetooth';

// The library's own JavaScript runs on a stub of its native module.
jest.mock('react-native-ble-plx/src/BleModule', () => ({
  BleModule: {createClient: jest.fn()},
  EventEmitter: jest.fn(),
}));

const {BleModule} = jest.requireMock('react-native-ble-plx/src/BleModule');
const clientCountAfterImport = BleModule.createClient.mock.calls.length;

test('importing the adapter creates no native client', () => {
  expect(clientCountAfterImport).toBe(0);
});

test('every call returns one manager with one native client', () => {
  const manager = getBleManager();
  expect(manager).toBeInstanceOf(BleManager);
  expect(getBleManager()).toBe(manager);
  expect(BleModule.createClient).toHaveBeenCalledTimes(1);
});
