import isEqual from 'fast-deep-equal';

import {getDeviceId} from '../../controller/controllerCode';
import {
  getSignalLevel,
  rankSightings,
  smoothRssi,
} from '../../lighting/signalRanking';
import {DEMO_SERIAL} from '../../simulator/demoDevice';
import {getErrorCode} from '../errorText';
import {
  nearbyControllersChanged,
  nearbySearchFailed,
  nearbySearchStarted,
  selectNearbyControllers,
} from '../reducers/nearbyReducer';
import {requireBluetoothPermission} from './connectionActions';
import {checkPermission} from './permissionActions';

const UPDATE_INTERVAL_MS = 1000;
const MAX_SIGHTING_AGE_MS = 10000;

const publishSightings = (sightings) => (dispatch, getState) => {
  const previousControllers = selectNearbyControllers(getState());
  const controllers = rankSightings(
    sightings,
    previousControllers.map(({serial}) => serial),
  ).map(({id, serial, rssi}) => ({
    id,
    serial,
    signalLevel: getSignalLevel(rssi),
  }));
  if (!isEqual(controllers, previousControllers)) {
    dispatch(nearbyControllersChanged(controllers));
  }
};

// Advertisements arrive many times a second, so they reach the store in batches.
const collectSightings =
  () =>
  (dispatch, getState, {bleConnector, clock}) => {
    const sightingsBySerial = new Map();
    const stopWatching = bleConnector.watchNearby({
      onAdvertisement: ({serial, rssi}) => {
        // Opening this serial would connect to the demo, not to the advertiser.
        if (serial === DEMO_SERIAL) {
          return;
        }
        const previous = sightingsBySerial.get(serial);
        sightingsBySerial.set(serial, {
          id: previous?.id ?? getDeviceId(serial),
          serial,
          rssi: smoothRssi(previous?.rssi, rssi),
          time: clock.now(),
        });
      },
      onError: (error) => {
        sightingsBySerial.clear();
        dispatch(nearbySearchFailed(getErrorCode(error)));
      },
    });
    const intervalId = setInterval(() => {
      sightingsBySerial.forEach(({time}, serial) => {
        if (clock.now() - time > MAX_SIGHTING_AGE_MS) {
          sightingsBySerial.delete(serial);
        }
      });
      dispatch(publishSightings([...sightingsBySerial.values()]));
    }, UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      stopWatching();
    };
  };

/**
 * Keeps the list of controllers in range current, and returns the function that
 * stops. The permission prompt is shown only if `canPrompt` is set.
 */
export const searchNearby =
  ({canPrompt}) =>
  (dispatch) => {
    let isStopped = false;
    let stopCollecting = null;
    const startSearch = async () => {
      const status = await dispatch(checkPermission('bluetooth'));
      if (status === 'denied' && !canPrompt) {
        dispatch(nearbySearchFailed('bluetoothUnauthorized'));
        return;
      }
      await dispatch(requireBluetoothPermission());
      if (!isStopped) {
        stopCollecting = dispatch(collectSightings());
      }
    };
    dispatch(nearbySearchStarted());
    startSearch().catch((error) => {
      if (!isStopped) {
        dispatch(nearbySearchFailed(getErrorCode(error)));
      }
    });
    return () => {
      isStopped = true;
      stopCollecting?.();
    };
  };
