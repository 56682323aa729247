import {createSelector} from '@reduxjs/toolkit';

import {profileNameSchema} from '../../storage/profileStorage';
import {selectUserId} from './sessionReducer';
import {
  createSyncRecordReducer,
  describeRecord,
  selectRecords,
} from './syncRecordReducer';

export {MAX_PROFILE_NAME_LENGTH} from '../../storage/profileStorage';

/** Returns the user-facing reason why `name` is invalid, or null. */
export const getProfileNameError = (name) =>
  profileNameSchema.safeParse(name).error?.issues[0].message ?? null;

/** `[{id, name, config, createdAt, updatedAt, isOwn, syncState}]`, by name. */
export const selectProfiles = createSelector(
  (state) => selectRecords(state, 'profiles'),
  selectUserId,
  (recordsById, userId) =>
    Object.entries(recordsById)
      .map(([id, record]) => describeRecord(id, record, userId))
      .filter((profile) => profile !== null)
      .sort(
        (a, b) =>
          a.name.localeCompare(b.name, undefined, {numeric: true}) ||
          a.createdAt - b.createdAt,
      ),
);

export const selectProfileById = (state, profileId) =>
  selectProfiles(state).find(({id}) => id === profileId) ?? null;

export default createSyncRecordReducer('profiles');
