import {HOUR_MS} from '../../src/lighting/calendar';
import {estimateYearlyEnergy} from '../../src/lighting/energy';
import {computeNightPreview} from '../../src/lighting/nightPreview';
import {DEMO_INFO, createDemoConfig} from '../../src/simulator/demoDevice';
import {
  BERLIN,
  MELBOURNE,
  ORIGIN,
  REYKJAVIK,
  TROMSO,
  buildConfig,
  buildSunTimer,
  createSiteAt,
  createSiteWithoutLocation,
  formatUtc,
} from './fixtures';

const DEFAULTS = {
  config: createDemoConfig(),
  info: DEMO_INFO,
  site: createSiteAt(BERLIN),
  date: '2026-03-10',
  supply: 'alwaysOn',
};

const computePreview = (overrides) =>
  computeNightPreview({...DEFAULTS, ...overrides});
const estimateEnergy = (overrides) =>
  estimateYearlyEnergy({
    ...DEFAULTS,
    info: {...DEMO_INFO, powerW: 100},
    ...overrides,
  });

describe('night preview', () => {
  test('shows the levels and colours of the demo from noon to noon', () => {
    const {segments} = computePreview({site: createSiteWithoutLocation()});
    expect(
      segments.map(({startTime, level, cctK}) => [
        formatUtc(startTime),
        level,
        cctK,
      ]),
    ).toEqual([
      ['2026-03-10T11:00Z', 0, 3000],
      ['2026-03-10T16:00Z', 80, 3000],
      ['2026-03-10T21:00Z', 40, 2200],
      ['2026-03-11T04:00Z', 70, 2700],
      ['2026-03-11T07:00Z', 0, 3000],
    ]);
  });

  test('has no colour without DT8', () => {
    expect(computePreview({config: buildConfig()}).segments).toEqual([
      expect.objectContaining({state: 'idle', level: 100, cctK: null}),
    ]);
  });

  test.each([
    [BERLIN, '2026-03-28', 23],
    [BERLIN, '2026-10-24', 25],
    [MELBOURNE, '2026-10-03', 23],
    [MELBOURNE, '2026-04-04', 25],
  ])('at %j, the night of %s spans %d hours', (location, date, hours) => {
    const {startTime, endTime} = computePreview({
      site: createSiteAt(location),
      date,
    });
    expect(endTime - startTime).toBe(hours * HOUR_MS);
  });

  test('a gated start level lights from sunset to sunrise', () => {
    const {segments, sunset, sunrise} = computePreview({
      config: buildConfig({daylightGate: {idle: true}}),
    });
    expect(segments.filter(({level}) => level > 0)).toEqual([
      expect.objectContaining({startTime: sunset, endTime: sunrise}),
    ]);
  });

  test('a switched supply gives the start level, then the timer that it missed', () => {
    const {segments} = computePreview({
      supply: 'switchedAtDusk',
      date: '2026-04-10',
    });
    expect(segments.map(({state, level}) => [state, level])).toEqual([
      ['unpowered', 0],
      ['idle', 100],
      ['timer', 80],
      ['timer', 40],
      ['timer', 70],
      ['unpowered', 0],
    ]);
  });

  test('without a location, there is no sun and the supply is always on', () => {
    const site = createSiteWithoutLocation();
    const preview = computePreview({site, supply: 'switchedAtDusk'});
    expect(preview).toMatchObject({
      sunset: null,
      sunrise: null,
      darkPeriods: [],
    });
    expect(preview.segments).toEqual(computePreview({site}).segments);
  });

  test('shows a sunset after midnight', () => {
    const {sunset} = computePreview({
      site: createSiteAt(REYKJAVIK),
      date: '2026-06-21',
    });
    expect(formatUtc(sunset)).toMatch(/^2026-06-22T00:0/);
  });

  test('polar day has no dark period', () => {
    expect(
      computePreview({site: createSiteAt(TROMSO), date: '2026-06-21'}),
    ).toMatchObject({sunset: null, sunrise: null, darkPeriods: []});
  });

  test('polar night is dark throughout', () => {
    const preview = computePreview({
      site: createSiteAt(TROMSO),
      date: '2026-12-21',
    });
    const {startTime, endTime} = preview;
    expect(preview).toMatchObject({
      sunset: null,
      sunrise: null,
      darkPeriods: [{startTime, endTime}],
    });
  });
});

describe('yearly energy', () => {
  test('100 W all year is 876 kWh', () => {
    expect(estimateEnergy({config: buildConfig()}).kWh).toBeCloseTo(876);
  });

  test('weights each hour by its level', () => {
    const hoursPerDay = 5 * 0.8 + 7 * 0.4 + 3 * 0.7;
    expect(estimateEnergy().kWh).toBeCloseTo(hoursPerDay * 36.5);
  });

  test('the reference at the equator is a little under 12 hours a night', () => {
    const {referenceKWh} = estimateEnergy({site: createSiteAt(ORIGIN)});
    expect(referenceKWh / 36.5).toBeCloseTo(11.88, 1);
  });

  test('60 % from sunset to sunrise saves 40 %', () => {
    const timers = [
      buildSunTimer('sunset', {level: 60}),
      buildSunTimer('sunrise', {level: 0}),
    ];
    expect(
      estimateEnergy({config: buildConfig({timers})}).savingPct,
    ).toBeCloseTo(40);
  });

  test('full output on a switched supply saves nothing', () => {
    expect(
      estimateEnergy({config: buildConfig(), supply: 'switchedAtDusk'})
        .savingPct,
    ).toBeCloseTo(0);
  });

  test('staying on by day gives a negative saving', () => {
    expect(estimateEnergy({config: buildConfig()}).savingPct).toBeLessThan(
      -100,
    );
  });

  test('there is no reference without a location', () => {
    expect(estimateEnergy({site: createSiteWithoutLocation()})).toMatchObject({
      referenceKWh: null,
      savingPct: null,
    });
  });
});
