import {DAY_MS, MINUTE_MS, parseDay} from '../../src/lighting/calendar';
import {
  getSunEvents,
  isDaylightAt,
  listDarkPeriods,
} from '../../src/lighting/daylight';
import {createSite} from '../../src/lighting/site';
import {computeSolarDay, computeSunTimes} from '../../src/lighting/solar';
import {buildSolarTable} from '../../src/lighting/solarTable';
import {
  APIA,
  BERLIN,
  MELBOURNE,
  ORIGIN,
  REYKJAVIK,
  TROMSO,
  createSiteAt,
  createZoneClock,
} from './fixtures';
import sunTimes from './sunTimes.json';

const EVENTS = ['sunrise', 'sunset'];
const casesWithSun = sunTimes.cases.filter(({sunrise}) => sunrise !== null);
const polarCases = sunTimes.cases.filter(({sunrise}) => sunrise === null);

const readTableValue = (table, row, column) =>
  Buffer.from(table).readInt16BE(row * 4 + column * 2);

describe('computeSunTimes', () => {
  test.each(casesWithSun)(
    'is within 60 s of the reference: $name',
    (reference) => {
      const result = computeSunTimes(reference);
      for (const event of EVENTS) {
        const errorMs = Math.abs(result[event] - Date.parse(reference[event]));
        expect(errorMs).toBeLessThanOrEqual(MINUTE_MS);
      }
    },
  );

  test.each(polarCases)('has no events: $name', (reference) => {
    expect(computeSunTimes(reference)).toEqual({sunrise: null, sunset: null});
  });
});

describe('solar table', () => {
  test.each(casesWithSun)(
    'is within 3 min of the reference: $name',
    (reference) => {
      const site = {solarTable: buildSolarTable(reference)};
      const events = getSunEvents(site, parseDay(reference.date));
      for (const event of EVENTS) {
        const errorMs = Math.abs(events[event] - Date.parse(reference[event]));
        expect(errorMs).toBeLessThanOrEqual(3 * MINUTE_MS);
      }
    },
  );

  test.each([0, 52.52, 60, -60, 64])(
    'stays within 3 min for 20 years at latitude %d',
    (lat) => {
      const location = {lat, lon: 13.405, utcOffsetMin: 60};
      const site = {solarTable: buildSolarTable(location)};
      const errorsMs = [];
      for (
        let day = parseDay('2026-01-01');
        day < parseDay('2046-01-01');
        day += 11
      ) {
        const actual = getSunEvents(site, day);
        const expected = computeSolarDay({...location, day});
        errorsMs.push(
          ...EVENTS.map((event) => Math.abs(actual[event] - expected[event])),
        );
      }
      expect(Math.max(...errorsMs)).toBeLessThanOrEqual(3 * MINUTE_MS);
    },
  );

  test('has 1,464 bytes', () => {
    expect(buildSolarTable({...ORIGIN, utcOffsetMin: 0})).toHaveLength(1464);
  });

  test('stores a sunrise on the previous UTC day as negative minutes', () => {
    const table = buildSolarTable({...MELBOURNE, utcOffsetMin: 660});
    // Row 355 is 21 December, when the sun rises at 18:54 UTC on the 20th.
    expect(readTableValue(table, 355, 0)).toBe(18 * 60 + 54 - 1440);
  });

  test('marks polar night and polar day', () => {
    const table = buildSolarTable({...TROMSO, utcOffsetMin: 60});
    expect(readTableValue(table, 0, 0)).toBe(-32768);
    expect(readTableValue(table, 172, 1)).toBe(32767);
  });

  test('is not affected by changes to an earlier result', () => {
    const parameters = {...BERLIN, utcOffsetMin: 60};
    buildSolarTable(parameters).fill(0);
    expect(readTableValue(buildSolarTable(parameters), 0, 0)).not.toBe(0);
  });

  test('can be read from the middle of a received frame', () => {
    const site = createSiteAt(BERLIN);
    const solarTable = new Uint8Array([7, ...site.solarTable]).subarray(1);
    expect(getSunEvents({solarTable}, 20500)).toEqual(
      getSunEvents(site, 20500),
    );
  });
});

describe('daylight', () => {
  test.each([
    ['polar day at midnight', TROMSO, '2026-06-21T00:30+02:00', true],
    ['polar night at noon', TROMSO, '2026-12-21T12:00+01:00', false],
    ['before a sunset after midnight', REYKJAVIK, '2026-06-22T00:01Z', true],
    ['after a sunset after midnight', REYKJAVIK, '2026-06-22T00:10Z', false],
    ['noon across the date line', APIA, '2026-10-15T12:00+13:00', true],
    ['noon at latitude and longitude 0', ORIGIN, '2028-02-29T12:00Z', true],
  ])('%s', (_, location, isoTime, expected) => {
    expect(isDaylightAt(createSiteAt(location), Date.parse(isoTime))).toBe(
      expected,
    );
  });

  test('polar day has no dark gap between its days', () => {
    const bounds = {
      startTime: Date.parse('2026-05-22T00:00Z'),
      endTime: Date.parse('2026-07-20T00:00Z'),
    };
    expect(listDarkPeriods(createSiteAt(TROMSO), bounds)).toEqual([]);
  });

  test.each([90, -90])(
    'the pole at latitude %d is dark about half the year',
    (lat) => {
      const site = createSite({
        location: {lat, lon: 0},
        clock: createZoneClock('UTC'),
      });
      const startTime = Date.parse('2026-01-01T00:00Z');
      const darkMs = listDarkPeriods(site, {
        startTime,
        endTime: startTime + 365 * DAY_MS,
      })
        .map((period) => period.endTime - period.startTime)
        .reduce((sum, durationMs) => sum + durationMs);
      expect(Math.abs(darkMs / DAY_MS - 180)).toBeLessThan(10);
    },
  );
});
