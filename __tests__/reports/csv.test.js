import fc from 'fast-check';
import Papa from 'papaparse';

import {
  createDefaultConfig,
  createTimer,
} from '../../src/lighting/defaultConfig';
import {formatCsv} from '../../src/reports/csv';
import {formatReportCsv} from '../../src/reports/reportCsv';
import {
  AWKWARD_NAMES,
  FORMULA_NAMES,
  UNREACHED_LUMINAIRE,
  createLuminaire,
} from './luminaireFixture';

const parseCsv = (text, options) =>
  Papa.parse(text, {newline: '\r\n', ...options}).data;

describe('formatCsv', () => {
  test('starts with a byte order mark and separates rows with CRLF', () => {
    expect(
      formatCsv(
        [
          ['a', 'b'],
          ['c', 1],
        ],
        {delimiter: ','},
      ),
    ).toBe('\uFEFFa,b\r\nc,1');
  });

  test.each([
    [',', '\uFEFF-33.9249,0,1.5'],
    [';', '\uFEFF-33,9249;0;1,5'],
  ])(
    'with "%s", writes numbers with the matching decimal mark',
    (delimiter, expected) => {
      expect(formatCsv([[-33.9249, 0, 1.5]], {delimiter})).toBe(expected);
    },
  );

  describe.each([',', ';'])('with "%s"', (delimiter) => {
    const roundTrip = (text) =>
      parseCsv(formatCsv([[text, 'end']], {delimiter}), {delimiter});

    test.each(AWKWARD_NAMES)('keeps %j in one cell', (name) => {
      expect(roundTrip(name)).toEqual([[name, 'end']]);
    });

    test.each(FORMULA_NAMES)('marks %j as text', (name) => {
      expect(roundTrip(name)).toEqual([[`'${name}`, 'end']]);
    });

    test('any text stays one cell that does not start a formula', () => {
      const unit = fc.constantFrom(...'=+-@"\',;\r\n\t aü1');
      fc.assert(
        fc.property(fc.string({unit}), (text) => {
          const [[cell, ...otherCells], ...otherRows] = roundTrip(text);
          expect([otherCells, otherRows]).toEqual([['end'], []]);
          expect([text, `'${text}`]).toContain(cell);
          expect(cell).not.toMatch(/^[=+\-@]/);
        }),
        {seed: 1, numRuns: 500},
      );
    });
  });
});

describe('formatReportCsv', () => {
  const exportRow = (luminaire) =>
    parseCsv(formatReportCsv([luminaire], {delimiter: ';'}), {
      delimiter: ';',
      header: true,
    })[0];

  test('lists the identity, position and result, in local time', () => {
    expect(exportRow(createLuminaire())).toMatchObject({
      Name: 'Mill Road 14',
      Serial: 'PX-2641-00187',
      Result: 'Verified',
      Latitude: '-33,9249',
      Longitude: '-70,6693',
      'Power (W)': '42,5',
      Time: '2027-07-13 00:30',
    });
  });

  test('writes firmware 1.80 so that it is neither a number nor a date', () => {
    expect(exportRow(createLuminaire()).Firmware).toBe('v1.80');
  });

  test.each(['007', '12-3', '1.80', '1E5', '3/4'])(
    'marks the name %j as text',
    (name) => {
      expect(exportRow(createLuminaire({name})).Name).toBe(`'${name}`);
    },
  );

  test('writes a coordinate next to 0 without an exponent', () => {
    const location = {lat: 0, lon: -3e-7};
    expect(exportRow(createLuminaire({location}))).toMatchObject({
      Latitude: '0',
      Longitude: '0',
    });
  });

  test('lists each timer and every sensor value', () => {
    const defaults = createDefaultConfig();
    const config = {
      ...defaults,
      timers: [createTimer('a'), {...createTimer('b'), time: '05:00'}],
      sensor: {...defaults.sensor, enabled: true},
    };
    expect(exportRow(createLuminaire({config}))).toMatchObject({
      Timers: '22:00 · Every day · 50 % | 05:00 · Every day · 50 %',
      Sensor:
        'On · brightness 100 % · hold time 90 s · fade-in 1 s · fade-out 10 s',
    });
  });

  test('leaves unknown values empty', () => {
    const filledCells = Object.values(exportRow(UNREACHED_LUMINAIRE)).filter(
      Boolean,
    );
    expect(filledCells).toEqual([
      'Mill Road 14',
      'PX-2641-00187',
      'Skipped',
      'Controller not found. Note: No power.',
    ]);
  });
});
