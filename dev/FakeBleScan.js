import {createBleError} from './fakeBleError';

const ADVERTISING_INTERVAL_MS = 250;
const MAX_STARTS = 5;
const START_WINDOW_MS = 30000;

/** FakeBleManager's scan, with Android's limit of five starts in 30 s. */
export class FakeBleScan {
  startTimes = [];

  #getAdvertisingDevices;
  #listener = null;
  #intervalId = null;

  constructor(getAdvertisingDevices) {
    this.#getAdvertisingDevices = getAdvertisingDevices;
  }

  get isRunning() {
    return this.#intervalId !== null;
  }

  /** As in ble-plx, a failed start is reported to `listener`. */
  start(listener, startError) {
    this.stop();
    const now = performance.now();
    const isThrottled = now - this.startTimes.at(-MAX_STARTS) < START_WINDOW_MS;
    if (startError !== null || isThrottled) {
      listener(startError ?? createBleError('ScanStartFailed'), null);
      return;
    }
    this.startTimes.push(now);
    this.#listener = listener;
    this.#intervalId = setInterval(
      () => this.reportDevices(),
      ADVERTISING_INTERVAL_MS,
    );
    this.reportDevices();
  }

  reportDevices() {
    for (const device of this.#getAdvertisingDevices()) {
      this.#listener?.(null, device);
    }
  }

  stop() {
    clearInterval(this.#intervalId);
    this.#intervalId = null;
    this.#listener = null;
  }
}
