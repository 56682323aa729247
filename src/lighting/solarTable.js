import {DAY_MS, MINUTE_MS} from './calendar';
import {computeSolarDay} from './solar';

export const POLAR_DAY = 32767;
export const POLAR_NIGHT = -32768;

const ROW_COUNT = 366;
const ROW_BYTES = 4;
export const SOLAR_TABLE_BYTES = ROW_COUNT * ROW_BYTES;

const MONTH_START_ROWS = [
  0, 31, 60, 91, 121, 152, 182, 213, 244, 274, 305, 335,
];
const LEAP_DAY_ROW = 59;
// Midway between leap years, so no year's seasons differ by more than half a day.
const REFERENCE_START_DAY = Date.UTC(2030, 0, 1) / DAY_MS;
// 0.01° is about 1 km and a few seconds of sun time: a street shares one table.
const GRID_CELLS_PER_DEGREE = 100;

let cachedTable = {key: null, bytes: null};

const roundToGrid = (degrees) =>
  Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;

const computeSolarTable = ({lat, lon, utcOffsetMin}) => {
  const view = new DataView(new ArrayBuffer(SOLAR_TABLE_BYTES));
  for (let row = 0; row < ROW_COUNT; row++) {
    // The reference year has no 29 February; that row takes 1 March.
    const day = REFERENCE_START_DAY + (row > LEAP_DAY_ROW ? row - 1 : row);
    const solarDay = computeSolarDay({lat, lon, day, utcOffsetMin});
    const marker = solarDay.isPolarNight ? POLAR_NIGHT : POLAR_DAY;
    const encodeEvent = (event) =>
      event === null ? marker : Math.round((event - day * DAY_MS) / MINUTE_MS);
    view.setInt16(row * ROW_BYTES, encodeEvent(solarDay.sunrise));
    view.setInt16(row * ROW_BYTES + 2, encodeEvent(solarDay.sunset));
  }
  return new Uint8Array(view.buffer);
};

/**
 * Returns sunrise and sunset for each month and day of a leap year, as big-endian
 * int16 minutes from 00:00 UTC of the local date, or POLAR_DAY or POLAR_NIGHT.
 * `utcOffsetMin` only selects the local date, for zones across the date line.
 */
export const buildSolarTable = ({lat, lon, utcOffsetMin}) => {
  const cell = {lat: roundToGrid(lat), lon: roundToGrid(lon), utcOffsetMin};
  const key = JSON.stringify(cell);
  if (cachedTable.key !== key) {
    cachedTable = {key, bytes: computeSolarTable(cell)};
  }
  return cachedTable.bytes.slice();
};

/** Returns the table's `{sunrise, sunset}` values for the month and day of `day`. */
export const readSolarTableRow = (solarTable, day) => {
  const date = new Date(day * DAY_MS);
  const row = MONTH_START_ROWS[date.getUTCMonth()] + date.getUTCDate() - 1;
  const view = new DataView(
    solarTable.buffer,
    solarTable.byteOffset + row * ROW_BYTES,
  );
  return {sunrise: view.getInt16(0), sunset: view.getInt16(2)};
};
