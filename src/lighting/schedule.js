import {
  DAY_MS,
  MINUTE_MS,
  getWeekday,
  parseDay,
  parseMinuteOfDay,
} from './calendar';
import {isSunTimer} from './capabilities';
import {getSunEvents} from './daylight';
import {
  getLocalDay,
  getLocalNoon,
  getNightDay,
  resolveLocalTime,
} from './utcOffsets';

export const WRITE_LOOKBACK_MS = 7 * DAY_MS;
const POWER_ON_DELAY_MS = MINUTE_MS;

/**
 * A timer window says which timers count: from `activeTime` on, the latest timer
 * due since `lookbackTime` sets the output. This one starts with a write.
 */
export const getWriteWindow = (time) => ({
  lookbackTime: time - WRITE_LOOKBACK_MS,
  activeTime: time,
});

/** The timer window that starts when the supply comes on. */
export const getPowerOnWindow = ({utcOffsets}, time) => ({
  lookbackTime: getLocalNoon(utcOffsets, getNightDay(utcOffsets, time)),
  activeTime: time + POWER_ON_DELAY_MS,
});

/** Returns `(day, sunEvents) => epoch ms | null`, with `timer` parsed only once. */
const createTimeResolver = (timer, {utcOffsets}) => {
  if (isSunTimer(timer)) {
    const offsetMs = timer.offsetMin * MINUTE_MS;
    return (day, sunEvents) =>
      sunEvents[timer.mode] === null ? null : sunEvents[timer.mode] + offsetMs;
  }
  const minuteOfDay = parseMinuteOfDay(timer.time);
  return (day) => resolveLocalTime(utcOffsets, day, minuteOfDay);
};

/**
 * Returns when `timer` fires for the local `date`, ignoring its weekdays, own date
 * and switch. Null if that day has no such sun event or a draft lacks the value.
 */
export const getTimerTime = (timer, {site, date}) => {
  if (!isSunTimer(timer) && timer.time === null) {
    return null;
  }
  if (isSunTimer(timer) && !Number.isFinite(timer.offsetMin)) {
    return null;
  }
  const day = parseDay(date);
  return createTimeResolver(timer, site)(day, getSunEvents(site, day));
};

/** Sorts enabled timers so that of two due at one minute, the later one wins. */
export const sortTimersByPrecedence = (timers) => [
  ...timers.filter(({enabled, mode}) => enabled && mode !== 'date'),
  ...timers.filter(({enabled, mode}) => enabled && mode === 'date'),
];

/**
 * Returns `[{time, timer}]` for the timers due from `startTime` to `endTime`
 * inclusive, in order of effect. A sun timer's weekday is that of its sun event,
 * even if the offset moves it past midnight.
 */
export const listTimerEvents = ({timers, site, startTime, endTime}) => {
  const rules = sortTimersByPrecedence(timers).map((timer, precedence) => ({
    timer,
    precedence,
    ownDay: timer.mode === 'date' ? parseDay(timer.date) : null,
    resolveTime: createTimeResolver(timer, site),
  }));
  const events = [];
  const firstDay = getLocalDay(site.utcOffsets, startTime) - 1;
  const lastDay = getLocalDay(site.utcOffsets, endTime) + 1;
  for (let day = firstDay; day <= lastDay; day++) {
    const weekday = getWeekday(day);
    const sunEvents = getSunEvents(site, day);
    for (const {timer, precedence, ownDay, resolveTime} of rules) {
      const isDue =
        ownDay === null ? timer.weekdays.includes(weekday) : ownDay === day;
      const time = isDue ? resolveTime(day, sunEvents) : null;
      if (time !== null && time >= startTime && time <= endTime) {
        events.push({time, timer, precedence});
      }
    }
  }
  return events.sort((a, b) => a.time - b.time || a.precedence - b.precedence);
};

/** Returns the timer in charge at `time`, given the last event up to then. */
export const getActiveTimer = ({timerWindow, lastEvent, time}) =>
  lastEvent !== null &&
  time >= timerWindow.activeTime &&
  lastEvent.time >= timerWindow.lookbackTime
    ? lastEvent.timer
    : null;
