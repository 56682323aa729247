import {getPermanentError, getStateError} from './bleErrors';
import {createBleScan} from './bleScan';
import {rejectOnAbort} from './cancellation';
import {parseSerial} from './controllerCode';

// A device that advertised this recently is connected to without another scan.
const MAX_SCAN_RESULT_AGE_MS = 30000;

/** Shares the one scan between the nearby list and the search for a serial. */
export const createBleScanner = (getBleManager) => {
  const watchers = new Set();
  const scanResultsBySerial = new Map();
  let stateSubscription = null;
  let adapterState = 'Unknown';
  let isPaused = false;

  const isRecent = ({time}) =>
    performance.now() - time <= MAX_SCAN_RESULT_AGE_MS;

  const reportError = (error) => {
    if (error !== null) {
      [...watchers].forEach(({onError}) => onError(error));
    }
  };

  const handleDevice = ({id, localName, rssi}) => {
    // `name` is cached by the system and can be another controller's.
    const serial = parseSerial(localName);
    if (serial !== null) {
      scanResultsBySerial.set(serial, {deviceId: id, time: performance.now()});
      [...watchers].forEach(({onAdvertisement}) =>
        onAdvertisement({serial, rssi}),
      );
    }
  };

  const isNeeded = () =>
    adapterState === 'PoweredOn' && watchers.size > 0 && !isPaused;

  // The state is followed for as long as a scan runs, because iOS ends a scan
  // without an error when Bluetooth is switched off.
  const releaseIfIdle = () => {
    if (watchers.size > 0 || scan.isRunning()) {
      return;
    }
    stateSubscription?.remove();
    stateSubscription = null;
    adapterState = 'Unknown';
    scanResultsBySerial.forEach((scanResult, serial) => {
      if (!isRecent(scanResult)) {
        scanResultsBySerial.delete(serial);
      }
    });
  };

  const scan = createBleScan({
    getBleManager,
    isNeeded,
    onDevice: handleDevice,
    onError: (bleError) => reportError(getPermanentError(bleError)),
    onStop: releaseIfIdle,
  });

  const handleState = (state) => {
    adapterState = state;
    if (state === 'PoweredOn') {
      scan.updateScan();
    } else {
      scan.handleInterruption();
      reportError(getStateError(state));
    }
  };

  /** Reports advertisements until stopped. Scanning resumes after an error. */
  const watchNearby = (watcher) => {
    watchers.add(watcher);
    // Subscribing again delivers the current state to the new watcher too.
    const previousSubscription = stateSubscription;
    stateSubscription = getBleManager().onStateChange(handleState, true);
    previousSubscription?.remove();
    return () => {
      watchers.delete(watcher);
      releaseIfIdle();
      scan.updateScan();
    };
  };

  const waitForAdvertisement = (serial, signal) => {
    let stopWatching;
    const advertisement = new Promise((resolve, reject) => {
      stopWatching = watchNearby({
        onAdvertisement: (seen) => seen.serial === serial && resolve(),
        onError: reject,
      });
    });
    return rejectOnAbort(advertisement, signal).finally(() => stopWatching());
  };

  /** Resolves to ble-plx's id of the device that advertises `serial`. */
  const findDeviceId = async (serial, signal) => {
    const scanResult = scanResultsBySerial.get(serial);
    if (scanResult === undefined || !isRecent(scanResult)) {
      await waitForAdvertisement(serial, signal);
    }
    return scanResultsBySerial.get(serial).deviceId;
  };

  /** Runs `task` with the scan stopped, if the limit on starts allows a stop. */
  const runWithScanPaused = async (task) => {
    isPaused = true;
    try {
      await scan.updateScan();
      return await task();
    } finally {
      isPaused = false;
      scan.updateScan();
    }
  };

  return {
    watchNearby,
    findDeviceId,
    runWithScanPaused,
    removeScanResult: (serial) => scanResultsBySerial.delete(serial),
  };
};
