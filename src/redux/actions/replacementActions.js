import isEqual from 'fast-deep-equal';

import {adaptProfile} from '../../lighting/profileAdaptation';
import {DEMO_SERIAL} from '../../simulator/demoDevice';
import {getWriteErrorCode} from '../poleErrorText';
import {
  selectCachedConfig,
  selectControllerConfig,
} from '../reducers/configReducer';
import {
  MAX_DEVICE_NAME_LENGTH,
  getDeviceLocation,
  hasCustomName,
  selectDeviceById,
} from '../reducers/deviceReducer';
import {showNotice} from '../reducers/noticeReducer';
import {selectIsStaff} from '../reducers/sessionReducer';
import {loadCachedConfig} from './configActions';
import {renameDevice} from './deviceListActions';
import {recordReplacement} from './historyActions';
import {setDeviceLocation} from './locationActions';
import {copyDevicePhoto} from './photoActions';
import {writeConfig} from './writeActions';

const REPLACED_SUFFIX = ' (replaced)';

const findLastVerifiedWrite = async (history, deviceId) => {
  let cursor = Infinity;
  while (cursor !== null) {
    const {entries, nextCursor} = await history.list({deviceId, cursor});
    const entry = entries.find(
      ({type, errorCode}) => type === 'write' && errorCode === null,
    );
    if (entry !== undefined) {
      const config = (await history.getConfigs([entry.afterId]))[entry.afterId];
      return config ? {type: 'verified', time: entry.time, config} : null;
    }
    cursor = nextCursor;
  }
  return null;
};

/**
 * Resolves to the configs that a replacement can receive, as `[{type: 'verified'
 * | 'read', time, config}]`, the preferred one first. The last read follows only
 * if it differs: it may stem from a failed write, or from another phone's edit.
 * Rejects if the history cannot be read.
 */
export const loadReplacementSources =
  (deviceId) =>
  async (dispatch, getState, {storage}) => {
    await dispatch(loadCachedConfig(deviceId));
    const verifiedWrite = await findLastVerifiedWrite(
      storage.history,
      deviceId,
    );
    const cached = selectCachedConfig(getState(), deviceId);
    const lastRead =
      cached && !isEqual(cached.config, verifiedWrite?.config)
        ? {type: 'read', time: cached.readAt, config: cached.config}
        : null;
    return [verifiedWrite, lastRead].filter((source) => source !== null);
  };

/** Returns the user-facing reason why `serial` cannot replace `oldDevice`, or null. */
export const getReplacementError = (oldDevice, serial) => {
  if (serial === oldDevice.serial) {
    return 'That is the old controller’s label. Use the new one’s.';
  }
  return serial === DEMO_SERIAL
    ? 'The demo cannot replace a controller.'
    : null;
};

/** The name that the old device keeps, so that no two devices share one. */
export const getReplacedName = ({name}) =>
  name.endsWith(REPLACED_SUFFIX)
    ? name
    : name
        .slice(0, MAX_DEVICE_NAME_LENGTH - REPLACED_SUFFIX.length)
        // The cut may leave half of a surrogate pair.
        .replace(/[\uD800-\uDBFF]$/, '') + REPLACED_SUFFIX;

/** Returns the `name`, `location` and config `adaptation` for `newDevice`. */
export const planReplacement = ({
  oldDevice,
  newDevice,
  sourceConfig,
  currentConfig,
}) => {
  // The suffix is present if the first replacement is being redone.
  const oldName = oldDevice.name.replace(REPLACED_SUFFIX, '');
  const location = getDeviceLocation(oldDevice) ?? getDeviceLocation(newDevice);
  return {
    name: hasCustomName({...oldDevice, name: oldName})
      ? oldName
      : newDevice.name,
    location,
    adaptation: adaptProfile({
      profileConfig: sourceConfig,
      targetConfig: currentConfig,
      info: newDevice,
      location,
      includeWiring: true,
    }),
  };
};

/**
 * Writes `sourceConfig` and the old device's location to the connected new
 * device. Only once that is verified does it move the name, copy the photo and
 * link the serials. Resolves to `{errorCode}`, which is null on success.
 */
export const replaceController =
  ({oldDeviceId, newDeviceId, sourceConfig}) =>
  async (dispatch, getState, {haptics}) => {
    if (!selectIsStaff(getState())) {
      return {errorCode: 'signedOut'};
    }
    const oldDevice = selectDeviceById(getState(), oldDeviceId);
    const {name, location, adaptation} = planReplacement({
      oldDevice,
      newDevice: selectDeviceById(getState(), newDeviceId),
      sourceConfig,
      currentConfig: selectControllerConfig(getState(), newDeviceId),
    });
    if (location !== null) {
      await dispatch(setDeviceLocation(newDeviceId, location));
    }
    const errorCode = getWriteErrorCode(
      await dispatch(
        writeConfig({
          deviceId: newDeviceId,
          config: adaptation.config,
          source: 'replacement',
          details: {replacedSerial: oldDevice.serial},
        }),
      ),
    );
    if (errorCode !== null) {
      haptics.signalFailure();
      return {errorCode};
    }
    await dispatch(renameDevice(newDeviceId, name));
    await dispatch(
      copyDevicePhoto({fromDeviceId: oldDeviceId, toDeviceId: newDeviceId}),
    );
    await dispatch(recordReplacement({oldDeviceId, newDeviceId}));
    await dispatch(renameDevice(oldDeviceId, getReplacedName(oldDevice)));
    dispatch(
      showNotice({
        tone: 'success',
        title: 'Controller replaced',
        description: 'Read back and matched.',
      }),
    );
    haptics.signalSuccess();
    return {errorCode: null};
  };
