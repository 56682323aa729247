import {DAYS_PER_YEAR, DAY_MS, MINUTE_MS} from './calendar';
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
// Up to this latitude, interpolating between samples errs by less than 30 s.
const MAX_INTERPOLATED_LAT = 60;
const SAMPLE_STRIDE_DAYS = 5;

let cachedTable = {key: null, bytes: null};

const roundToGrid = (degrees) =>
  Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;

/** Returns the unrounded `[sunrise, sunset]` values of a reference year's day. */
const computeRow = (cell, dayIndex) => {
  const day = REFERENCE_START_DAY + dayIndex;
  const {sunrise, sunset, isPolarNight} = computeSolarDay({...cell, day});
  const marker = isPolarNight ? POLAR_NIGHT : POLAR_DAY;
  return [sunrise, sunset].map((event) =>
    event === null ? marker : (event - day * DAY_MS) / MINUTE_MS,
  );
};

const computeSolarTable = (cell) => {
  const stride =
    Math.abs(cell.lat) <= MAX_INTERPOLATED_LAT ? SAMPLE_STRIDE_DAYS : 1;
  const samples = Array.from({length: DAYS_PER_YEAR / stride + 1}, (_, index) =>
    computeRow(cell, index * stride),
  );
  const view = new DataView(new ArrayBuffer(SOLAR_TABLE_BYTES));
  for (let row = 0; row < ROW_COUNT; row++) {
    // The reference year has no 29 February; that row takes 1 March.
    const position = (row > LEAP_DAY_ROW ? row - 1 : row) / stride;
    const before = samples[Math.floor(position)];
    const after = samples[Math.ceil(position)];
    before.forEach((value, column) => {
      const minutes = value + (after[column] - value) * (position % 1);
      view.setInt16(row * ROW_BYTES + column * 2, Math.round(minutes));
    });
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
