import {getDeviceId} from '../../controller/controllerCode';
import {DEMO_INFO, DEMO_SERIAL} from '../../simulator/demoDevice';
import {selectConnection} from '../reducers/connectionReducer';
import {deviceRemoved, selectDeviceById} from '../reducers/deviceReducer';
import {showNotice} from '../reducers/noticeReducer';
import {getScannedKeyName} from './batchActions';
import {disconnectDevice} from './connectionActions';
import {addDevice, updateDevice} from './deviceActions';
import {
  removeInstallationRecord,
  publishInstallation,
} from './installationActions';
import {retryPendingPhotos, selectPendingCopyTarget} from './photoActions';
import {persist} from './storageActions';

export const DEMO_DEVICE_ID = getDeviceId(DEMO_SERIAL);

export const addDemoDevice = () => async (dispatch, getState) => {
  if (selectDeviceById(getState(), DEMO_DEVICE_ID) === null) {
    await dispatch(
      addDevice(DEMO_SERIAL, {
        ...DEMO_INFO,
        isDemo: true,
        name: 'Demo controller',
      }),
    );
  }
};

export const renameDevice = (deviceId, name) => async (dispatch) => {
  await dispatch(updateDevice(deviceId, {name}));
  await dispatch(publishInstallation(deviceId));
};

const deleteDevice =
  (deviceId, shouldDeleteSharedRecord) =>
  async (dispatch, getState, {storage, photoStore, getDemoController}) => {
    const {serial, isDemo} = selectDeviceById(getState(), deviceId);
    if (selectConnection(getState()).deviceId === deviceId) {
      dispatch(disconnectDevice());
    }
    dispatch(deviceRemoved(deviceId));
    // The device record goes last, so that a failure leaves it to remove again.
    const deleteStoredData = async () => {
      await Promise.all([
        storage.configs.remove(deviceId),
        storage.drafts.remove(deviceId),
        storage.controllerKeys.remove(serial),
        storage.controllerKeys.remove(getScannedKeyName(serial)),
        storage.batches.removeFixes(deviceId),
        photoStore.remove(deviceId),
        isDemo && getDemoController().controls.reset(),
      ]);
      await storage.devices.remove(deviceId);
    };
    await dispatch(persist(deleteStoredData()));
    await dispatch(
      removeInstallationRecord({deviceId, shouldDeleteSharedRecord}),
    );
  };

/**
 * Deletes the device with its config, edits, keys, photo and location, also
 * from batches. Refuses with a notice while a copy of its photo keeps failing.
 */
export const removeDevice =
  (deviceId, {shouldDeleteSharedRecord = false} = {}) =>
  async (dispatch, getState) => {
    if (selectPendingCopyTarget(getState(), deviceId) !== null) {
      await dispatch(retryPendingPhotos());
    }
    const copyTarget = selectPendingCopyTarget(getState(), deviceId);
    if (copyTarget !== null) {
      dispatch(
        showNotice({
          tone: 'error',
          title: 'Not removed',
          description: `Its photo has not been copied to “${copyTarget.name}” yet. Free some storage space and try again.`,
        }),
      );
    } else if (selectDeviceById(getState(), deviceId) !== null) {
      await dispatch(deleteDevice(deviceId, shouldDeleteSharedRecord));
    }
  };
