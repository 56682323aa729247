const REPORT_INTERVAL_MS = 250;

/**
 * Returns a listener for uploadImage's progress that calls `onReport` with
 * `{percent, remainingS, attemptNumber}`, at most every REPORT_INTERVAL_MS.
 * `remainingS` is null until there is a rate to estimate it from.
 */
export const createProgressReporter = ({totalBytes, clock, onReport}) => {
  // The first chunk's reply waits for the erase, so the rate is taken from it on.
  let rateStart = null;
  let lastReportTime = -Infinity;

  const estimateRemainingS = (sentBytes, now) => {
    if (rateStart === null || sentBytes <= rateStart.sentBytes) {
      return null;
    }
    const msPerByte =
      (now - rateStart.time) / (sentBytes - rateStart.sentBytes);
    return Math.ceil(((totalBytes - sentBytes) * msPerByte) / 1000);
  };

  return ({sentBytes, attemptNumber}) => {
    const now = clock.now();
    rateStart = sentBytes === 0 ? null : (rateStart ?? {sentBytes, time: now});
    const isFirstOrLast = sentBytes === 0 || sentBytes === totalBytes;
    if (isFirstOrLast || now - lastReportTime >= REPORT_INTERVAL_MS) {
      lastReportTime = now;
      onReport({
        percent: Math.floor((sentBytes * 100) / totalBytes),
        remainingS: estimateRemainingS(sentBytes, now),
        attemptNumber,
      });
    }
  };
};
