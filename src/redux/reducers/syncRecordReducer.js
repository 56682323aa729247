import {createAction, createReducer} from '@reduxjs/toolkit';

import {sessionEnded} from './sessionReducer';

/** Payload: `{collectionName, recordsById}`. */
export const recordsLoaded = createAction('sync/recordsLoaded');

/** Payload: `{collectionName, recordsById}`. A null record is removed. */
export const recordsChanged = createAction('sync/recordsChanged');

/** The signed-in account's sync records of one collection, by document id. */
export const createSyncRecordReducer = (collectionName) =>
  createReducer({}, (builder) =>
    builder
      .addCase(recordsLoaded, (state, {payload}) =>
        payload.collectionName === collectionName ? payload.recordsById : state,
      )
      .addCase(sessionEnded, () => ({}))
      .addCase(recordsChanged, (state, {payload}) => {
        if (payload.collectionName !== collectionName) {
          return;
        }
        for (const [id, record] of Object.entries(payload.recordsById)) {
          if (record === null) {
            delete state[id];
          } else {
            state[id] = record;
          }
        }
      }),
  );

export const selectRecords = (state, collectionName) => state[collectionName];

export const selectRecord = (state, collectionName, id) =>
  selectRecords(state, collectionName)[id] ?? null;

/** The record as screens see it, or null if there is none or it is deleted. */
export const describeRecord = (id, record, userId) =>
  record === null || record.isDeleted
    ? null
    : {
        id,
        ...record.document,
        isOwn: record.document.ownerId === userId,
        syncState: record.syncState,
      };
