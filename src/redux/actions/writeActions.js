import isEqual from 'fast-deep-equal';

import {needsStartTimersCommand} from '../../lighting/capabilities';
import {validateConfig} from '../../lighting/configValidation';
import {explainError, getErrorCode} from '../errorText';
import {selectControllerConfig, selectDraft} from '../reducers/configReducer';
import {
  clockSynced,
  overrideChanged,
  selectIsConnected,
  selectIsWriting,
  selectNeedsAppUpdate,
  selectOverride,
  writeEnded,
  writeStarted,
} from '../reducers/connectionReducer';
import {getDeviceLocation, selectDeviceById} from '../reducers/deviceReducer';
import {showNotice} from '../reducers/noticeReducer';
import {cacheConfig, discardDraft} from './configActions';
import {updateDevice} from './deviceActions';
import {recordWrite} from './historyActions';
import {refreshSnapshot} from './snapshotActions';

// Returns the code of the reason why `config` must not be sent, or null.
const getPreconditionErrorCode = (state, deviceId, config) => {
  if (!selectIsConnected(state, deviceId)) {
    return 'disconnected';
  }
  if (selectNeedsAppUpdate(state, deviceId)) {
    return 'unsupportedConfigVersion';
  }
  if (selectIsWriting(state)) {
    return 'busy';
  }
  const device = selectDeviceById(state, deviceId);
  const [error] = validateConfig(config, {
    info: device,
    location: getDeviceLocation(device),
  });
  if (error === undefined) {
    return null;
  }
  return error.code === 'locationMissing' ? error.code : 'invalidSettings';
};

// Resolves to `{errorCode, startTimers}`. `errorCode` is null if all is verified.
const sendSettings =
  (device, settings) =>
  async (dispatch, getState, {connectionManager}) => {
    if (needsStartTimersCommand(settings.config, device.firmware)) {
      // Stored first: if the link or the app ends after the controller has taken
      // the config, its sun timers are inactive until the user starts them.
      await dispatch(updateDevice(device.id, {isStartTimersPending: true}));
    }
    if (!selectIsConnected(getState(), device.id)) {
      return {errorCode: 'disconnected'};
    }
    return connectionManager.writeSettings(settings).then(
      ({startTimers}) => ({errorCode: null, startTimers}),
      (error) => ({errorCode: getErrorCode(error)}),
    );
  };

const storeVerifiedWrite =
  (deviceId, {config, location, startTimers, endedOverride}) =>
  (dispatch, getState) => {
    const device = selectDeviceById(getState(), deviceId);
    dispatch(clockSynced());
    // An override requested during the write may have arrived after it.
    if (selectOverride(getState()) === endedOverride) {
      dispatch(overrideChanged(null));
    }
    const isDraftWritten = isEqual(
      selectDraft(getState(), deviceId)?.config,
      config,
    );
    return Promise.all([
      dispatch(cacheConfig(deviceId, {config, location})),
      isDraftWritten && dispatch(discardDraft(deviceId)),
      dispatch(
        updateDevice(deviceId, {
          // The location may have been edited again during the write.
          isLocationUnwritten: !isEqual(getDeviceLocation(device), location),
          isStartTimersPending: startTimers === 'failed',
        }),
      ),
    ]);
  };

/**
 * The one path by which settings reach a controller: validates `config`, writes
 * it with the device's location, verifies it and records the attempt.
 *
 * `source` is 'edit', 'location', 'profile', 'batch' or 'replacement', and
 * `details` are further fields of the history entry. Resolves to
 * `{isSaved, errorCode, startTimers, historyEntryId}`.
 */
export const writeConfig =
  ({deviceId, config, source, details}) =>
  async (dispatch, getState) => {
    const preconditionErrorCode = getPreconditionErrorCode(
      getState(),
      deviceId,
      config,
    );
    if (preconditionErrorCode !== null) {
      return {isSaved: false, errorCode: preconditionErrorCode};
    }
    const device = selectDeviceById(getState(), deviceId);
    const location = getDeviceLocation(device);
    const before = selectControllerConfig(getState(), deviceId);
    const endedOverride = selectOverride(getState());
    dispatch(writeStarted());
    const {errorCode, startTimers} = await dispatch(
      sendSettings(device, {config, location}),
    );

    const isSaved = errorCode === null;
    await dispatch(
      isSaved
        ? storeVerifiedWrite(deviceId, {
            config,
            location,
            startTimers,
            endedOverride,
          })
        : // The controller may now hold either config.
          refreshSnapshot(),
    );
    const historyEntryId = await dispatch(
      recordWrite({
        deviceId,
        source,
        before,
        after: config,
        errorCode,
        startTimers,
        details,
      }),
    );
    dispatch(writeEnded());
    return {isSaved, errorCode, startTimers, historyEntryId};
  };

const describeWriteResult = ({isSaved, errorCode, startTimers}) => {
  if (!isSaved) {
    return {
      tone: 'error',
      title: 'Not saved to device',
      description: explainError(errorCode),
    };
  }
  if (startTimers === 'failed') {
    return {
      tone: 'warning',
      title: 'Saved, but the sun timers have not started',
      description: 'Start them before you leave, or they will not switch.',
    };
  }
  return {
    tone: 'success',
    title: 'Saved to device',
    description: 'Read back and matched.',
  };
};

export const reportWriteResult =
  (result) =>
  (dispatch, getState, {haptics}) => {
    const notice = describeWriteResult(result);
    dispatch(showNotice(notice));
    if (notice.tone === 'success') {
      haptics.signalSuccess();
    } else {
      haptics.signalFailure();
    }
  };
