import {SMP_SERVICE_UUID} from './bleConstants';

// Android refuses a sixth scan start within 30 s. One second is a margin.
const MAX_SCAN_STARTS = 5;
const SCAN_START_WINDOW_MS = 31000;
const RESTART_DELAY_MS = 2000;

const SCAN_OPTIONS = {
  // Android: ScanMode.LowLatency. The default listens a tenth of the time.
  scanMode: 2,
  // iOS: without it, each device is reported once a scan.
  allowDuplicates: true,
};

/**
 * Starts and stops the one scan within Android's limit on starts. If the limit
 * would delay the next start, the scan keeps running instead of stopping.
 *
 * Call `updateScan()` when the result of `isNeeded()` changes, and
 * `handleInterruption()` when the system has ended the scan.
 */
export const createBleScan = ({
  getBleManager,
  isNeeded,
  onDevice,
  onError,
  onStop,
}) => {
  // Monotonic times, which a change of the phone's clock does not affect.
  let startTimes = [];
  let isRunning = false;
  let isInterrupted = false;
  let lastUpdate = Promise.resolve();
  let timeoutId;

  const getStartDelayMs = () =>
    startTimes.length < MAX_SCAN_STARTS
      ? 0
      : startTimes[0] + SCAN_START_WINDOW_MS - performance.now();

  const handleInterruption = () => {
    isInterrupted = true;
    updateScan();
  };

  const handleError = (error) => {
    handleInterruption();
    onError(error);
  };

  const startScan = async () => {
    startTimes = [...startTimes, performance.now()].slice(-MAX_SCAN_STARTS);
    isRunning = true;
    isInterrupted = false;
    await getBleManager()
      .startDeviceScan([SMP_SERVICE_UUID], SCAN_OPTIONS, (error, device) =>
        error ? handleError(error) : onDevice(device),
      )
      .catch(handleError);
  };

  // Also needed after an error, because only this removes ble-plx's listener.
  const stopScan = async () => {
    // It fails only if the manager is gone, and the scan with it.
    await getBleManager()
      .stopDeviceScan()
      .catch(() => {});
    isRunning = false;
    onStop();
  };

  const startOrStopScan = async () => {
    clearTimeout(timeoutId);
    if (isRunning && isInterrupted) {
      await stopScan();
      if (isNeeded()) {
        timeoutId = setTimeout(updateScan, RESTART_DELAY_MS);
      }
      return;
    }
    if (isRunning === isNeeded()) {
      return;
    }
    const delayMs = getStartDelayMs();
    if (delayMs > 0) {
      timeoutId = setTimeout(updateScan, delayMs);
    } else {
      await (isRunning ? stopScan() : startScan());
    }
  };

  const updateScan = () => {
    lastUpdate = lastUpdate.then(startOrStopScan);
    return lastUpdate;
  };

  return {updateScan, handleInterruption, isRunning: () => isRunning};
};
