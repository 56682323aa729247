import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {searchNearby} from '../../src/redux/actions/nearbyActions';
import {
  selectNearbyControllers,
  selectNearbyErrorCode,
} from '../../src/redux/reducers/nearbyReducer';
import {startStore} from '../support/startStore';

// FakeBleManager makes each of these 6 dB weaker than the one before.
const SERIALS = SAMPLE_CONTROLLERS.map(({serial}) => serial);

let store;
let bleManager;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startStore();
  bleManager = store.services.bleManager;
});
afterEach(() => jest.clearAllTimers());

const startSearch = async (canPrompt = true) => {
  const stopSearch = store.dispatch(searchNearby({canPrompt}));
  await jest.advanceTimersByTimeAsync(1500);
  return stopSearch;
};

const listSerials = () =>
  selectNearbyControllers(store.getState()).map(({serial}) => serial);

test('the strongest signal comes first', async () => {
  bleManager.setRssi(SERIALS[3], -54);
  await startSearch();
  expect(listSerials().slice(0, 2)).toEqual([SERIALS[3], SERIALS[0]]);
});

test('a slightly stronger signal does not swap two rows', async () => {
  await startSearch();
  bleManager.setRssi(SERIALS[1], -52);
  await jest.advanceTimersByTimeAsync(10000);
  expect(listSerials()).toEqual(SERIALS);
});

test('a clearly stronger signal moves up', async () => {
  await startSearch();
  bleManager.setRssi(SERIALS[4], -40);
  await jest.advanceTimersByTimeAsync(3000);
  expect(listSerials()[0]).toBe(SERIALS[4]);
});

test.each([127, null])(
  'the unmeasured strength %s ranks last',
  async (rssi) => {
    bleManager.setRssi(SERIALS[0], rssi);
    await startSearch();
    expect(listSerials().at(-1)).toBe(SERIALS[0]);
  },
);

test('a silent controller stays for 10 s and then expires', async () => {
  await startSearch();
  bleManager.setInRange(SERIALS[0], false);
  await jest.advanceTimersByTimeAsync(9000);
  expect(listSerials()).toEqual(SERIALS);
  await jest.advanceTimersByTimeAsync(2000);
  expect(listSerials()).toEqual(SERIALS.slice(1));
});

test('the list returns when Bluetooth is switched on again', async () => {
  await startSearch();
  bleManager.setState('PoweredOff');
  await jest.advanceTimersByTimeAsync(3000);
  expect(selectNearbyErrorCode(store.getState())).toBe('bluetoothOff');
  bleManager.setState('PoweredOn');
  await jest.advanceTimersByTimeAsync(4000);
  expect(selectNearbyErrorCode(store.getState())).toBeNull();
  expect(listSerials()).toEqual(SERIALS);
});

test('without canPrompt a denied permission is reported, not requested', async () => {
  store.services.permissions.setStatus('bluetooth', 'denied');
  await startSearch(false);
  expect(selectNearbyErrorCode(store.getState())).toBe('bluetoothUnauthorized');
  expect(store.services.permissions.requestedNames).toEqual([]);
});

test('stopping leaves no scan, listener or timer', async () => {
  const stopSearch = await startSearch();
  stopSearch();
  await jest.advanceTimersByTimeAsync(0);
  expect(bleManager.scan.isRunning).toBe(false);
  expect(bleManager.countListeners()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('stopping during the permission check starts no scan', async () => {
  store.dispatch(searchNearby({canPrompt: true}))();
  await jest.advanceTimersByTimeAsync(1500);
  expect(bleManager.scan.startTimes).toEqual([]);
});
