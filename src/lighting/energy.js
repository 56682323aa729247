import {DAYS_PER_YEAR, HOUR_MS, parseDay} from './calendar';
import {listDarkPeriods} from './daylight';
import {listOutputSegments} from './outputSegments';
import {getLocalNoon} from './utcOffsets';

const sumFullOutputHours = (periods) =>
  periods.reduce(
    (hours, {startTime, endTime, level = 100}) =>
      hours + ((endTime - startTime) / HOUR_MS) * (level / 100),
    0,
  );

/**
 * Estimates 365 nights from `date`, with power proportional to output. The
 * reference is full output from sunset to sunrise, so it needs a location.
 * `savingPct` is negative if the config uses more than the reference.
 */
export const estimateYearlyEnergy = ({config, info, site, date, supply}) => {
  const day = parseDay(date);
  const bounds = {
    startTime: getLocalNoon(site.utcOffsets, day),
    endTime: getLocalNoon(site.utcOffsets, day + DAYS_PER_YEAR),
  };
  const powerKW = info.powerW / 1000;
  const hours = sumFullOutputHours(
    listOutputSegments({config, info, site, bounds, supply}),
  );
  if (site.solarTable === null) {
    return {kWh: hours * powerKW, referenceKWh: null, savingPct: null};
  }
  const referenceHours = sumFullOutputHours(listDarkPeriods(site, bounds));
  return {
    kWh: hours * powerKW,
    referenceKWh: referenceHours * powerKW,
    savingPct: (1 - hours / referenceHours) * 100,
  };
};
