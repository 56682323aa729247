import moment from 'moment';
import {DAYS_PER_YEAR, DAY_MS, HOUR_MS, MINUTE_MS} from './calendar';
import {isDaylightAt, listDarkPeriods} from './daylight';
import {listOutputSegments} from './outputSegments';
import {clipPeriods, intersectPeriods, mergePeriods} from './periods';
import {
  getLocalDay,
  getNightDay,
  getOffsetMin,
  resolveLocalTime,
} from './utcOffsets';

// It is still light enough for this long after sunset and before sunrise.
const TWILIGHT_MS = 30 * MINUTE_MS;
// Without a location, these local hours stand for the night. 28 is 04:00 next day.
const ASSUMED_NIGHT_HOURS = [22, 28];
const MIDDAY_HOURS = [10, 15];

const formatLocalTime = ({utcOffsets}, time, format) =>
  moment.utc(time + getOffsetMin(utcOffsets, time) * MINUTE_MS).format(format);

/** Returns the same local hours for every day that `bounds` touches. */
const listDailyPeriods = ({utcOffsets}, bounds, [startHour, endHour]) => {
  const firstDay = getLocalDay(utcOffsets, bounds.startTime) - 1;
  const lastDay = getLocalDay(utcOffsets, bounds.endTime);
  return Array.from({length: lastDay - firstDay + 1}, (_, index) => ({
    startTime: resolveLocalTime(utcOffsets, firstDay + index, startHour * 60),
    endTime: resolveLocalTime(utcOffsets, firstDay + index, endHour * 60),
  }));
};

const listNights = (site, bounds) =>
  site.solarTable === null
    ? clipPeriods(listDailyPeriods(site, bounds, ASSUMED_NIGHT_HOURS), bounds)
    : listDarkPeriods(site, bounds);

const trimTwilight = ({startTime, endTime}) => ({
  startTime: startTime + TWILIGHT_MS,
  endTime: endTime - TWILIGHT_MS,
});

const countNights = ({utcOffsets}, periods) => {
  const nightDays = new Set();
  for (const {startTime, endTime} of periods) {
    const lastDay = getNightDay(utcOffsets, endTime - 1);
    for (let day = getNightDay(utcOffsets, startTime); day <= lastDay; day++) {
      nightDays.add(day);
    }
  }
  return nightDays.size;
};

// A year that starts at the current hour holds only 364 whole days.
const describeFrequency = (count, noun) =>
  count >= DAYS_PER_YEAR - 1
    ? 'all year'
    : `on ${count} ${noun}${count === 1 ? '' : 's'} in the coming year`;

const describeGap = (site, {startTime, endTime}) => {
  // Without a location, the end of the night is unknown.
  if (site.solarTable === null) {
    return formatLocalTime(site, startTime, 'ddd D MMM [at] HH:mm');
  }
  const start = formatLocalTime(site, startTime, 'ddd D MMM [from] HH:mm');
  const endFormat = endTime - startTime < DAY_MS ? 'HH:mm' : 'ddd D MMM HH:mm';
  return `${start} to ${formatLocalTime(site, endTime, endFormat)}`;
};

const findDarkStreetWarning = ({config, site, bounds, segments}) => {
  const nights = listNights(site, bounds);
  const offPeriods = mergePeriods(segments.filter(({level}) => level === 0));
  const unlitPeriods = intersectPeriods(offPeriods, nights.map(trimTwilight));
  if (unlitPeriods.length === 0) {
    return null;
  }
  // The message gives the whole gap, with its twilight.
  const firstGap = intersectPeriods(offPeriods, nights).find(
    ({endTime}) => endTime > unlitPeriods[0].startTime,
  );
  const frequency = describeFrequency(countNights(site, unlitPeriods), 'night');
  const sensorNote =
    config.sensor.enabled && config.sensor.level > 0
      ? ' Only the presence sensor lights it then.'
      : '';
  return {
    code: 'darkAtNight',
    message: `The street is dark for part of the night. This applies ${frequency}, first on ${describeGap(site, firstGap)}.${sensorNote}`,
  };
};

const findOnAllDayWarning = ({site, bounds, segments}) => {
  const onPeriods = mergePeriods(segments.filter(({level}) => level > 0));
  const middays = listDailyPeriods(site, bounds, MIDDAY_HOURS);
  const middayMs = (MIDDAY_HOURS[1] - MIDDAY_HOURS[0]) * HOUR_MS;
  const litMiddays = intersectPeriods(onPeriods, middays).filter(
    ({startTime, endTime}) =>
      endTime - startTime >= middayMs &&
      (site.solarTable === null ||
        isDaylightAt(site, startTime + middayMs / 2)),
  );
  if (litMiddays.length === 0) {
    return null;
  }
  const start = formatLocalTime(site, litMiddays[0].startTime, 'ddd D MMM');
  const frequency = describeFrequency(litMiddays.length, 'day');
  return {
    code: 'onAllDay',
    message: `The lamp is on all day, unless its supply is switched off by day. This applies ${frequency}, first on ${start}.`,
  };
};

/** Checks a year of output from `now`, with the supply always on. */
export const listOutputWarnings = ({config, info, site, now}) => {
  const bounds = {startTime: now, endTime: now + DAYS_PER_YEAR * DAY_MS};
  const supply = 'alwaysOn';
  const segments = listOutputSegments({config, info, site, bounds, supply});
  return [
    findDarkStreetWarning({config, site, bounds, segments}),
    findOnAllDayWarning({site, bounds, segments}),
  ].filter(Boolean);
};
