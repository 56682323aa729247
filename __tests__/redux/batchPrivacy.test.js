import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getDeviceId} from '../../src/controller/controllerCode';
import {
  finishBatch,
  getScannedKeyName,
} from '../../src/redux/actions/batchActions';
import {removeDevice} from '../../src/redux/actions/deviceListActions';
import {loadReport} from '../../src/redux/actions/exportReportActions';
import {scanPole} from '../../src/redux/actions/poleScanActions';
import {signOut} from '../../src/redux/actions/sessionActions';
import {
  selectBatches,
  selectPoleActivity,
} from '../../src/redux/reducers/batchReducer';
import {
  getController,
  getStreetLocation,
  startSampleBatch,
  switchAccount,
} from '../support/batchFixtures';
import {advanceUntilSettled, connectSample} from '../support/connectSample';

const [FIRST, SECOND] = SAMPLE_CONTROLLERS;
const POLE_ID = getDeviceId(FIRST.serial);

let store;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startSampleBatch();
});
afterEach(() => jest.clearAllTimers());

describe('another account', () => {
  test('does not get the running batch, which resumes for its own', async () => {
    await store.run(scanPole(FIRST));
    await switchAccount(store, TEST_LOGINS.colleague);
    expect(store.getBatch()).toBeNull();
    await switchAccount(store, TEST_LOGINS.staff);
    expect(store.getPole().result).toBe('saved');
  });

  test('can neither list nor export a finished batch', async () => {
    await store.run(scanPole(FIRST));
    const batchId = store.getBatch().id;
    await store.run(finishBatch());
    await switchAccount(store, TEST_LOGINS.otherOperator);
    expect(selectBatches(store.getState())).toEqual([]);
    expect((await store.run(loadReport({batchId}))).luminaires).toEqual([]);
  });
});

describe('a sign-out during an attempt', () => {
  test('writes nothing, and the pole needs attention afterwards', async () => {
    store.services.position.setDelay(9000);
    const scan = store.dispatch(scanPole(FIRST));
    await jest.advanceTimersByTimeAsync(2000);
    await switchAccount(store, TEST_LOGINS.otherOperator);
    await advanceUntilSettled(scan);
    expect(getController(store.services, FIRST).getState().config).toEqual(
      FIRST.config,
    );
    expect(selectBatches(store.getState())).toEqual([]);
    await switchAccount(store, TEST_LOGINS.staff);
    expect(store.getPole().result).toBe('failed');
  });

  test("closes the pole's link", async () => {
    store.services.position.setDelay(9000);
    store.dispatch(scanPole(FIRST));
    await jest.advanceTimersByTimeAsync(2000);
    await store.run(signOut());
    expect(store.services.bleManager.countLinks()).toBe(0);
  });

  test('leaves no batch state behind if the write has started', async () => {
    store.services.bleManager.setFault('delayReplies');
    const scan = store.dispatch(scanPole(FIRST));
    while (selectPoleActivity(store.getState()).step !== 'writing') {
      await jest.advanceTimersByTimeAsync(100);
    }
    await store.run(signOut());
    await advanceUntilSettled(scan);
    expect(store.getState().batch).toMatchObject({
      batches: [],
      activity: null,
      outcome: null,
    });
  });
});

describe('removing a device', () => {
  test('deletes its scanned key', async () => {
    const readKey = (dispatch, getState, {storage}) =>
      storage.controllerKeys.get(getScannedKeyName(FIRST.serial));
    await connectSample(store, FIRST);
    store.services.bleManager.setState('PoweredOff');
    await store.run(scanPole(FIRST));
    expect(await store.run(readKey)).toBe(FIRST.key);
    await store.run(removeDevice(POLE_ID));
    expect(await store.run(readKey)).toBeNull();
  });

  test('deletes only its position from the running batch', async () => {
    await store.run(scanPole(FIRST));
    await store.run(removeDevice(POLE_ID));
    await store.run(scanPole(SECOND));
    const batchId = store.getBatch().id;
    expect((await store.run(loadReport({batchId}))).luminaires).toMatchObject([
      {result: 'verified', location: null},
      {result: 'verified', location: getStreetLocation(0)},
    ]);
  });

  test('deletes its position from the finished batch of any account', async () => {
    await store.run(scanPole(FIRST));
    await store.run(finishBatch());
    await store.run(signOut());
    await store.run(removeDevice(POLE_ID));
    await switchAccount(store, TEST_LOGINS.staff);
    expect(selectBatches(store.getState())[0].poles).toMatchObject([
      {result: 'saved', fix: null},
    ]);
  });
});
