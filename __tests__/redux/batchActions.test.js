import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {MAX_POLE_COUNT} from '../../src/lighting/batchRules';
import {
  finishBatch,
  getScannedKeyName,
  loadOlderBatches,
  removePole,
  setNextPoleNumber,
  skipPole,
  updateRunningBatch,
} from '../../src/redux/actions/batchActions';
import {retryPole, scanPole} from '../../src/redux/actions/poleScanActions';
import {deleteProfile} from '../../src/redux/actions/profileActions';
import {signOut} from '../../src/redux/actions/sessionActions';
import {
  selectBatchOutcome,
  selectBatches,
  selectHasOlderBatches,
} from '../../src/redux/reducers/batchReducer';
import {DEMO_KEY, DEMO_SERIAL} from '../../src/simulator/demoDevice';
import {
  CLOCK_CONFIG,
  getController,
  openBatchStore,
  startSampleBatch,
} from '../support/batchFixtures';

const [FIRST, SECOND, THIRD] = SAMPLE_CONTROLLERS;
const MISTYPED_CODE = {...FIRST, serial: 'PX-TYPO'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const listNames = (store) => store.getBatch().poles.map(({name}) => name);

test('a code scanned twice uses no pole number and sends nothing', async () => {
  const store = await startSampleBatch();
  await store.run(scanPole(FIRST));
  const requestCount = store.services.bleManager.requestLog.length;
  await store.run(scanPole(FIRST));
  expect(selectBatchOutcome(store.getState()).type).toBe('duplicate');
  expect(store.getBatch().nextPoleNumber).toBe(4);
  expect(store.services.bleManager.requestLog).toHaveLength(requestCount);
});

test('the demo never joins a batch', async () => {
  const store = await startSampleBatch();
  await store.run(scanPole({serial: DEMO_SERIAL, key: DEMO_KEY}));
  expect(store.getBatch().poles).toEqual([]);
});

test('a guest cannot add a pole', async () => {
  const store = await startSampleBatch();
  await store.run(signOut());
  await store.run(scanPole(FIRST));
  expect(store.services.bleManager.requestLog).toEqual([]);
});

test('a full batch refuses another pole', async () => {
  const store = await startSampleBatch();
  await store.run(scanPole(FIRST));
  const poles = Array(MAX_POLE_COUNT).fill(store.getPole());
  await store.run(updateRunningBatch({poles}));
  await store.run(scanPole(SECOND));
  expect(selectBatchOutcome(store.getState()).type).toBe('full');
});

test('the batch keeps its config when the profile is deleted', async () => {
  const store = await startSampleBatch();
  await store.run(deleteProfile(store.getBatch().profileId));
  await store.run(scanPole(FIRST));
  expect(getController(store.services, FIRST).getState().config).toEqual(
    CLOCK_CONFIG,
  );
});

test('a batch with an invalid numbering does not start', async () => {
  const store = await startSampleBatch({numbering: {poleStep: 0}});
  expect(store.getBatch()).toBeNull();
});

test('counting goes on after a restart', async () => {
  const store = await startSampleBatch();
  await store.run(scanPole(FIRST));
  const restartedStore = await openBatchStore(store.services);
  await restartedStore.run(scanPole(SECOND));
  expect(listNames(restartedStore)).toEqual(['Mill Road 2', 'Mill Road 4']);
});

test('counting goes on from a corrected number and passes used ones', async () => {
  const store = await startSampleBatch({numbering: {firstPoleNumber: 4}});
  await store.run(scanPole(FIRST));
  await store.run(setNextPoleNumber(2));
  await store.run(scanPole(SECOND));
  await store.run(scanPole(THIRD));
  expect(store.getBatch().poles.map(({poleNumber}) => poleNumber)).toEqual([
    4, 2, 6,
  ]);
});

test('a used number cannot be the next', async () => {
  const store = await startSampleBatch();
  await store.run(scanPole(FIRST));
  expect(await store.run(setNextPoleNumber(2))).toBe(
    'Pole 2 is already in this batch',
  );
});

test('a countdown gives no name below pole 1', async () => {
  const store = await startSampleBatch({numbering: {poleStep: -2}});
  await store.run(scanPole(FIRST));
  await store.run(scanPole(SECOND));
  expect(listNames(store)).toEqual(['Mill Road 2', SECOND.serial]);
});

test('removing a mistaken scan returns its number', async () => {
  const store = await startSampleBatch();
  await store.run(scanPole(MISTYPED_CODE));
  await store.run(removePole(store.getPole().id));
  await store.run(scanPole(FIRST));
  expect(listNames(store)).toEqual(['Mill Road 2']);
});

test('a finished batch keeps a skipped pole with its note and cause', async () => {
  const store = await startSampleBatch();
  await store.run(scanPole(MISTYPED_CODE));
  await store.run(skipPole(store.getPole().id, 'No power'));
  await store.run(finishBatch());
  const restartedStore = await openBatchStore(store.services);
  expect(restartedStore.getBatch()).toBeNull();
  expect(selectBatches(restartedStore.getState())[0].poles).toMatchObject([
    {result: 'skipped', note: 'No power', message: 'Controller not found'},
  ]);
});

test('a skipped pole keeps its note until a retry saves it', async () => {
  const store = await startSampleBatch();
  store.services.bleManager.setFault('disconnectOnWrite');
  await store.run(scanPole(FIRST));
  await store.run(skipPole(store.getPole().id, 'No power'));
  await store.run(retryPole(store.getPole().id));
  expect(store.getPole()).toMatchObject({result: 'failed', note: 'No power'});
  store.services.bleManager.setFault(null);
  await store.run(retryPole(store.getPole().id));
  expect(store.getPole()).toMatchObject({result: 'saved', note: null});
});

test('finishing deletes the keys that no controller accepted', async () => {
  const store = await startSampleBatch();
  const readKey = (dispatch, getState, {storage}) =>
    storage.controllerKeys.get(getScannedKeyName(MISTYPED_CODE.serial));
  await store.run(scanPole(MISTYPED_CODE));
  expect(await store.run(readKey)).toBe(MISTYPED_CODE.key);
  await store.run(finishBatch());
  expect(await store.run(readKey)).toBeNull();
});

test('a batch without poles is not kept', async () => {
  const store = await startSampleBatch();
  await store.run(finishBatch());
  const restartedStore = await openBatchStore(store.services);
  expect(selectBatches(restartedStore.getState())).toEqual([]);
});

test('finished batches load by page, newest first', async () => {
  const store = await startSampleBatch();
  const batch = store.getBatch();
  await store.run(finishBatch());
  for (let id = 1; id <= 12; id++) {
    await store.run((dispatch, getState, {storage}) =>
      storage.batches
        .getAccountCollection('staff')
        .set(`${id}`, {...batch, id: `${id}`, finishedAt: id}),
    );
  }
  const {getState, run} = await openBatchStore(store.services);
  expect(selectBatches(getState()).map(({id}) => Number(id))).toEqual([
    12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
  ]);
  await run(loadOlderBatches());
  expect(selectBatches(getState())).toHaveLength(12);
  expect(selectHasOlderBatches(getState())).toBe(false);
});
