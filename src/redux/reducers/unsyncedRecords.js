import {createSelector} from '@reduxjs/toolkit';

import {selectRecords} from './syncRecordReducer';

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

/** The records behind `selectPendingCount` and `selectRefusedCount`. */
export const selectUnsyncedRecords = createSelector(
  (state) => selectRecords(state, 'profiles'),
  (state) => selectRecords(state, 'installations'),
  (profiles, installations) => [
    ...listUnsyncedRecords('profiles', profiles),
    ...listUnsyncedRecords('installations', installations),
  ],
);
