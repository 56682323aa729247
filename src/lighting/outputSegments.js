import {resolveAutomaticOutput} from './automaticOutput';
import {fitColoursToLamp} from './colourFields';
import {listDaylightPeriods} from './daylight';
import {
  getActiveTimer,
  getPowerOnWindow,
  getWriteWindow,
  listTimerEvents,
} from './schedule';

const UNPOWERED_OUTPUT = {state: 'unpowered', level: 0, cctK: null};

/** Extends the last segment if it has the same output. */
const appendSegment = (segments, startTime, endTime, {state, level, cctK}) => {
  const last = segments[segments.length - 1];
  if (last?.state === state && last.level === level && last.cctK === cctK) {
    last.endTime = endTime;
  } else {
    segments.push({startTime, endTime, level, cctK, state});
  }
};

/**
 * Returns `[{startTime, endTime, level, cctK, state}]` covering `bounds`, for a
 * config written at its start, with no motion and no power reduction. With
 * `supply: 'switchedAtDusk'`, daylight has the state 'unpowered'.
 */
export const listOutputSegments = ({config, info, site, bounds, supply}) => {
  const lampConfig = fitColoursToLamp(config, info);
  let timerWindow = getWriteWindow(bounds.startTime);
  const range = {startTime: timerWindow.lookbackTime, endTime: bounds.endTime};
  const events = listTimerEvents({timers: lampConfig.timers, site, ...range});
  const daylightPeriods = listDaylightPeriods(site, range);
  const isSwitched = supply === 'switchedAtDusk';

  const segments = [];
  let eventIndex = 0;
  let daylightIndex = 0;
  let time = bounds.startTime;
  while (time < bounds.endTime) {
    while (events[eventIndex]?.time <= time) {
      eventIndex++;
    }
    while (daylightPeriods[daylightIndex]?.endTime <= time) {
      if (isSwitched) {
        const sunset = daylightPeriods[daylightIndex].endTime;
        timerWindow = getPowerOnWindow(site, sunset);
      }
      daylightIndex++;
    }
    const daylight = daylightPeriods[daylightIndex];
    const isDaylight = daylight?.startTime <= time;
    const endTime = Math.min(
      bounds.endTime,
      events[eventIndex]?.time ?? Infinity,
      (isDaylight ? daylight.endTime : daylight?.startTime) ?? Infinity,
      time < timerWindow.activeTime ? timerWindow.activeTime : Infinity,
    );
    const lastEvent = events[eventIndex - 1] ?? null;
    const timer = getActiveTimer({timerWindow, lastEvent, time});
    const output =
      isSwitched && isDaylight
        ? UNPOWERED_OUTPUT
        : resolveAutomaticOutput({config: lampConfig, timer, isDaylight});
    appendSegment(segments, time, endTime, output);
    time = endTime;
  }
  return segments;
};
