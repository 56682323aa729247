import {createSlice} from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import {selectNeedsAppUpdate} from './connectionReducer';
import {deviceRemoved, selectDeviceById} from './deviceReducer';

const configSlice = createSlice({
  name: 'configs',
  // A cached config is loaded when its device is opened; drafts at start-up.
  initialState: {cachedById: {}, draftsById: {}},
  reducers: {
    configCached: (state, {payload: {deviceId, cachedConfig}}) => {
      state.cachedById[deviceId] = cachedConfig;
    },
    draftsLoaded: (state, {payload: draftsById}) => {
      state.draftsById = draftsById;
    },
    draftSaved: (state, {payload: {deviceId, draft}}) => {
      state.draftsById[deviceId] = draft;
    },
    draftRemoved: (state, {payload: deviceId}) => {
      delete state.draftsById[deviceId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceRemoved, (state, {payload: deviceId}) => {
      delete state.cachedById[deviceId];
      delete state.draftsById[deviceId];
    });
  },
});

export const {configCached, draftsLoaded, draftSaved, draftRemoved} =
  configSlice.actions;

/**
 * Returns `{config, location, readAt}` as last read from the controller: null
 * if none is stored, undefined until `loadCachedConfig` has run.
 */
export const selectCachedConfig = (state, deviceId) =>
  state.configs.cachedById[deviceId];

/** The config that the controller held when it was last read, or null. */
export const selectControllerConfig = (state, deviceId) =>
  selectCachedConfig(state, deviceId)?.config ?? null;

/** As `selectControllerConfig`, but null if the controller now has a newer format. */
export const selectReadableConfig = (state, deviceId) =>
  selectNeedsAppUpdate(state, deviceId)
    ? null
    : selectControllerConfig(state, deviceId);

/** Returns `{baseConfig, config}`, or null without unwritten edits. */
export const selectDraft = (state, deviceId) =>
  state.configs.draftsById[deviceId] ?? null;

export const selectEditedConfig = (state, deviceId) =>
  selectDraft(state, deviceId)?.config ??
  selectControllerConfig(state, deviceId);

export const selectHasUnwrittenEdits = (state, deviceId) =>
  selectDraft(state, deviceId) !== null ||
  selectDeviceById(state, deviceId)?.isLocationUnwritten === true;

/** True if the controller's config changed after the edits were started. */
export const selectHasDraftConflict = (state, deviceId) => {
  const draft = selectDraft(state, deviceId);
  const controllerConfig = selectControllerConfig(state, deviceId);
  return (
    draft !== null &&
    controllerConfig !== null &&
    !isEqual(draft.baseConfig, controllerConfig) &&
    !isEqual(draft.config, controllerConfig)
  );
};

export default configSlice.reducer;
