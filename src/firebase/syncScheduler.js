const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300000;

/**
 * Runs one sync pass at a time. Requests made during a pass share the next one,
 * and a failed pass is repeated with exponential backoff.
 */
export const createSyncScheduler = () => {
  let runPass = null;
  let lastPass = Promise.resolve();
  let queuedOptions = null;
  let retryTimer = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  const runQueuedPass = async () => {
    const options = queuedOptions;
    queuedOptions = null;
    clearTimeout(retryTimer);
    const shouldRetry = await runPass?.(options);
    if (shouldRetry && runPass !== null) {
      retryTimer = setTimeout(requestPass, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
  };

  /** Resolves after a pass that started after this call. Does nothing when stopped. */
  const requestPass = ({isManual = false} = {}) => {
    if (queuedOptions === null) {
      queuedOptions = {isManual};
      lastPass = lastPass.then(runQueuedPass, runQueuedPass);
    } else if (isManual) {
      queuedOptions = {isManual};
    }
    return lastPass;
  };

  return {
    /** `pass({isManual})` resolves to true if it failed and is to be repeated. */
    start: (pass) => {
      runPass = pass;
      requestPass();
    },
    stop: () => {
      runPass = null;
      clearTimeout(retryTimer);
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    },
    requestPass,
  };
};
