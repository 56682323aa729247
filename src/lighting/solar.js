import {getTimes} from 'suncalc';
import {DAY_MS, MINUTE_MS, NOON_MINUTE, parseDay} from './calendar';

/**
 * Returns `{sunrise, sunset, isPolarNight}` for the solar noon on the local `day`.
 * A missing event means that the sun stays up, unless `isPolarNight` is set.
 */
export const computeSolarDay = ({lat, lon, day, utcOffsetMin}) => {
  const localNoon = day * DAY_MS + (NOON_MINUTE - utcOffsetMin) * MINUTE_MS;
  // With its utcOffset argument, getTimes would drop a sunset after midnight.
  const {sunrise, sunset, alwaysDown} = getTimes(new Date(localNoon), lat, lon);
  return {sunrise, sunset, isPolarNight: alwaysDown === true};
};

/**
 * Returns `{sunrise, sunset}`, each a Date or null, for a zenith of 90.833°. The
 * pair surrounds the solar noon of the local `date` ('YYYY-MM-DD').
 */
export const computeSunTimes = ({lat, lon, date, utcOffsetMin}) => {
  const day = parseDay(date);
  const {sunrise, sunset} = computeSolarDay({lat, lon, day, utcOffsetMin});
  return {sunrise, sunset};
};
