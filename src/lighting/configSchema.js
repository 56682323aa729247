import * as z from 'zod/mini';

export const CONFIG_VERSION = 1;
export const MAX_TIMERS = 8;
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const LIMITS = {
  level: {min: 0, max: 100},
  cctK: {min: 2200, max: 6500},
  daliAddress: {min: 0, max: 63},
  holdS: {min: 1, max: 3600},
  fadeS: {min: 0, max: 60},
  maxC: {min: 40, max: 120},
  limitC: {min: -20, max: 50},
  delayMin: {min: 0, max: 720},
  offsetMin: {min: -180, max: 180},
};

const FRACTIONAL_LIMITS = [LIMITS.fadeS, LIMITS.maxC, LIMITS.limitC];
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const dateSchema = z.iso.date();

/** `limit` is a value of LIMITS. Only fades and temperatures take fractions. */
export const isWithinLimit = (value, limit) =>
  (FRACTIONAL_LIMITS.includes(limit)
    ? Number.isFinite(value)
    : Number.isInteger(value)) &&
  value >= limit.min &&
  value <= limit.max;

const isValidTime = (time) => TIME_PATTERN.test(time);

export const isValidDate = (date) => dateSchema.safeParse(date).success;

const isValidWeekdayList = (weekdays) =>
  weekdays.length > 0 &&
  weekdays.every((weekday) => ALL_WEEKDAYS.includes(weekday)) &&
  new Set(weekdays).size === weekdays.length;

const describeLimit = (limit) => {
  const noun = FRACTIONAL_LIMITS.includes(limit) ? 'number' : 'whole number';
  return `Enter a ${noun} from ${limit.min} to ${limit.max}`.replace('-', '−');
};

/** `restrict(schema, isValid, message)` decides whether a range rule applies. */
const defineConfigSchema = (restrict) => {
  const defineNumber = (limit, schema = z.number(describeLimit(limit))) =>
    restrict(
      schema,
      (value) => isWithinLimit(value, limit),
      describeLimit(limit),
    );
  const level = defineNumber(LIMITS.level);
  const cctK = defineNumber(LIMITS.cctK);
  const fadeS = defineNumber(LIMITS.fadeS);

  const timerFields = {
    id: z.string(),
    time: z.nullable(z.string()),
    offsetMin: z.nullable(z.number(describeLimit(LIMITS.offsetMin))),
    weekdays: z.array(z.number()),
    date: z.nullable(z.string()),
    level,
    cctK,
    enabled: z.boolean(),
  };
  const time = restrict(timerFields.time, isValidTime, 'Choose a time');
  const date = restrict(timerFields.date, isValidDate, 'Choose a date');
  const offsetMin = defineNumber(LIMITS.offsetMin, timerFields.offsetMin);
  const weekdays = restrict(
    timerFields.weekdays,
    isValidWeekdayList,
    'Choose at least one day',
  );
  const defineTimer = (modes, requiredFields) =>
    z.object({...timerFields, mode: z.enum(modes), ...requiredFields});
  const timer = z.discriminatedUnion('mode', [
    defineTimer(['weekday'], {time, weekdays}),
    defineTimer(['date'], {time, date}),
    defineTimer(['sunrise', 'sunset'], {offsetMin, weekdays}),
  ]);

  return z.object({
    version: restrict(
      z.number(),
      (version) => version === CONFIG_VERSION,
      'Update the app to edit this configuration',
    ),
    output: z.enum(['PWM', 'DALI']),
    daliAddress: z.nullable(defineNumber(LIMITS.daliAddress)),
    dt8: z.boolean(),
    start: z.object({level, cctK}),
    timers: restrict(
      z.array(timer),
      (timers) => timers.length <= MAX_TIMERS,
      `A controller holds at most ${MAX_TIMERS} timers`,
    ),
    sensor: z.object({
      enabled: z.boolean(),
      level,
      holdS: defineNumber(LIMITS.holdS),
      fadeInS: fadeS,
      fadeOutS: fadeS,
      cctK,
    }),
    temp: z.object({ntcEnabled: z.boolean(), maxC: defineNumber(LIMITS.maxC)}),
    insectDim: z.object({
      enabled: z.boolean(),
      limitC: defineNumber(LIMITS.limitC),
      mode: z.enum(['startOnly', 'permanent']),
    }),
    daylightGate: z.object({
      sensor: z.boolean(),
      timers: z.boolean(),
      pst: z.boolean(),
      idle: z.boolean(),
    }),
    pst: z.object({
      stages: restrict(
        z.number(),
        (stages) => [0, 1, 2].includes(stages),
        'Choose off, one step or two steps',
      ),
      delayMin: defineNumber(LIMITS.delayMin),
      fadeS,
      level1: level,
      level2: level,
      cct1K: cctK,
      cct2K: cctK,
    }),
  });
};

/** Types only, so a config that holds an out-of-range value can be repaired. */
export const configShapeSchema = defineConfigSchema((schema) => schema);

/** Types and ranges. The messages of range issues are user-facing. */
export const configSchema = defineConfigSchema((schema, isValid, message) =>
  schema.check(z.refine(isValid, message)),
);
