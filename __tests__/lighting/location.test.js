import {
  assessLocation,
  computeDistanceM,
  formatDistance,
  formatLocation,
  locationSchema,
} from '../../src/lighting/location';

const METRES_PER_DEGREE = 111195;
const NOW = 1000000;

const assessFix = ({
  distanceM = 0,
  accuracyM = 10,
  ageMs = 0,
  storedLocation = {lat: 0, lon: 0},
}) =>
  assessLocation({
    storedLocation,
    fix: {
      lat: distanceM / METRES_PER_DEGREE,
      lon: 0,
      accuracyM,
      timestamp: NOW - ageMs,
    },
    now: NOW,
  });

describe('assessLocation', () => {
  test('reports a move of 6 km', () => {
    expect(assessFix({distanceM: 6000})).toEqual({
      reason: 'moved',
      distanceM: expect.closeTo(6000, 0),
    });
  });

  test('ignores a move of 4.9 km', () => {
    expect(assessFix({distanceM: 4900})).toBeNull();
  });

  test('ignores a move that the accuracy could explain', () => {
    expect(assessFix({distanceM: 6000, accuracyM: 2000})).toBeNull();
  });

  test('offers a location when none is stored', () => {
    expect(assessFix({storedLocation: null})).toEqual({reason: 'missing'});
  });

  test('ignores a fix older than a minute', () => {
    expect(assessFix({storedLocation: null, ageMs: 60001})).toBeNull();
  });

  test('offers nothing without a fix', () => {
    expect(
      assessLocation({storedLocation: null, fix: null, now: NOW}),
    ).toBeNull();
  });
});

test('the distance across the date line is the short one', () => {
  expect(
    computeDistanceM({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5}),
  ).toBeCloseTo(METRES_PER_DEGREE, 0);
});

test.each([
  [12.4, '12 m'],
  [999.6, '1.0 km'],
  [6040, '6.0 km'],
  [504300, '504 km'],
])('formats %d m as %s', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

test('formats a location with five decimals', () => {
  expect(formatLocation({lat: -37.814, lon: 0})).toBe('-37.81400, 0.00000');
});

test('a latitude above 90 is invalid', () => {
  expect(locationSchema.safeParse({lat: 90.1, lon: 0}).success).toBe(false);
});
