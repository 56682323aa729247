import {rejectOnAbort} from '../../controller/cancellation';
import {
  ControllerError,
  isLinkErrorCode,
} from '../../controller/controllerError';
import {findUnfinishedUpdate} from '../../controller/firmware/imageActivation';
import {markImageForTest} from '../../controller/firmware/imageCommands';
import {uploadImage} from '../../controller/firmware/imageUpload';
import {createProgressReporter} from '../../controller/firmware/uploadProgress';
import {getErrorCode} from '../errorText';
import {selectReadableConfig} from '../reducers/configReducer';
import {selectDeviceById} from '../reducers/deviceReducer';
import {
  batteryRead,
  isBatterySufficient,
  selectUpdate,
  selectUpdatePhase,
  updateCleared,
  updateProgressed,
  updateReplaced,
} from '../reducers/firmwareReducer';
import {showNotice} from '../reducers/noticeReducer';
import {selectIsStaff} from '../reducers/sessionReducer';
import {endLiveControl} from './commandActions';
import {
  finishPendingUpdate,
  resolvePendingUpdate,
  runUpdate,
} from './firmwareActions';
import {loadImage} from './firmwareDownloadActions';
import {loadFirmwareData} from './firmwareReleaseActions';
import {runOnDevice} from './firmwareRestartActions';
import {describeUpdate} from './firmwareText';
import {persist} from './storageActions';

const OPEN_PHASES = ['running', 'pending'];

const hasOpenUpdate = (state, deviceId) =>
  OPEN_PHASES.includes(selectUpdatePhase(state, deviceId));

/** Resolves to the phone's battery level in percent, or null if it is unknown. */
export const readBattery =
  () =>
  async (dispatch, getState, {battery}) => {
    const levelPct = await battery.getLevelPct().catch(() => null);
    dispatch(batteryRead(levelPct));
    return levelPct;
  };

const checkPreconditions = (device, release) => async (dispatch, getState) => {
  if (!selectIsStaff(getState())) {
    throw new ControllerError('signInRequired', 'There is no staff session');
  }
  if (!release.kinds.includes(device.kind)) {
    const message = `kinds "${release.kinds}" lack "${device.kind}"`;
    throw new ControllerError('wrongKind', message);
  }
  const levelPct = await dispatch(readBattery());
  if (!isBatterySufficient(levelPct)) {
    throw new ControllerError('batteryLow', `Battery level is ${levelPct}`);
  }
};

const sendImage =
  (deviceId, image, signal) =>
  async (dispatch, getState, {clock}) => {
    const onProgress = createProgressReporter({
      totalBytes: image.bytes.length,
      clock,
      onReport: (progress) =>
        dispatch(updateProgressed({deviceId, step: 'upload', progress})),
    });
    // The link is held during the upload, so an override could not end later.
    await dispatch(endLiveControl());
    await dispatch(
      runOnDevice(deviceId, (client) =>
        uploadImage(client, image, {signal, onProgress}),
      ),
    );
  };

// The record is stored first, so that no mark can outlive the phone's knowledge
// of it. Rejects only if the image is certainly not marked.
const markImage =
  (deviceId, pendingUpdate) =>
  async (dispatch, getState, {storage}) => {
    const {pendingUpdates} = storage.firmware;
    await pendingUpdates.set(deviceId, pendingUpdate).catch((cause) => {
      throw new ControllerError('storageFailed', cause.message, {cause});
    });
    try {
      await dispatch(
        runOnDevice(deviceId, (client) =>
          markImageForTest(client, pendingUpdate.imageHash),
        ),
      );
    } catch (error) {
      if (!isLinkErrorCode(error.code)) {
        await dispatch(persist(pendingUpdates.remove(deviceId)));
        throw error;
      }
    }
  };

// Resolves to the pending update. If it rejects, the device is unchanged.
const stageRelease =
  (device, release, signal) => async (dispatch, getState) => {
    await dispatch(checkPreconditions(device, release));
    const image = await rejectOnAbort(
      dispatch(loadImage(release, signal)),
      signal,
    );
    await dispatch(sendImage(device.id, image, signal));
    dispatch(updateProgressed({deviceId: device.id, step: 'restart'}));
    const pendingUpdate = {
      imageHash: image.imageHash,
      fromVersion: device.firmware,
      toVersion: release.version,
      config: selectReadableConfig(getState(), device.id),
    };
    await dispatch(markImage(device.id, pendingUpdate));
    return pendingUpdate;
  };

const describeFailure = (error) => {
  const errorCode = getErrorCode(error);
  return errorCode === 'cancelled'
    ? {phase: 'cancelled'}
    : {phase: 'failed', errorCode};
};

/**
 * Installs `release` on the connected device; `selectUpdate` follows it. `signal`
 * cancels it until the upload is complete. Aborted later, the update goes on
 * and ends with a notice. Never rejects.
 */
export const installRelease =
  ({deviceId, release, signal}) =>
  async (dispatch, getState) => {
    if (hasOpenUpdate(getState(), deviceId)) {
      return;
    }
    const device = selectDeviceById(getState(), deviceId);
    const versions = {fromVersion: device.firmware, toVersion: release.version};
    const update = await dispatch(
      runUpdate({deviceId, ...versions, step: 'download'}, () =>
        dispatch(stageRelease(device, release, signal)).then(
          (pendingUpdate) =>
            dispatch(resolvePendingUpdate(deviceId, pendingUpdate)),
          describeFailure,
        ),
      ),
    );
    if (signal.aborted && update.phase !== 'cancelled') {
      dispatch(showNotice(describeUpdate(update)));
    }
  };

/** Looks for an update that another phone left on the device. Never rejects. */
export const detectUnfinishedUpdate =
  (deviceId) => async (dispatch, getState) => {
    await dispatch(loadFirmwareData());
    if (hasOpenUpdate(getState(), deviceId)) {
      return;
    }
    const previousUpdate = selectUpdate(getState(), deviceId);
    let update;
    try {
      update = await dispatch(runOnDevice(deviceId, findUnfinishedUpdate));
    } catch {
      return; // An update that follows is refused by the controller's erase.
    }
    if (selectUpdate(getState(), deviceId) !== previousUpdate) {
      return;
    }
    if (update !== null) {
      dispatch(updateReplaced({...update, deviceId, phase: 'unfinished'}));
    } else if (previousUpdate?.phase === 'unfinished') {
      dispatch(updateCleared(deviceId));
    }
  };

/** Makes the update that detectUnfinishedUpdate found this phone's, and finishes it. */
export const adoptUnfinishedUpdate =
  (deviceId) =>
  async (dispatch, getState, {storage}) => {
    const {imageHash, fromVersion, toVersion} = selectUpdate(
      getState(),
      deviceId,
    );
    const pendingUpdate = {imageHash, fromVersion, toVersion, config: null};
    await dispatch(
      persist(storage.firmware.pendingUpdates.set(deviceId, pendingUpdate)),
    );
    await dispatch(finishPendingUpdate(deviceId));
  };
