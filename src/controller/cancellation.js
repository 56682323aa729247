import {ControllerError} from './controllerError';

/** Settles as `promise` does, or rejects with 'cancelled' once `signal` aborts. */
export const rejectOnAbort = (promise, signal) => {
  let handleAbort;
  return new Promise((resolve, reject) => {
    handleAbort = () =>
      reject(new ControllerError('cancelled', 'The signal was aborted'));
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject);
  }).finally(() => signal.removeEventListener('abort', handleAbort));
};

/** Settles as `promise` does, or rejects with 'timeout' after `timeoutMs`. */
export const rejectOnTimeout = (promise, timeoutMs, operationName) => {
  let timeoutId;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => {
      const message = `${operationName} did not finish in ${timeoutMs} ms`;
      reject(new ControllerError('timeout', message));
    }, timeoutMs);
    promise.then(resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
};

/** Resolves after `delayMs`, or rejects with 'cancelled' once `signal` aborts. */
export const waitForDelay = (delayMs, signal) => {
  let timeoutId;
  const delay = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, delayMs);
  });
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timeoutId));
};
