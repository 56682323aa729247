import {
  getNumberingErrors,
  getPoleNumberError,
} from '../../lighting/poleNumbering';
import {describePoleError} from '../poleErrorText';
import {
  batchLoadFailed,
  batchStarted,
  batchesLoaded,
  runningBatchChanged,
  runningBatchDiscarded,
  selectBatchLoadPhase,
  selectBatches,
  selectPoleActivity,
  selectPoleById,
  selectRunningBatch,
} from '../reducers/batchReducer';
import {selectProfileById} from '../reducers/profileReducer';
import {selectUserId} from '../reducers/sessionReducer';
import {persist} from './storageActions';

const BATCH_PAGE_SIZE = 10;

/**
 * A scanned key is unproven until its controller accepts it, so it is kept
 * under its own name and never replaces a device's working key.
 */
export const getScannedKeyName = (serial) => `scanned.${serial}`;

export const discardScannedKey =
  (serial) =>
  (dispatch, getState, {storage}) =>
    dispatch(persist(storage.controllerKeys.remove(getScannedKeyName(serial))));

const getStoredBatches = (storage, state) =>
  storage.batches.getAccountCollection(selectUserId(state));

const storeBatch =
  (batch) =>
  (dispatch, getState, {storage}) =>
    dispatch(
      persist(getStoredBatches(storage, getState()).set(batch.id, batch)),
    );

export const updateRunningBatch = (changes) => (dispatch, getState) => {
  const batch = {...selectRunningBatch(getState()), ...changes};
  dispatch(runningBatchChanged(batch));
  return dispatch(storeBatch(batch));
};

export const updatePole = (poleId, changes) => (dispatch, getState) =>
  dispatch(
    updateRunningBatch({
      poles: selectRunningBatch(getState()).poles.map((pole) =>
        pole.id === poleId ? {...pole, ...changes} : pole,
      ),
    }),
  );

/** Marks the pole as saved if `errorCode` is null, and as failed otherwise. */
export const setPoleResult = (poleId, errorCode) =>
  updatePole(poleId, {
    result: errorCode === null ? 'saved' : 'failed',
    errorCode,
    message: errorCode && describePoleError(errorCode).title,
    // The reason for an earlier skip no longer applies to a saved pole.
    ...(errorCode === null && {note: null}),
  });

/**
 * Loads the signed-in account's newest batches once. A pole that is still
 * pending was interrupted, and has failed.
 */
export const loadBatches =
  () =>
  async (dispatch, getState, {storage}) => {
    const userId = selectUserId(getState());
    const isNeeded = () =>
      userId !== null &&
      selectUserId(getState()) === userId &&
      selectBatchLoadPhase(getState()) !== 'ready';
    if (!isNeeded()) {
      return;
    }
    const page = await getStoredBatches(storage, getState())
      .getNewest(BATCH_PAGE_SIZE)
      .catch(() => null);
    if (!isNeeded()) {
      return;
    }
    dispatch(page === null ? batchLoadFailed() : batchesLoaded(page));
    const interruptedPole = selectRunningBatch(getState())?.poles.find(
      ({result}) => result === 'pending',
    );
    if (interruptedPole !== undefined) {
      await dispatch(setPoleResult(interruptedPole.id, 'interrupted'));
    }
  };

export const loadOlderBatches =
  () =>
  async (dispatch, getState, {storage}) => {
    const batches = selectBatches(getState());
    const page = await getStoredBatches(storage, getState())
      .getNewest(batches.length + BATCH_PAGE_SIZE)
      .catch(() => null);
    // `page` is stale if a batch started or the session ended during the read.
    if (selectBatches(getState()) === batches) {
      dispatch(page === null ? batchLoadFailed() : batchesLoaded(page));
    }
  };

/**
 * Starts a batch with a copy of the profile's config. `numbering` is
 * `{streetName, firstPoleNumber, poleStep}`. Does nothing if it is invalid, if
 * the profile is not available, before `loadBatches` or if a batch is running.
 */
export const startBatch =
  ({profileId, includeWiring, numbering}) =>
  async (dispatch, getState, {clock}) => {
    const profile = selectProfileById(getState(), profileId);
    if (
      profile === null ||
      selectBatchLoadPhase(getState()) !== 'ready' ||
      selectRunningBatch(getState()) !== null ||
      Object.values(getNumberingErrors(numbering)).some(Boolean)
    ) {
      return;
    }
    const streetName = numbering.streetName.trim() || null;
    const newestId = Number(selectBatches(getState())[0]?.id ?? 0);
    const batch = {
      id: String(Math.max(clock.now(), newestId + 1)),
      profileId,
      profileName: profile.name,
      config: profile.config,
      includeWiring,
      streetName,
      nextPoleNumber: streetName && numbering.firstPoleNumber,
      poleStep: streetName && numbering.poleStep,
      startedAt: clock.now(),
      finishedAt: null,
      poles: [],
    };
    dispatch(batchStarted(batch));
    await dispatch(storeBatch(batch));
  };

/** Returns the user-facing reason for a refusal, or null. */
export const setNextPoleNumber = (poleNumber) => (dispatch, getState) => {
  const {poles} = selectRunningBatch(getState());
  const error = getPoleNumberError(poleNumber, poles);
  if (error === null) {
    dispatch(updateRunningBatch({nextPoleNumber: poleNumber}));
  }
  return error;
};

export const skipPole = (poleId, note) =>
  updatePole(poleId, {result: 'skipped', note});

/** Undoes a mistaken scan. The newest pole's number becomes the next again. */
export const removePole = (poleId) => async (dispatch, getState) => {
  const {poles, nextPoleNumber} = selectRunningBatch(getState());
  const pole = selectPoleById(getState(), poleId);
  await dispatch(
    updateRunningBatch({
      poles: poles.filter(({id}) => id !== poleId),
      nextPoleNumber: pole === poles.at(-1) ? pole.poleNumber : nextPoleNumber,
    }),
  );
  await dispatch(discardScannedKey(pole.serial));
};

/** Ends the running batch, unless a pole is in progress. An empty one is deleted. */
export const finishBatch =
  () =>
  async (dispatch, getState, {storage, clock}) => {
    const batch = selectRunningBatch(getState());
    if (batch === null || selectPoleActivity(getState()) !== null) {
      return;
    }
    if (batch.poles.length === 0) {
      dispatch(runningBatchDiscarded());
      await dispatch(
        persist(getStoredBatches(storage, getState()).remove(batch.id)),
      );
      return;
    }
    await Promise.all([
      dispatch(updateRunningBatch({finishedAt: clock.now()})),
      ...batch.poles
        .filter(({result}) => result !== 'saved')
        .map(({serial}) => dispatch(discardScannedKey(serial))),
    ]);
  };

/** Keeps the screen on. Returns the function that ends this. */
export const keepScreenAwake =
  () =>
  (dispatch, getState, {keepAwake}) => {
    keepAwake.activate('batch');
    return () => keepAwake.deactivate('batch');
  };
