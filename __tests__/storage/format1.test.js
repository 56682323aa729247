// format1.json is a phone's data as stored by format version 1. Every later
// release must open it, so it is never regenerated.
import {createFakeServices} from '../../dev/createFakeServices';
import {getDeviceId} from '../../src/controller/controllerCode';
import {loadCachedConfig} from '../../src/redux/actions/configActions';
import {DEMO_DEVICE_ID} from '../../src/redux/actions/deviceListActions';
import {loadReport} from '../../src/redux/actions/exportReportActions';
import {loadFirmwareData} from '../../src/redux/actions/firmwareReleaseActions';
import {
  loadHistoryEntry,
  loadHistoryPage,
} from '../../src/redux/actions/historyBrowseActions';
import {
  selectControllerConfig,
  selectEditedConfig,
} from '../../src/redux/reducers/configReducer';
import {selectIsConnected} from '../../src/redux/reducers/connectionReducer';
import {selectDevices} from '../../src/redux/reducers/deviceReducer';
import {selectUpdatePhase} from '../../src/redux/reducers/firmwareReducer';
import {selectInstallation} from '../../src/redux/reducers/installationReducer';
import {selectProfiles} from '../../src/redux/reducers/profileReducer';
import {selectSession} from '../../src/redux/reducers/sessionReducer';
import {selectStorageAlert} from '../../src/redux/reducers/storageAlertReducer';
import {openBatchStore} from '../support/batchFixtures';
import {connectSample} from '../support/connectSample';
import storedData from './format1.json';

const SERIAL = 'PX-2641-00187';
const DEVICE_ID = getDeviceId(SERIAL);

let store;

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  for (const [serviceName, entries] of Object.entries(storedData)) {
    for (const [key, text] of Object.entries(entries)) {
      await services[serviceName].setItem(key, text);
    }
  }
  services.firebase.userId = 'staff';
  services.network.setOnline(false);
  store = await openBatchStore(services);
});

afterEach(() => {
  jest.clearAllTimers();
  expect(selectStorageAlert(store.getState())).toBeNull();
});

test('the devices open', () => {
  expect(
    selectDevices(store.getState())
      .map(({name}) => name)
      .sort(),
  ).toEqual([
    'Demo controller',
    'Müllerstraße 2',
    'Müllerstraße 4',
    'PX-2519-04420',
  ]);
});

test('the last-read config opens', async () => {
  await store.run(loadCachedConfig(DEVICE_ID));

  expect(
    selectControllerConfig(store.getState(), DEVICE_ID).timers,
  ).toMatchObject([
    {mode: 'weekday', time: '23:00', level: 30},
    {mode: 'sunset'},
  ]);
});

test('an unwritten edit opens with its invalid text', () => {
  expect(selectEditedConfig(store.getState(), DEVICE_ID).sensor.holdS).toBe(
    '9o',
  );
});

test('the stored key unlocks the controller', async () => {
  await connectSample(store, {serial: SERIAL});

  expect(selectIsConnected(store.getState(), DEVICE_ID)).toBe(true);
});

test('the demo keeps its settings', async () => {
  await connectSample(store, {serial: 'DEMO-0001'});

  expect(
    selectControllerConfig(store.getState(), DEMO_DEVICE_ID).start.level,
  ).toBe(35);
});

test('the session opens', () => {
  expect(selectSession(store.getState()).email).toBe('staff@city-north.test');
});

test('the profiles open with their sync state', () => {
  expect(selectProfiles(store.getState())).toMatchObject([
    {name: 'Offline profile', syncState: 'pending'},
    {name: 'Street A', syncState: 'synced'},
  ]);
});

test('a pending installation record opens', () => {
  expect(selectInstallation(store.getState(), DEVICE_ID)).toMatchObject({
    lat: 52.52,
    photoUrl: expect.stringMatching(/\.jpg$/),
    syncState: 'pending',
  });
});

test('the unfinished batch opens', () => {
  expect(store.getBatch()).toMatchObject({
    nextPoleNumber: 6,
    poles: [{result: 'saved'}, {result: 'failed'}],
  });
});

test('the pending firmware update opens', async () => {
  await store.run(loadFirmwareData());

  expect(
    selectUpdatePhase(store.getState(), getDeviceId('PX-2519-04420')),
  ).toBe('pending');
});

test('the history opens with every type of entry', async () => {
  const {entries} = await store.run(loadHistoryPage({}));

  expect(entries.map(({type}) => type)).toEqual([
    'firmware',
    'replacement',
    'write',
    'write',
    'write',
  ]);
});

test('a recorded write opens with its configs', async () => {
  const {entries} = await store.run(
    loadHistoryPage({deviceId: DEMO_DEVICE_ID}),
  );

  expect(await store.run(loadHistoryEntry(entries[0].id))).toMatchObject({
    before: {start: {level: 100}},
    after: {start: {level: 35}},
  });
});

test('the report has the result of each device', async () => {
  const {luminaires} = await store.run(loadReport({}));

  expect(luminaires.map(({result}) => result)).toEqual([
    'verified',
    'failed',
    'unverified',
  ]);
});
