import isEqual from 'fast-deep-equal';

import {getDeviceId} from '../../controller/controllerCode';
import {needsStartTimersCommand} from '../../lighting/capabilities';
import {DEMO_SERIAL} from '../../simulator/demoDevice';
import {
  selectConnectedDeviceId,
  snapshotReceived,
} from '../reducers/connectionReducer';
import {getDeviceLocation, selectDeviceById} from '../reducers/deviceReducer';
import {statusReceived} from '../reducers/statusReducer';
import {cacheConfig} from './configActions';
import {addDevice, updateDevice} from './deviceActions';

// The controller's location wins, unless it has none or the phone holds an edit.
const getLocationChanges = (device, controllerLocation, now) => {
  const phoneLocation = device === null ? null : getDeviceLocation(device);
  if (isEqual(phoneLocation, controllerLocation)) {
    return {isLocationUnwritten: false};
  }
  if (controllerLocation === null || device?.isLocationUnwritten) {
    return {isLocationUnwritten: true};
  }
  return {...controllerLocation, locationUpdatedAt: now};
};

/**
 * Records what was read from a controller. The state changes at once; the
 * promise resolves when it is stored.
 */
export const applySnapshot =
  (serial, {info, status, config, location, clockErrorMs}) =>
  (dispatch, getState, {clock}) => {
    const deviceId = getDeviceId(serial);
    const device = selectDeviceById(getState(), deviceId);
    const isStartCommandIrrelevant =
      config !== null && !needsStartTimersCommand(config, info.firmware);
    const changes = {
      ...info,
      ...getLocationChanges(device, location, clock.now()),
      ...(isStartCommandIrrelevant && {isStartTimersPending: false}),
      lastConnectedAt: clock.now(),
    };
    dispatch(statusReceived(status));
    dispatch(
      snapshotReceived({clockErrorMs, isConfigSupported: config !== null}),
    );
    return Promise.all([
      dispatch(
        device === null
          ? addDevice(serial, {...changes, isDemo: serial === DEMO_SERIAL})
          : updateDevice(deviceId, changes),
      ),
      config !== null && dispatch(cacheConfig(deviceId, {config, location})),
    ]);
  };

/** Reads the connected controller again. If that fails, the last read stays. */
export const refreshSnapshot =
  () =>
  async (dispatch, getState, {connectionManager}) => {
    const deviceId = selectConnectedDeviceId(getState());
    if (deviceId === null) {
      return;
    }
    const snapshot = await connectionManager.readSnapshot().catch(() => null);
    if (snapshot !== null && selectConnectedDeviceId(getState()) === deviceId) {
      const {serial} = selectDeviceById(getState(), deviceId);
      await dispatch(applySnapshot(serial, snapshot));
    }
  };
