import {parseDay} from './calendar';
import {listDarkPeriods} from './daylight';
import {listOutputSegments} from './outputSegments';
import {getLocalNoon} from './utcOffsets';

/**
 * Returns the output from local noon of `date` to the next noon, for a valid
 * config. `supply` is 'alwaysOn' or 'switchedAtDusk'. Without a location there
 * are no dark periods and the supply is always on.
 */
export const computeNightPreview = ({config, info, site, date, supply}) => {
  const day = parseDay(date);
  const bounds = {
    startTime: getLocalNoon(site.utcOffsets, day),
    endTime: getLocalNoon(site.utcOffsets, day + 1),
  };
  const darkPeriods = listDarkPeriods(site, bounds);
  const findWithinBounds = (times) =>
    times.find((time) => time > bounds.startTime && time < bounds.endTime) ??
    null;
  return {
    ...bounds,
    sunset: findWithinBounds(darkPeriods.map(({startTime}) => startTime)),
    sunrise: findWithinBounds(darkPeriods.map(({endTime}) => endTime)),
    darkPeriods,
    segments: listOutputSegments({config, info, site, bounds, supply}),
  };
};
