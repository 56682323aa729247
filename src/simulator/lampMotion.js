import {SECOND_MS} from '../lighting/calendar';

const FIRST_PASSER_BY_MS = 3 * SECOND_MS;
// With the demo's 5 s hold, the state changes every 5 to 6 s.
const PASSER_BY_INTERVAL_MS = 11 * SECOND_MS;

/** The motion that the presence sensor sees: triggered, or from passers-by. */
export const createMotionSource = () => {
  let lastMotionTime = -Infinity;
  let firstPasserByTime = null;

  const getLastMotionTime = (time) => {
    if (firstPasserByTime === null || time < firstPasserByTime) {
      return lastMotionTime;
    }
    const elapsedMs = (time - firstPasserByTime) % PASSER_BY_INTERVAL_MS;
    return Math.max(lastMotionTime, time - elapsedMs);
  };

  const getNextPasserByTime = (time) => {
    if (firstPasserByTime === null) {
      return Infinity;
    }
    const passedCount = Math.floor(
      (time - firstPasserByTime) / PASSER_BY_INTERVAL_MS + 1,
    );
    return firstPasserByTime + passedCount * PASSER_BY_INTERVAL_MS;
  };

  const getHoldEndTime = (time, holdS) =>
    getLastMotionTime(time) + holdS * SECOND_MS;

  return {
    isHolding: (time, holdS) => time < getHoldEndTime(time, holdS),
    /** The times after `time` at which isHolding can next change. */
    listChangeTimes: (time, holdS) => [
      getHoldEndTime(time, holdS),
      getNextPasserByTime(time),
    ],
    triggerMotion: (time) => {
      lastMotionTime = time;
    },
    setPassersByEnabled: (time, isEnabled) => {
      lastMotionTime = getLastMotionTime(time);
      firstPasserByTime = isEnabled
        ? (firstPasserByTime ?? time + FIRST_PASSER_BY_MS)
        : null;
    },
    /** Forgets earlier motion; passers-by start again from `time`. */
    reset: (time) => {
      lastMotionTime = -Infinity;
      if (firstPasserByTime !== null) {
        firstPasserByTime = time + FIRST_PASSER_BY_MS;
      }
    },
  };
};
