/**
 * Calls `send(value)` for one value at a time. While a call is pending, only the
 * newest value waits. `sendLatest(value)` resolves when that value or a newer
 * one was accepted, and rejects if the newest one failed.
 */
export const createCoalescingSender = (send) => {
  let waitingValue = null;
  let waitingCallers = [];
  let activeRun = null;

  const sendWaitingValues = async () => {
    while (waitingCallers.length > 0) {
      const callers = waitingCallers;
      waitingCallers = [];
      try {
        await send(waitingValue);
        callers.forEach(({resolve}) => resolve());
      } catch (error) {
        if (waitingCallers.length > 0) {
          waitingCallers.push(...callers);
        } else {
          callers.forEach(({reject}) => reject(error));
        }
      }
    }
    activeRun = null;
  };

  const sendLatest = (value) =>
    new Promise((resolve, reject) => {
      waitingValue = value;
      waitingCallers.push({resolve, reject});
      activeRun ??= sendWaitingValues();
    });

  const waitUntilIdle = () => Promise.resolve(activeRun);

  return {sendLatest, waitUntilIdle};
};
