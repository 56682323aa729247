import {DAY_MS, MINUTE_MS, NOON_MINUTE, SECOND_MS} from './calendar';

const COVERED_MS = 20 * 366 * DAY_MS;
// Shorter than the shortest period between two changes (a month, in Morocco).
const SAMPLE_INTERVAL_MS = 21 * DAY_MS;

/** Bisects whole minutes for the first one that no longer has `offsetMin`. */
const findTransitionTime = (clock, {offsetMin, startTime, endTime}) => {
  let lowMinute = Math.floor(startTime / MINUTE_MS);
  let highMinute = Math.floor(endTime / MINUTE_MS);
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (clock.getUtcOffsetMin(middleMinute * MINUTE_MS) === offsetMin) {
      lowMinute = middleMinute;
    } else {
      highMinute = middleMinute;
    }
  }
  return highMinute * MINUTE_MS;
};

/**
 * Returns `{offsetMin, transitions: [[epochSeconds, offsetMin], ...]}`: the
 * clock's UTC offset at `startTime`, and its changes in the next 20 years.
 */
export const buildUtcOffsets = (clock, startTime = clock.now()) => {
  // Adding 0 turns the -0 of a negated Date#getTimezoneOffset into 0.
  const readOffsetMin = (time) => clock.getUtcOffsetMin(time) + 0;
  const transitions = [];
  let offsetMin = readOffsetMin(startTime);
  for (
    let time = startTime;
    time < startTime + COVERED_MS;
    time += SAMPLE_INTERVAL_MS
  ) {
    const endTime = time + SAMPLE_INTERVAL_MS;
    const nextOffsetMin = readOffsetMin(endTime);
    if (nextOffsetMin !== offsetMin) {
      const interval = {offsetMin, startTime: time, endTime};
      transitions.push([
        findTransitionTime(clock, interval) / SECOND_MS,
        nextOffsetMin,
      ]);
      offsetMin = nextOffsetMin;
    }
  }
  return {offsetMin: readOffsetMin(startTime), transitions};
};

export const getOffsetMin = (utcOffsets, time) => {
  let offsetMin = utcOffsets.offsetMin;
  for (const [epochSeconds, nextOffsetMin] of utcOffsets.transitions) {
    if (time < epochSeconds * SECOND_MS) {
      break;
    }
    offsetMin = nextOffsetMin;
  }
  return offsetMin;
};

export const getLocalDay = (utcOffsets, time) =>
  Math.floor((time + getOffsetMin(utcOffsets, time) * MINUTE_MS) / DAY_MS);

/**
 * Converts a local day and minute to epoch ms. A time that daylight saving skips
 * gives the moment of the change; a repeated time gives its first occurrence.
 */
export const resolveLocalTime = (utcOffsets, day, minuteOfDay) => {
  const wallClockMs = day * DAY_MS + minuteOfDay * MINUTE_MS;
  let time = wallClockMs - utcOffsets.offsetMin * MINUTE_MS;
  // An indexed loop: the yearly estimate calls this thousands of times.
  for (let index = 0; index < utcOffsets.transitions.length; index++) {
    const transition = utcOffsets.transitions[index];
    const transitionTime = transition[0] * SECOND_MS;
    if (time < transitionTime) {
      break;
    }
    time = Math.max(transitionTime, wallClockMs - transition[1] * MINUTE_MS);
  }
  return time;
};

export const getLocalNoon = (utcOffsets, day) =>
  resolveLocalTime(utcOffsets, day, NOON_MINUTE);

/** Returns the day of the latest local noon at or before `time`. */
export const getNightDay = (utcOffsets, time) => {
  const day = getLocalDay(utcOffsets, time);
  return getLocalNoon(utcOffsets, day) <= time ? day : day - 1;
};
