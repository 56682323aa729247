import {ALL_WEEKDAYS, CONFIG_VERSION} from './configSchema';
import {isSunTimer} from './capabilities';

export const DEFAULT_CCT_K = 3000;
const DEFAULT_TIME = '22:00';

/** The factory state: full output whenever the supply is on. */
export const createDefaultConfig = () => ({
  version: CONFIG_VERSION,
  output: 'DALI',
  daliAddress: null,
  dt8: false,
  start: {level: 100, cctK: DEFAULT_CCT_K},
  timers: [],
  sensor: {
    enabled: false,
    level: 100,
    holdS: 90,
    fadeInS: 1,
    fadeOutS: 10,
    cctK: DEFAULT_CCT_K,
  },
  temp: {ntcEnabled: false, maxC: 85},
  insectDim: {enabled: false, limitC: 15, mode: 'startOnly'},
  daylightGate: {sensor: false, timers: false, pst: false, idle: false},
  pst: {
    stages: 0,
    delayMin: 120,
    fadeS: 5,
    level1: 50,
    level2: 30,
    cct1K: DEFAULT_CCT_K,
    cct2K: DEFAULT_CCT_K,
  },
});

export const createTimer = (id) => ({
  id,
  mode: 'weekday',
  time: DEFAULT_TIME,
  offsetMin: null,
  weekdays: [...ALL_WEEKDAYS],
  date: null,
  level: 50,
  cctK: DEFAULT_CCT_K,
  enabled: true,
});

/**
 * Fills the fields that `mode` uses and clears the others. A new date timer gets
 * `defaultDate` ('YYYY-MM-DD'); without it, validation asks for a date.
 */
export const changeTimerMode = (timer, mode, defaultDate = null) => {
  const usesOffset = isSunTimer({mode});
  const weekdays =
    timer.weekdays.length > 0 ? timer.weekdays : [...ALL_WEEKDAYS];
  return {
    ...timer,
    mode,
    time: usesOffset ? null : (timer.time ?? DEFAULT_TIME),
    offsetMin: usesOffset ? (timer.offsetMin ?? 0) : null,
    weekdays: mode === 'date' ? [] : weekdays,
    date: mode === 'date' ? (timer.date ?? defaultDate) : null,
  };
};
