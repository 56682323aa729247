import {createSelector, createSlice} from '@reduxjs/toolkit';

import {selectControllerConfig} from './configReducer';
import {
  deviceRemoved,
  getDeviceLocation,
  hasCustomName,
  selectDeviceById,
} from './deviceReducer';
import {sessionEnded} from './sessionReducer';

const initialState = {
  // 'loading', 'ready' or 'failed'
  loadPhase: 'loading',
  // Newest first. Only the first can be unfinished.
  batches: [],
  hasOlderBatches: false,
  // `{poleId, attemptId, step}` while a pole is being commissioned. `step` is
  // 'connecting', 'locating', 'confirming' or 'writing'.
  activity: null,
  // `{type, poleId}` of the last scan or retry. `type` is 'finished' or
  // 'duplicate', or without a `poleId` 'demo' or 'full'.
  outcome: null,
};

// The signed-in account's batches.
const batchSlice = createSlice({
  name: 'batch',
  initialState,
  reducers: {
    batchLoadFailed: (state) => {
      state.loadPhase = 'failed';
    },
    batchesLoaded: (state, {payload: {batches, hasOlderBatches}}) => {
      state.loadPhase = 'ready';
      state.batches = batches;
      state.hasOlderBatches = hasOlderBatches;
    },
    batchStarted: (state, {payload: batch}) => {
      state.batches.unshift(batch);
      state.outcome = null;
    },
    runningBatchChanged: (state, {payload: batch}) => {
      state.batches[0] = batch;
    },
    runningBatchDiscarded: (state) => {
      state.batches.shift();
    },
    poleStepChanged: (state, {payload: activity}) => {
      state.activity = activity;
    },
    outcomeReported: (state, {payload: outcome}) => {
      state.activity = null;
      state.outcome = outcome;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(deviceRemoved, (state, {payload: deviceId}) => {
        for (const {poles} of state.batches) {
          const pole = poles.find(({id}) => id === deviceId);
          if (pole !== undefined) {
            pole.fix = null;
          }
        }
      }),
});

export const {
  batchLoadFailed,
  batchesLoaded,
  batchStarted,
  runningBatchChanged,
  runningBatchDiscarded,
  poleStepChanged,
  outcomeReported,
} = batchSlice.actions;

export const selectBatchLoadPhase = (state) => state.batch.loadPhase;

export const selectBatches = (state) => state.batch.batches;

export const selectHasOlderBatches = (state) => state.batch.hasOlderBatches;

export const selectPoleActivity = (state) => state.batch.activity;

export const selectBatchOutcome = (state) => state.batch.outcome;

export const selectBatchById = (state, batchId) =>
  selectBatches(state).find(({id}) => id === batchId) ?? null;

export const selectRunningBatch = (state) => {
  const [newestBatch] = selectBatches(state);
  return newestBatch?.finishedAt === null ? newestBatch : null;
};

/** A pole of the running batch, or null. */
export const selectPoleById = (state, poleId) =>
  selectRunningBatch(state)?.poles.find(({id}) => id === poleId) ?? null;

/** False after another attempt at the pole, and once its batch or session has ended. */
export const selectIsLatestAttempt = (state, {poleId, attemptId}) =>
  selectPoleById(state, poleId)?.attemptId === attemptId;

/** True until the attempt has a result. Only a pending attempt may use the connection. */
export const selectIsAttemptPending = (state, attempt) =>
  selectIsLatestAttempt(state, attempt) &&
  selectPoleById(state, attempt.poleId).result === 'pending';

/** The `target` of `planPole`, for a pole whose controller has been read. */
export const selectPoleTarget = createSelector(
  [selectDeviceById, selectControllerConfig],
  (device, config) => ({
    info: device,
    config,
    customName: hasCustomName(device) ? device.name : null,
    location: getDeviceLocation(device),
  }),
);

export default batchSlice.reducer;
