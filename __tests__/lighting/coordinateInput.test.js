import fc from 'fast-check';

import {
  formatCoordinate,
  parseCoordinate,
  parseCoordinatePair,
} from '../../src/lighting/coordinateInput';

describe('parseCoordinate', () => {
  test.each([
    ['52.52', 'lat', 52.52],
    [' 52,52 ', 'lat', 52.52],
    ['−33.87', 'lat', -33.87],
    ['33.87 s', 'lat', -33.87],
    ['N 52.52°', 'lat', 52.52],
    ['0,12° W', 'lon', -0.12],
    ['E13.405', 'lon', 13.405],
    ['52°30\'00.0"N', 'lat', 52.5],
    ['-0° 30′', 'lon', -0.5],
    ['0', 'lat', 0],
    ['0 W', 'lon', 0],
    ['90', 'lat', 90],
    ['-180', 'lon', -180],
  ])('reads %j as %s %d', (text, axis, expected) => {
    expect(parseCoordinate(text, axis)).toBe(expected);
  });

  test.each([
    ['', 'lat'],
    ['N', 'lat'],
    ['-', 'lat'],
    ['--5', 'lat'],
    ['90.01', 'lat'],
    ['180.5', 'lon'],
    ['13.4 E', 'lat'],
    ['-33.87 S', 'lat'],
    ['N 52 S', 'lat'],
    ["52°60'", 'lat'],
    ['1e1', 'lon'],
    ['52.52, 13.405', 'lat'],
  ])('refuses %j as %s', (text, axis) => {
    expect(parseCoordinate(text, axis)).toBeNull();
  });
});

describe('parseCoordinatePair', () => {
  test.each([
    '52.5, 13.25',
    '52.5,13.25',
    '52.5 13.25',
    '52,5, 13,25',
    '52,5; 13,25',
    '52,5 13,25',
    '52,5,13,25',
    '52.5° N, 13.25° E',
    'N 52.5 E 13.25',
    '13.25 E 52.5 N',
    '52°30\'00.0"N 13°15\'00.0"E',
  ])('reads %j', (text) => {
    expect(parseCoordinatePair(text)).toEqual({lat: 52.5, lon: 13.25});
  });

  test.each(['52,13', '52 13', '52,13 E', '52,5,13', '91.5, 13.25', '52.5,'])(
    'finds no pair in %j',
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  test('refuses a text over the length limit', () => {
    expect(parseCoordinatePair('1, '.repeat(100000))).toBeNull();
  });
});

test('a formatted coordinate parses to the same microdegrees', () => {
  fc.assert(
    fc.property(fc.integer({min: -180e6, max: 180e6}), (microdegrees) => {
      const degrees = microdegrees / 1e6;
      expect(parseCoordinate(formatCoordinate(degrees), 'lon')).toBe(degrees);
    }),
    {seed: 4},
  );
});
