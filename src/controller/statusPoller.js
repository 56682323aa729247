import {readStatus} from './lightingCommands';

const POLL_INTERVAL_MS = 2000;
const FADE_POLL_INTERVAL_MS = 200;
const POLL_TIMEOUT_MS = 2000;
const MAX_FAILED_POLLS = 3;

/**
 * Polls the status while enabled, faster while the output changes. Calls
 * `onUnresponsive` after MAX_FAILED_POLLS failures in a row. Starts disabled.
 */
export const createStatusPoller = ({
  client,
  initialStatus,
  onStatus,
  onUnresponsive,
}) => {
  let lastStatus = initialStatus;
  let isEnabled = false;
  let isPolling = false;
  let isRefreshPending = false;
  let failedPollCount = 0;
  let timeoutId;

  const schedulePoll = (delayMs) => {
    clearTimeout(timeoutId);
    if (isEnabled) {
      timeoutId = setTimeout(() => pollStatus(false), delayMs);
    }
  };

  const hasOutputChanged = ({outputPct, cctK}) =>
    outputPct !== lastStatus.outputPct || cctK !== lastStatus.cctK;

  const handleFailedPoll = () => {
    failedPollCount += 1;
    if (failedPollCount >= MAX_FAILED_POLLS) {
      onUnresponsive();
    } else {
      schedulePoll(FADE_POLL_INTERVAL_MS);
    }
  };

  const pollStatus = async (isFadeExpected) => {
    if (isPolling) {
      return;
    }
    clearTimeout(timeoutId);
    isPolling = true;
    isRefreshPending = false;
    const status = await readStatus(client, POLL_TIMEOUT_MS).catch(() => null);
    isPolling = false;
    if (!isEnabled) {
      return;
    }
    if (status === null) {
      handleFailedPoll();
      return;
    }
    const isFading = isFadeExpected || hasOutputChanged(status);
    failedPollCount = 0;
    lastStatus = status;
    if (isRefreshPending) {
      refreshStatus();
    } else {
      schedulePoll(isFading ? FADE_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    }
    onStatus(status);
  };

  /** Polls now, or after the poll in flight, whose reply may be out of date. */
  const refreshStatus = () => {
    if (isEnabled) {
      isRefreshPending = true;
      pollStatus(true);
    }
  };

  const setEnabled = (nextIsEnabled) => {
    if (nextIsEnabled !== isEnabled) {
      isEnabled = nextIsEnabled;
      schedulePoll(POLL_INTERVAL_MS);
    }
  };

  return {refreshStatus, setEnabled};
};
