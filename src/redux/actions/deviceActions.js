import {getDeviceId} from '../../controller/controllerCode';
import {deviceSaved, selectDeviceById} from '../reducers/deviceReducer';
import {persist} from './storageActions';

const saveDevice =
  (device) =>
  (dispatch, getState, {storage}) => {
    dispatch(deviceSaved(device));
    return dispatch(persist(storage.devices.set(device.id, device)));
  };

/** Adds a device record. `fields` holds at least the controller's info. */
export const addDevice = (serial, fields) =>
  saveDevice({
    id: getDeviceId(serial),
    serial,
    isDemo: false,
    name: serial,
    lastConnectedAt: null,
    photoUri: null,
    // `{localUri}` until the PhotoStore has taken a new photo or its removal.
    pendingPhoto: null,
    lat: null,
    lon: null,
    locationUpdatedAt: null,
    isLocationUnwritten: false,
    isStartTimersPending: false,
    ...fields,
  });

/** Resolves to true if stored. A device that was removed stays removed. */
export const updateDevice =
  (deviceId, changes) => async (dispatch, getState) => {
    const device = selectDeviceById(getState(), deviceId);
    return device !== null && dispatch(saveDevice({...device, ...changes}));
  };
