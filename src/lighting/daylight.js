import {DAY_MS, MINUTE_MS} from './calendar';
import {clipPeriods, invertPeriods, mergePeriods} from './periods';
import {POLAR_DAY, POLAR_NIGHT, readSolarTableRow} from './solarTable';
import {getLocalDay, resolveLocalTime} from './utcOffsets';

const NO_SUN_EVENTS = {sunrise: null, sunset: null, hasDaylight: false};

const decodeEvent = (minutes, day) =>
  minutes === POLAR_DAY || minutes === POLAR_NIGHT
    ? null
    : day * DAY_MS + minutes * MINUTE_MS;

/** Returns `{sunrise, sunset, hasDaylight}`; the events are epoch ms or null. */
export const getSunEvents = (site, day) => {
  if (site.solarTable === null) {
    return NO_SUN_EVENTS;
  }
  const {sunrise, sunset} = readSolarTableRow(site.solarTable, day);
  return {
    sunrise: decodeEvent(sunrise, day),
    sunset: decodeEvent(sunset, day),
    hasDaylight: sunrise !== POLAR_NIGHT,
  };
};

/** Returns the daylight within `bounds`; none for a site without a location. */
export const listDaylightPeriods = (site, bounds) => {
  const {utcOffsets} = site;
  const periods = [];
  // A day's sunrise or sunset can fall on the neighbouring local day.
  const firstDay = getLocalDay(utcOffsets, bounds.startTime) - 1;
  const lastDay = getLocalDay(utcOffsets, bounds.endTime) + 1;
  for (let day = firstDay; day <= lastDay; day++) {
    const {sunrise, sunset, hasDaylight} = getSunEvents(site, day);
    if (hasDaylight) {
      periods.push({
        startTime: sunrise ?? resolveLocalTime(utcOffsets, day, 0),
        endTime: sunset ?? resolveLocalTime(utcOffsets, day + 1, 0),
      });
    }
  }
  return clipPeriods(mergePeriods(periods), bounds);
};

/** Returns the darkness within `bounds`; none for a site without a location. */
export const listDarkPeriods = (site, bounds) =>
  site.solarTable === null
    ? []
    : invertPeriods(listDaylightPeriods(site, bounds), bounds);

export const isDaylightAt = (site, time) =>
  listDaylightPeriods(site, {startTime: time, endTime: time + 1}).length > 0;
