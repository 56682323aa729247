import {v4 as createUuid} from 'uuid';

import {
  createRecord,
  editRecord,
  markRecordDeleted,
} from '../../firebase/syncRecord';
import {configSchema} from '../../lighting/configSchema';
import {
  getProfileNameError,
  MAX_PROFILE_NAME_LENGTH,
  selectProfileById,
} from '../reducers/profileReducer';
import {selectSession} from '../reducers/sessionReducer';
import {recordsChanged, selectRecord} from '../reducers/syncRecordReducer';
import {requestSync} from './syncActions';
import {PROFILES} from './syncCollections';
import {storeRecords} from './syncRecordActions';

// Every thunk here resolves to `{profileId, error}`. `error` is a user-facing
// sentence or null. None waits for the network.

const COPY_SUFFIX = ' (copy)';
const MISSING_PROFILE_MESSAGE = 'This profile has been deleted';

const createFailure = (error) => ({profileId: null, error});

/** An edit that cannot be stored is undone, so repeating it creates no duplicate. */
const storeProfile = (profileId, record) => async (dispatch, getState) => {
  const previousRecord = selectRecord(getState(), PROFILES.name, profileId);
  if (await dispatch(storeRecords(PROFILES, {[profileId]: record}))) {
    dispatch(requestSync());
    return {profileId, error: null};
  }
  if (selectRecord(getState(), PROFILES.name, profileId) === record) {
    dispatch(
      recordsChanged({
        collectionName: PROFILES.name,
        recordsById: {[profileId]: previousRecord},
      }),
    );
  }
  return createFailure('Could not be stored on this phone');
};

const changeOwnProfile =
  (profileId, changeRecord) =>
  async (dispatch, getState, {clock}) => {
    const profile = selectProfileById(getState(), profileId);
    if (profile === null) {
      return createFailure(MISSING_PROFILE_MESSAGE);
    }
    if (!profile.isOwn) {
      return createFailure('Only its owner can change this profile');
    }
    const record = selectRecord(getState(), PROFILES.name, profileId);
    return dispatch(storeProfile(profileId, changeRecord(record, clock.now())));
  };

export const saveProfile =
  ({name, config}) =>
  async (dispatch, getState, {clock}) => {
    const session = selectSession(getState());
    if (session === null) {
      return createFailure('Sign in to save profiles');
    }
    const nameError = getProfileNameError(name);
    if (nameError !== null) {
      return createFailure(nameError);
    }
    const parsedConfig = configSchema.safeParse(config);
    if (!parsedConfig.success) {
      return createFailure('Correct the errors in Config first');
    }
    const now = clock.now();
    const fields = {
      name: name.trim(),
      config: parsedConfig.data,
      createdAt: now,
    };
    return dispatch(
      storeProfile(createUuid(), createRecord(fields, {session, now})),
    );
  };

export const renameProfile = (profileId, name) => async (dispatch) => {
  const nameError = getProfileNameError(name);
  if (nameError !== null) {
    return createFailure(nameError);
  }
  return dispatch(
    changeOwnProfile(profileId, (record, now) =>
      editRecord(record, {name: name.trim()}, now),
    ),
  );
};

export const deleteProfile = (profileId) =>
  changeOwnProfile(profileId, markRecordDeleted);

const createCopyName = (name) =>
  name
    .slice(0, MAX_PROFILE_NAME_LENGTH - COPY_SUFFIX.length)
    // The cut may leave half of a surrogate pair.
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd() + COPY_SUFFIX;

/** Saves the user's own copy of any profile. `profileId` in the result is the copy's. */
export const copyProfile = (profileId) => async (dispatch, getState) => {
  const profile = selectProfileById(getState(), profileId);
  if (profile === null) {
    return createFailure(MISSING_PROFILE_MESSAGE);
  }
  return dispatch(
    saveProfile({name: createCopyName(profile.name), config: profile.config}),
  );
};
