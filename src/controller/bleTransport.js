import pLimit from 'p-limit';
import {getPermanentError, getStateError} from './bleErrors';
import {openBleLink} from './bleLink';
import {createBleScanner} from './bleScanner';
import {rejectOnAbort, waitForDelay} from './cancellation';
import {ControllerError} from './controllerError';

const RETRY_DELAY_MS = 200;

const waitUntilPoweredOn = (bleManager, signal) => {
  let subscription;
  const poweredOn = new Promise((resolve, reject) => {
    subscription = bleManager.onStateChange((state) => {
      const stateError = getStateError(state);
      if (stateError !== null) {
        reject(stateError);
      } else if (state === 'PoweredOn') {
        resolve();
      }
    }, true);
  });
  return rejectOnAbort(poweredOn, signal).finally(() => subscription.remove());
};

const throwIfPermanent = (error) => {
  if (error instanceof ControllerError && error.code !== 'timeout') {
    throw error;
  }
  const permanentError = getPermanentError(error);
  if (permanentError !== null) {
    throw permanentError;
  }
};

/**
 * Finds and connects to controllers through react-native-ble-plx's BleManager.
 * `getBleManager` is first called on first use, as iOS then asks for permission.
 */
export const createBleConnector = (getBleManager) => {
  const scanner = createBleScanner(getBleManager);
  // A cancelled attempt disconnects its device, so it has to finish before the next.
  const runInOrder = pLimit(1);

  const connectWithRetries = async ({serial, signal, onProgress}) => {
    const bleManager = getBleManager();
    for (;;) {
      onProgress('searching');
      await waitUntilPoweredOn(bleManager, signal);
      const deviceId = await scanner.findDeviceId(serial, signal);
      onProgress('linking');
      try {
        // A running scan makes Android's GATT error 133 more likely.
        return await scanner.runWithScanPaused(() =>
          openBleLink({bleManager, deviceId, signal}),
        );
      } catch (error) {
        throwIfPermanent(error);
        // The controller may have left or changed its address.
        scanner.removeScanResult(serial);
        await waitForDelay(RETRY_DELAY_MS, signal);
      }
    }
  };

  /** Keeps trying until `signal` aborts or an error needs the user's action. */
  const openTransport = (parameters) =>
    runInOrder(connectWithRetries, parameters);

  return {openTransport, watchNearby: scanner.watchNearby};
};
