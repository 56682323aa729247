import isEqual from 'fast-deep-equal';

import {
  configCached,
  draftRemoved,
  draftSaved,
  selectCachedConfig,
  selectControllerConfig,
  selectDraft,
  selectHasDraftConflict,
} from '../reducers/configReducer';
import {showNotice} from '../reducers/noticeReducer';
import {persist} from './storageActions';

/** Loads the last-read config from storage, unless it is already in the store. */
export const loadCachedConfig =
  (deviceId) =>
  async (dispatch, getState, {storage}) => {
    const isLoaded = () =>
      selectCachedConfig(getState(), deviceId) !== undefined;
    if (isLoaded()) {
      return;
    }
    const cachedConfig = await storage.configs.get(deviceId).catch(() => {
      dispatch(
        showNotice({
          tone: 'error',
          title: 'Stored settings could not be read',
          description: 'Connect to the controller to read them again.',
        }),
      );
      return null;
    });
    // A connection may have cached a newer config during the read.
    if (!isLoaded()) {
      dispatch(configCached({deviceId, cachedConfig}));
    }
  };

export const discardDraft =
  (deviceId) =>
  (dispatch, getState, {storage}) => {
    dispatch(draftRemoved(deviceId));
    return dispatch(persist(storage.drafts.remove(deviceId)));
  };

const saveDraft =
  (deviceId, draft) =>
  (dispatch, getState, {storage}) => {
    dispatch(draftSaved({deviceId, draft}));
    return dispatch(persist(storage.drafts.set(deviceId, draft)));
  };

/** Stores `config` as the device's unwritten edits. */
export const editConfig = (deviceId, config) => (dispatch, getState) => {
  const controllerConfig = selectControllerConfig(getState(), deviceId);
  if (isEqual(config, controllerConfig)) {
    return dispatch(discardDraft(deviceId));
  }
  // An edit does not resolve a conflict; the user does.
  const baseConfig = selectHasDraftConflict(getState(), deviceId)
    ? selectDraft(getState(), deviceId).baseConfig
    : controllerConfig;
  return dispatch(saveDraft(deviceId, {baseConfig, config}));
};

/** Keeps the edits, and bases them on the config that the controller now holds. */
export const rebaseDraft = (deviceId) => (dispatch, getState) =>
  dispatch(
    saveDraft(deviceId, {
      baseConfig: selectControllerConfig(getState(), deviceId),
      config: selectDraft(getState(), deviceId).config,
    }),
  );

/**
 * Records what a controller holds. Edits stay even if they equal it: only a
 * verified write, with its clock and start-timers command, completes them.
 */
export const cacheConfig =
  (deviceId, {config, location}) =>
  (dispatch, getState, {storage, clock}) => {
    const cachedConfig = {config, location, readAt: clock.now()};
    dispatch(configCached({deviceId, cachedConfig}));
    return dispatch(persist(storage.configs.set(deviceId, cachedConfig)));
  };
