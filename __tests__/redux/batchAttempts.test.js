import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {getDeviceId} from '../../src/controller/controllerCode';
import {cancelPole} from '../../src/redux/actions/poleActions';
import {retryPole, scanPole} from '../../src/redux/actions/poleScanActions';
import {selectPoleActivity} from '../../src/redux/reducers/batchReducer';
import {selectIsConnected} from '../../src/redux/reducers/connectionReducer';
import {selectDeviceById} from '../../src/redux/reducers/deviceReducer';
import {
  getController,
  getStreetLocation,
  moveTo,
  startSampleBatch,
} from '../support/batchFixtures';
import {advanceUntilSettled, connectSample} from '../support/connectSample';

const [FIRST, SECOND] = SAMPLE_CONTROLLERS;
const POLE_ID = getDeviceId(FIRST.serial);

let store;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startSampleBatch();
  // Lets the first sync pass finish.
  await jest.advanceTimersByTimeAsync(3000);
});
afterEach(() => jest.clearAllTimers());

const getHeldConfig = () =>
  getController(store.services, FIRST).getState().config;
const getActivity = () => selectPoleActivity(store.getState());

describe('an attempt cancelled during the wait for a position', () => {
  let scan;

  beforeEach(async () => {
    store.services.position.setDelay(9000);
    scan = store.dispatch(scanPole(FIRST));
    await jest.advanceTimersByTimeAsync(2000);
    await store.run(cancelPole());
  });

  test('ends before the position arrives', () => {
    expect(getActivity()).toBeNull();
    expect(store.getPole()).toMatchObject({errorCode: 'cancelled', fix: null});
  });

  test('neither writes to nor closes a later connection', async () => {
    await connectSample(store, FIRST);
    await advanceUntilSettled(scan);
    expect(getHeldConfig()).toEqual(FIRST.config);
    expect(selectIsConnected(store.getState(), POLE_ID)).toBe(true);
  });

  test('keeps the position of its scan', async () => {
    await advanceUntilSettled(scan);
    expect(store.getPole()).toMatchObject({
      result: 'failed',
      fix: getStreetLocation(0),
    });
  });

  test('does not end the attempt at the next pole', async () => {
    store.dispatch(scanPole(SECOND));
    await advanceUntilSettled(scan);
    expect(getActivity()).toMatchObject({poleId: getDeviceId(SECOND.serial)});
  });

  test('does not replace the position of a second scan', async () => {
    store.services.position.setDelay(0);
    await store.run(scanPole(FIRST));
    moveTo(store.services, 30);
    await advanceUntilSettled(scan);
    expect(store.getPole()).toMatchObject({
      result: 'saved',
      fix: getStreetLocation(0),
    });
  });
});

test('an attempt cancelled before it connects sends nothing', async () => {
  const scan = store.dispatch(scanPole(FIRST));
  await store.run(cancelPole());
  await advanceUntilSettled(scan);
  expect(store.getPole().errorCode).toBe('cancelled');
  expect(store.services.bleManager.requestLog).toEqual([]);
});

test('a cancellation after the verified write leaves the pole saved', async () => {
  store.services.bleManager.setFault('delayReplies');
  const scan = store.dispatch(scanPole(FIRST));
  while (store.getPole().result === 'pending') {
    await jest.advanceTimersByTimeAsync(50);
  }
  expect(getActivity()).not.toBeNull();
  await store.run(cancelPole());
  await advanceUntilSettled(scan);
  expect(store.getPole().result).toBe('saved');
  expect(getActivity()).toBeNull();
});

test('a rejection fails the attempt, and the pole can be retried', async () => {
  jest
    .spyOn(store.services.network, 'isOnline')
    .mockRejectedValueOnce(new Error('NetInfo is unavailable'));
  await store.run(scanPole(FIRST));
  expect(store.getPole()).toMatchObject({
    result: 'failed',
    message: 'Something went wrong',
  });
  expect(store.services.bleManager.countLinks()).toBe(0);
  await store.run(retryPole(POLE_ID));
  expect(store.getPole().result).toBe('saved');
});

describe('the shared record of a device that is new to this phone', () => {
  const measureScanMs = async () => {
    const startTime = Date.now();
    await store.run(scanPole(FIRST));
    expect(store.getPole().result).toBe('saved');
    return Date.now() - startTime;
  };

  const suspendDownloads = () =>
    jest
      .spyOn(store.services.firebase.documents, 'listDocuments')
      .mockReturnValue(new Promise(() => {}));

  test('makes the batch ask about its name', async () => {
    store.services.firebase.collections.installations.set(POLE_ID, {
      serial: FIRST.serial,
      name: 'High Street 7',
      lat: null,
      lon: null,
      locationUpdatedAt: null,
      photoUrl: null,
      updatedAt: 1,
      ownerId: 'staff',
      operatorId: 'city-north',
    });
    await store.run(scanPole(FIRST));
    expect(getActivity()?.step).toBe('confirming');
    expect(selectDeviceById(store.getState(), POLE_ID).name).toBe(
      'High Street 7',
    );
    expect(getHeldConfig()).toEqual(FIRST.config);
  });

  // The durations are fake-timer time.
  test('times out during the wait for a position', async () => {
    const listDocuments = suspendDownloads();
    store.services.position.setDelay(4000);
    expect(await measureScanMs()).toBeLessThan(5000);
    expect(listDocuments).toHaveBeenCalledWith(
      'installations',
      expect.anything(),
    );
  });

  test('is not awaited offline', async () => {
    suspendDownloads();
    store.services.network.setOnline(false);
    expect(await measureScanMs()).toBeLessThan(1000);
  });
});
