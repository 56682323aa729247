import {DAY_MS, parseDay} from './calendar';
import {WRITE_LOOKBACK_MS} from './schedule';
import {buildSolarTable} from './solarTable';
import {buildUtcOffsets} from './utcOffsets';

/**
 * Returns `{solarTable, utcOffsets}`: what a controller knows of the sun and of
 * local time. `solarTable` is null if `location` is. The offsets start now, as a
 * write needs; a preview passes its `date`, which may be in the past.
 */
export const createSite = ({location, clock, date = null}) => {
  const startTime =
    date === null
      ? clock.now()
      : (parseDay(date) - 1) * DAY_MS - WRITE_LOOKBACK_MS;
  const utcOffsets = buildUtcOffsets(clock, startTime);
  const solarTable = location
    ? buildSolarTable({
        lat: location.lat,
        lon: location.lon,
        utcOffsetMin: clock.getUtcOffsetMin(clock.now()),
      })
    : null;
  return {solarTable, utcOffsets};
};
