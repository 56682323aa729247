import {createSelector, createSlice} from '@reduxjs/toolkit';

import {selectControllerConfig} from './configReducer';
import {
  getDeviceLocation,
  hasCustomName,
  selectDeviceById,
} from './deviceReducer';

const batchSlice = createSlice({
  name: 'batch',
  initialState: {
    // 'loading', 'ready' or 'failed'
    loadPhase: 'loading',
    // Newest first. Only the first can be unfinished.
    batches: [],
    hasOlderBatches: false,
    // `{poleId, step}` while a pole is being commissioned. `step` is
    // 'connecting', 'locating', 'confirming' or 'writing'.
    activity: null,
    // `{type, poleId}` of the last scan or retry. `type` is 'finished' or
    // 'duplicate', or without a `poleId` 'demo' or 'full'.
    outcome: null,
  },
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
