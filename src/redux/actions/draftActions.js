import {
  selectCachedConfig,
  selectEditedConfig,
} from '../reducers/configReducer';
import {selectDeviceById} from '../reducers/deviceReducer';
import {
  writeFailed,
  writeFailureCleared,
} from '../reducers/writeFailureReducer';
import {discardDraft, editConfig} from './configActions';
import {updateDevice} from './deviceActions';
import {publishInstallation} from './installationActions';
import {writeEdits} from './writeActions';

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
    await dispatch(
      updateDevice(deviceId, {
        lat: location?.lat ?? null,
        lon: location?.lon ?? null,
        locationUpdatedAt: location === null ? null : clock.now(),
        isLocationUnwritten: false,
      }),
    );
    await dispatch(publishInstallation(deviceId));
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

/** Runs `writeEdits` and keeps the cause of a failure. Resolves to `isSaved`. */
export const submitEdits = (deviceId) => async (dispatch) => {
  dispatch(writeFailureCleared(deviceId));
  const {isSaved, errorCode} = await dispatch(writeEdits(deviceId));
  if (!isSaved) {
    dispatch(writeFailed({deviceId, errorCode}));
  }
  return isSaved;
};
