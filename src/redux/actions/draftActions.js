import {
  selectCachedConfig,
  selectDraft,
  selectEditedConfig,
  selectHasDraftConflict,
} from '../reducers/configReducer';
import {getDeviceLocation, selectDeviceById} from '../reducers/deviceReducer';
import {selectWritableConfig} from '../reducers/draftSelectors';
import {
  writeFailed,
  writeFailureCleared,
} from '../reducers/writeFailureReducer';
import {discardDraft, editConfig, rebaseDraft} from './configActions';
import {updateDevice} from './deviceActions';
import {publishInstallation, retractLocation} from './installationActions';
import {reportWriteResult, writeConfig} from './writeActions';

const updateDraft = (deviceId, getChanges) => (dispatch, getState) => {
  const config = selectEditedConfig(getState(), deviceId);
  return dispatch(editConfig(deviceId, {...config, ...getChanges(config)}));
};

/** `path` names a field, such as 'dt8' or 'sensor.holdS'. */
export const setConfigValue = (deviceId, path, value) => {
  const [key, field] = path.split('.');
  return updateDraft(deviceId, (config) => ({
    [key]: field === undefined ? value : {...config[key], [field]: value},
  }));
};

/** Replaces the timer at `timerIndex`; the index after the last one appends. */
export const saveTimer = (deviceId, timerIndex, timer) =>
  updateDraft(deviceId, ({timers}) => ({
    timers: [
      ...timers.slice(0, timerIndex),
      timer,
      ...timers.slice(timerIndex + 1),
    ],
  }));

export const deleteTimer = (deviceId, timerIndex) =>
  updateDraft(deviceId, ({timers}) => ({
    timers: timers.filter((timer, index) => index !== timerIndex),
  }));

/** Replaces the phone's location of a device with the controller's, or with none. */
export const adoptControllerLocation =
  (deviceId, location) =>
  async (dispatch, getState, {clock}) => {
    const device = selectDeviceById(getState(), deviceId);
    const previousLocation = device && getDeviceLocation(device);
    await dispatch(
      updateDevice(deviceId, {
        lat: location?.lat ?? null,
        lon: location?.lon ?? null,
        locationUpdatedAt: location === null ? null : clock.now(),
        isLocationUnwritten: false,
      }),
    );
    await dispatch(
      location === null && previousLocation !== null
        ? retractLocation(deviceId, previousLocation)
        : publishInstallation(deviceId),
    );
  };

/** Drops the draft and an unwritten location. */
export const discardEdits = (deviceId) => (dispatch, getState) => {
  const {isLocationUnwritten} = selectDeviceById(getState(), deviceId);
  const {location} = selectCachedConfig(getState(), deviceId);
  return Promise.all([
    dispatch(discardDraft(deviceId)),
    isLocationUnwritten &&
      dispatch(adoptControllerLocation(deviceId, location)),
  ]);
};

const writeEditedConfig = (deviceId) => async (dispatch, getState) => {
  const editedConfig = selectEditedConfig(getState(), deviceId);
  const config = selectWritableConfig(getState(), deviceId);
  const result = await dispatch(
    writeConfig({deviceId, config, source: 'edit'}),
  );
  const draft = selectDraft(getState(), deviceId);
  if (draft !== null) {
    // Whatever this write left on the controller is no conflict with the edits.
    const isComplete = result.isSaved && draft.config === editedConfig;
    await dispatch(isComplete ? discardDraft(deviceId) : rebaseDraft(deviceId));
  }
  return result;
};

/** "Write to device": writes the edited config and reports the result. */
export const writeEdits = (deviceId) => async (dispatch, getState) => {
  dispatch(writeFailureCleared(deviceId));
  const result = selectHasDraftConflict(getState(), deviceId)
    ? {isSaved: false, errorCode: 'draftConflict'}
    : await dispatch(writeEditedConfig(deviceId));
  if (!result.isSaved) {
    dispatch(writeFailed({deviceId, errorCode: result.errorCode}));
  }
  dispatch(reportWriteResult(result));
  return result;
};
