// A `day` is a calendar date as the number of days since 1970-01-01.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const NOON_MINUTE = 12 * 60;
export const DAYS_PER_YEAR = 365;

/** Converts 'YYYY-MM-DD' to a day. */
export const parseDay = (date) => Date.parse(`${date}T00:00:00Z`) / DAY_MS;

/** Converts 'HH:mm' to minutes since midnight. */
export const parseMinuteOfDay = (time) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Returns the ISO weekday: Monday 1 to Sunday 7. */
export const getWeekday = (day) => new Date(day * DAY_MS).getUTCDay() || 7;
