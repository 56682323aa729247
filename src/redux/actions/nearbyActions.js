import isEqual from 'fast-deep-equal';

import {getDeviceId} from '../../controller/controllerCode';
import {
  getSignalLevel,
  rankScanResults,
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
const MAX_SCAN_RESULT_AGE_MS = 10000;

const publishScanResults = (scanResults) => (dispatch, getState) => {
  const previousControllers = selectNearbyControllers(getState());
  const controllers = rankScanResults(
    scanResults,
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
const collectScanResults =
  () =>
  (dispatch, getState, {bleConnector, clock}) => {
    const scanResultsBySerial = new Map();
    const stopWatching = bleConnector.watchNearby({
      onAdvertisement: ({serial, rssi}) => {
        // Opening this serial would connect to the demo, not to the advertiser.
        if (serial === DEMO_SERIAL) {
          return;
        }
        const previous = scanResultsBySerial.get(serial);
        scanResultsBySerial.set(serial, {
          id: previous?.id ?? getDeviceId(serial),
          serial,
          rssi: smoothRssi(previous?.rssi, rssi),
          time: clock.now(),
        });
      },
      onError: (error) => {
        scanResultsBySerial.clear();
        dispatch(nearbySearchFailed(getErrorCode(error)));
      },
    });
    const intervalId = setInterval(() => {
      scanResultsBySerial.forEach(({time}, serial) => {
        if (clock.now() - time > MAX_SCAN_RESULT_AGE_MS) {
          scanResultsBySerial.delete(serial);
        }
      });
      dispatch(publishScanResults([...scanResultsBySerial.values()]));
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
        stopCollecting = dispatch(collectScanResults());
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
