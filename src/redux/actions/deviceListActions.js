import {getDeviceId} from '../../controller/controllerCode';
import {DEMO_INFO, DEMO_SERIAL} from '../../simulator/demoDevice';
import {selectConnection} from '../reducers/connectionReducer';
import {deviceRemoved, selectDeviceById} from '../reducers/deviceReducer';
import {disconnectDevice} from './connectionActions';
import {addDevice, updateDevice} from './deviceActions';
import {forgetInstallation, publishInstallation} from './installationActions';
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

/** Deletes the device with its config, edits, key, photo and location. */
export const removeDevice =
  (deviceId, {shouldDeleteSharedRecord = false} = {}) =>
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
        photoStore.remove(deviceId),
        isDemo && getDemoController().controls.reset(),
      ]);
      await storage.devices.remove(deviceId);
    };
    await dispatch(persist(deleteStoredData()));
    await dispatch(forgetInstallation({deviceId, shouldDeleteSharedRecord}));
  };
