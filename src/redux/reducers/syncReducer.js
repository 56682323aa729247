import {createSelector, createSlice} from '@reduxjs/toolkit';

import {sessionEnded} from './sessionReducer';
import {recordsLoaded, selectRecords} from './syncRecordReducer';

const initialState = {
  isOnline: true,
  isSyncing: false,
  hasFailed: false,
  lastFullSyncAt: null,
  invalidPaths: [],
  loadedCollections: [],
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    networkChanged: (state, {payload: isOnline}) => {
      state.isOnline = isOnline;
    },
    syncStarted: (state) => {
      state.isSyncing = true;
    },
    syncFinished: (state, {payload: {hasFailed}}) => {
      state.isSyncing = false;
      state.hasFailed = hasFailed;
    },
    fullSyncFinished: (state, {payload: time}) => {
      state.lastFullSyncAt = time;
    },
    invalidDocumentsFound: (state, {payload: paths}) => {
      state.invalidPaths.push(...paths);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsLoaded, (state, {payload}) => {
        state.loadedCollections.push(payload.collectionName);
      })
      .addCase(sessionEnded, ({isOnline}) => ({
        ...initialState,
        isOnline,
      })),
});

export const {
  networkChanged,
  syncStarted,
  syncFinished,
  fullSyncFinished,
  invalidDocumentsFound,
} = syncSlice.actions;

export const selectIsOnline = (state) => state.sync.isOnline;

export const selectIsCollectionLoaded = (state, collectionName) =>
  state.sync.loadedCollections.includes(collectionName);

export const selectIsSyncing = (state) => state.sync.isSyncing;

/** True if the last pass did not complete although the phone had a network. */
export const selectHasSyncFailed = (state) => state.sync.hasFailed;

/** When both collections were last downloaded in this session, or null. */
export const selectLastFullSyncAt = (state) => state.sync.lastFullSyncAt;

/** The `collection/id` of each server document skipped in this session. */
export const selectInvalidPaths = (state) => state.sync.invalidPaths;

// Without refused deletions, which the user cannot act on.
const listUnsyncedRecords = (collectionName, recordsById) =>
  Object.entries(recordsById)
    .filter(
      ([, {syncState, isDeleted}]) =>
        syncState === 'pending' || (syncState === 'refused' && !isDeleted),
    )
    .map(([id, {document, syncState, isDeleted}]) => ({
      id,
      collectionName,
      name: document.name,
      syncState,
      isDeleted,
    }));

/** `[{id, collectionName, name, syncState, isDeleted}]`, pending or refused. */
export const selectUnsyncedRecords = createSelector(
  (state) => selectRecords(state, 'profiles'),
  (state) => selectRecords(state, 'installations'),
  (profiles, installations) => [
    ...listUnsyncedRecords('profiles', profiles),
    ...listUnsyncedRecords('installations', installations),
  ],
);

const createCountSelector = (syncState) =>
  createSelector(
    selectUnsyncedRecords,
    (records) =>
      records.filter((record) => record.syncState === syncState).length,
  );

export const selectPendingCount = createCountSelector('pending');

export const selectRefusedCount = createCountSelector('refused');

export default syncSlice.reducer;
