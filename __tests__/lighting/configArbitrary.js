import fc from 'fast-check';
import {
  ALL_WEEKDAYS,
  CONFIG_VERSION,
  LIMITS,
  MAX_TIMERS,
} from '../../src/lighting/configSchema';

// `noNullPrototype` keeps the records comparable with fast-deep-equal.
const createRecord = (fields) => fc.record(fields, {noNullPrototype: true});

const createTenths = ({min, max}) =>
  fc.integer({min: min * 10, max: max * 10}).map((tenths) => tenths / 10);

const padNumber = (value) => String(value).padStart(2, '0');

const absent = fc.constant(null);
const level = fc.oneof(fc.integer(LIMITS.level), fc.constantFrom(0, 100));
const cctK = fc.integer(LIMITS.cctK);
const fadeS = createTenths(LIMITS.fadeS);
const weekdays = fc.subarray(ALL_WEEKDAYS, {minLength: 1});

// The constants provoke collisions and hit noon, midnight and daylight saving.
const time = fc.oneof(
  fc
    .tuple(fc.nat(23), fc.nat(59))
    .map((parts) => parts.map(padNumber).join(':')),
  fc.constantFrom('00:00', '02:30', '12:00', '22:00'),
);

/** Local dates in 2026, half of them on or before a daylight-saving change. */
export const dateArbitrary = fc.oneof(
  fc
    .integer({min: 1, max: 365})
    .map((day) => new Date(Date.UTC(2026, 0, day)).toISOString().slice(0, 10)),
  fc.constantFrom(
    '2026-03-28',
    '2026-03-29',
    '2026-04-04',
    '2026-10-03',
    '2026-10-24',
    '2026-10-25',
  ),
);

const createTimerArbitrary = (modeFields) =>
  createRecord({
    id: fc.uuid({version: 4}),
    time: absent,
    offsetMin: absent,
    weekdays,
    date: absent,
    level,
    cctK,
    enabled: fc.constantFrom(true, true, true, false),
    ...modeFields,
  });

const timer = fc.oneof(
  createTimerArbitrary({mode: fc.constant('weekday'), time}),
  createTimerArbitrary({
    mode: fc.constant('date'),
    time,
    date: dateArbitrary,
    weekdays: fc.constant([]),
  }),
  createTimerArbitrary({
    mode: fc.constantFrom('sunrise', 'sunset'),
    offsetMin: fc.integer(LIMITS.offsetMin),
  }),
);

/** Configs that are valid for DEMO_INFO (all inputs, 1.82) with a location. */
export const configArbitrary = createRecord({
  version: fc.constant(CONFIG_VERSION),
  output: fc.constantFrom('DALI', 'DALI', 'PWM'),
  daliAddress: fc.option(fc.integer(LIMITS.daliAddress)),
  dt8: fc.boolean(),
  start: createRecord({level, cctK}),
  timers: fc.uniqueArray(timer, {
    maxLength: MAX_TIMERS,
    selector: ({id}) => id,
  }),
  sensor: createRecord({
    enabled: fc.boolean(),
    level,
    holdS: fc.integer(LIMITS.holdS),
    fadeInS: fadeS,
    fadeOutS: fadeS,
    cctK,
  }),
  temp: createRecord({
    ntcEnabled: fc.boolean(),
    maxC: createTenths(LIMITS.maxC),
  }),
  insectDim: createRecord({
    enabled: fc.boolean(),
    limitC: createTenths(LIMITS.limitC),
    mode: fc.constantFrom('startOnly', 'permanent'),
  }),
  daylightGate: createRecord({
    sensor: fc.boolean(),
    timers: fc.boolean(),
    pst: fc.boolean(),
    idle: fc.boolean(),
  }),
  pst: createRecord({
    stages: fc.constantFrom(0, 1, 2),
    delayMin: fc.integer(LIMITS.delayMin),
    fadeS,
    level1: level,
    level2: level,
    cct1K: cctK,
    cct2K: cctK,
  }),
}).map((config) => ({
  ...config,
  insectDim: {
    ...config.insectDim,
    enabled: config.insectDim.enabled && config.output === 'DALI' && config.dt8,
  },
}));
