import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {createFakeServices} from '../../dev/createFakeServices';
import {storeSampleDevices} from '../../dev/sampleDevices';
import {editConfig} from '../../src/redux/actions/configActions';
import {
  connectDevice,
  disconnectDevice,
} from '../../src/redux/actions/connectionActions';
import {
  removeDevice,
  renameDevice,
} from '../../src/redux/actions/deviceListActions';
import {selectConnection} from '../../src/redux/reducers/connectionReducer';
import {selectDevices} from '../../src/redux/reducers/deviceReducer';
import {advanceUntilSettled, connectSample} from '../support/connectSample';
import {startStore} from '../support/startStore';

const [{serial, key, config}] = SAMPLE_CONTROLLERS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the key is in neither the state nor the key-value storage', async () => {
  const store = await startStore();

  await connectSample(store);

  const {entries} = store.services.keyValueStorage;
  expect(JSON.stringify([store.getState(), [...entries]])).not.toContain(key);
});

test('a known device connects with its stored key after a restart', async () => {
  const firstStore = await startStore();
  await connectSample(firstStore);
  await firstStore.dispatch(disconnectDevice());
  const store = await startStore(firstStore.services);

  await connectSample(store, {serial});

  expect(selectConnection(store.getState()).phase).toBe('connected');
});

test('a wrong key does not replace the stored key', async () => {
  const store = await startStore();
  await connectSample(store);
  await connectSample(store, {serial, key: '0000000000000000'});

  await connectSample(store, {serial});

  expect(selectConnection(store.getState()).phase).toBe('connected');
});

test('a device without a stored key asks for its label', async () => {
  const store = await startStore();

  const result = await store.dispatch(connectDevice({serial}));

  expect(result).toEqual({errorCode: 'keyMissing'});
});

test('cancelling during the permission prompt opens no link', async () => {
  const store = await startStore();

  const attempt = store.dispatch(connectDevice({serial, key}));
  store.dispatch(disconnectDevice());
  await advanceUntilSettled(attempt);

  expect(store.services.bleManager.countLinks()).toBe(0);
});

test('saving one device writes only its key', async () => {
  const services = createFakeServices();
  await storeSampleDevices(services, 20);
  const store = await startStore(services);
  const [{id}] = selectDevices(store.getState());
  services.keyValueStorage.writtenKeys = [];

  await store.dispatch(renameDevice(id, 'Depot gate'));

  expect(services.keyValueStorage.writtenKeys).toEqual([`device/${id}`]);
});

test('removing a device deletes its records, key and photo', async () => {
  const store = await startStore();
  const {keyValueStorage, secureStorage, photoStore} = store.services;
  const deviceId = await connectSample(store);
  await store.dispatch(editConfig(deviceId, {...config, dt8: false}));
  await photoStore.put(deviceId, 'file:///photo.jpg');

  await store.dispatch(removeDevice(deviceId));

  expect(await keyValueStorage.getAllKeys()).toEqual(['formatVersion']);
  expect(await secureStorage.backingStorage.getAllKeys()).toEqual([]);
  expect(await photoStore.get(deviceId)).toBeNull();
});

test('200 connect and disconnect cycles leave no timer, listener or scan', async () => {
  const store = await startStore();
  const {bleManager} = store.services;

  for (let cycle = 0; cycle < 200; cycle++) {
    await connectSample(store);
    await store.dispatch(disconnectDevice());
  }
  // The scanner keeps a scan for Android's 30 s limit on scan starts.
  await jest.advanceTimersByTimeAsync(32000);

  expect({
    timerCount: jest.getTimerCount(),
    listenerCount: bleManager.countListeners(),
    linkCount: bleManager.countLinks(),
    isScanning: bleManager.scan.isRunning,
  }).toEqual({
    timerCount: 0,
    listenerCount: 0,
    linkCount: 0,
    isScanning: false,
  });
});
