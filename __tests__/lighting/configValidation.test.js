import fc from 'fast-check';
import {configSchema, configShapeSchema} from '../../src/lighting/configSchema';
import {
  repairHiddenValues,
  validateConfig,
} from '../../src/lighting/configValidation';
import {
  changeTimerMode,
  createDefaultConfig,
  createTimer,
} from '../../src/lighting/defaultConfig';
import {DEMO_INFO, createDemoConfig} from '../../src/simulator/demoDevice';
import {configArbitrary} from './configArbitrary';
import {
  ORIGIN,
  PROPERTY_OPTIONS,
  buildConfig,
  buildDateTimer,
  buildSunTimer,
} from './fixtures';

const listErrors = (config, {info = {}, location = ORIGIN} = {}) =>
  validateConfig(config, {info: {...DEMO_INFO, ...info}, location});

const listErrorPaths = (...args) => listErrors(...args).map(({path}) => path);

describe('validateConfig', () => {
  test('accepts the factory and demo configs without a location', () => {
    expect(listErrors(createDefaultConfig(), {location: null})).toEqual([]);
    expect(listErrors(createDemoConfig(), {location: null})).toEqual([]);
  });

  test('accepts any generated config', () => {
    fc.assert(
      fc.property(configArbitrary, (config) => {
        expect(listErrors(config)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts DALI address 0', () => {
    expect(listErrors(buildConfig({daliAddress: 0}))).toEqual([]);
  });

  test.each([
    ['daliAddress', {daliAddress: 64}],
    ['daliAddress', {daliAddress: ''}],
    ['version', {version: 2}],
    ['start.level', {start: {level: 101}}],
    ['start.level', {start: {level: 50.5}}],
    ['start.cctK', {dt8: true, start: {cctK: 2199}}],
    ['sensor.holdS', {sensor: {holdS: 0}}],
    ['sensor.fadeInS', {sensor: {fadeInS: 60.1}}],
    ['temp.maxC', {temp: {maxC: 39}}],
    ['insectDim.limitC', {insectDim: {limitC: -21}}],
    ['pst.delayMin', {pst: {delayMin: 721}}],
    ['pst.stages', {pst: {stages: 3}}],
    ['timers', {timers: Array(9).fill({})}],
    ['timers.0.time', {timers: [{time: '24:00'}]}],
    ['timers.0.time', {timers: [{time: null}]}],
    ['timers.0.weekdays', {timers: [{weekdays: []}]}],
    ['timers.0.date', {timers: [buildDateTimer('2027-02-29')]}],
    [
      'timers.1.offsetMin',
      {timers: [{}, buildSunTimer('sunset', {offsetMin: 181})]},
    ],
  ])('reports %s for %j', (path, overrides) => {
    expect(listErrorPaths(buildConfig(overrides))).toEqual([path]);
  });

  test('an empty field gets an error that names its range', () => {
    expect(listErrors(buildConfig({sensor: {holdS: ''}}))).toEqual([
      {
        section: 'sensor',
        path: 'sensor.holdS',
        message: 'Enter a whole number from 1 to 3600',
        code: 'invalidValue',
      },
    ]);
  });

  test("a colour must be within the lamp's own range", () => {
    const config = buildConfig({dt8: true, start: {cctK: 2200}});
    expect(listErrors(config, {info: {cctMinK: 2700}})).toMatchObject([
      {path: 'start.cctK', message: 'Enter a whole number from 2700 to 6500'},
    ]);
  });

  test.each([
    ['timers', {timers: [buildSunTimer('sunrise')]}],
    ['daylightGate', {daylightGate: {sensor: true}}],
  ])('%s can need a location', (section, overrides) => {
    expect(listErrors(buildConfig(overrides), {location: null})).toMatchObject([
      {section, code: 'locationMissing', message: 'Set device location first'},
    ]);
  });

  test.each([
    ['1.79', ['insectDim.mode']],
    ['1.80', []],
  ])(
    'permanent insect-friendly dimming on firmware %s',
    (firmware, expected) => {
      const config = buildConfig({
        dt8: true,
        insectDim: {enabled: true, mode: 'permanent'},
      });
      expect(listErrorPaths(config, {info: {firmware}})).toEqual(expected);
    },
  );

  test('a sensor needs its input', () => {
    const config = buildConfig({sensor: {enabled: true}});
    expect(listErrorPaths(config, {info: {inputs: []}})).toEqual([
      'sensor.enabled',
    ]);
  });
});

describe('repairHiddenValues', () => {
  test.each([
    ['a colour without DT8', {start: {cctK: 9000}, timers: [{cctK: ''}]}, {}],
    ['a DALI address with PWM', {output: 'PWM', daliAddress: ''}, {}],
    ['a sensor that is off', {sensor: {holdS: 'x', fadeInS: 99}}, {}],
    ['an unused step 2', {pst: {stages: 1, delayMin: 9999}}, {}],
    [
      'insect-friendly dimming without DT8',
      {insectDim: {enabled: true, mode: 'permanent'}},
      {firmware: '1.79'},
    ],
    [
      'sections without their input',
      {
        sensor: {enabled: true, level: 200},
        temp: {ntcEnabled: true, maxC: 0},
        pst: {stages: 7},
      },
      {inputs: []},
    ],
    ['an unknown weekday', {timers: [{weekdays: [0, 1, 1]}]}, {}],
  ])('repairs %s', (_, overrides, info) => {
    const config = repairHiddenValues(buildConfig(overrides), {
      ...DEMO_INFO,
      ...info,
    });
    expect(listErrors(config, {info})).toEqual([]);
  });

  test('leaves an error that the user can see', () => {
    const config = buildConfig({sensor: {enabled: true, holdS: ''}});
    expect(repairHiddenValues(config, DEMO_INFO).sensor.holdS).toBe('');
  });

  test('does not change a valid config', () => {
    fc.assert(
      fc.property(configArbitrary, (config) => {
        expect(repairHiddenValues(config, DEMO_INFO)).toEqual(config);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('schemas', () => {
  test('only the shape schema accepts an out-of-range value', () => {
    const config = buildConfig({
      start: {level: 250},
      timers: [{time: '25:61'}],
    });
    expect(configShapeSchema.parse(config)).toEqual(config);
    expect(configSchema.safeParse(config).success).toBe(false);
  });

  test('the shape schema refuses a wrong type', () => {
    expect(
      configShapeSchema.safeParse(buildConfig({start: {level: '50'}})).success,
    ).toBe(false);
  });
});

describe('changeTimerMode', () => {
  const MODES = ['weekday', 'date', 'sunrise', 'sunset'];

  test.each(MODES.flatMap((from) => MODES.map((to) => [from, to])))(
    '%s to %s gives a valid timer',
    (...modes) => {
      const timer = modes.reduce(
        (previous, mode) => changeTimerMode(previous, mode, '2026-12-24'),
        createTimer('id'),
      );
      expect(listErrors(buildConfig({timers: [timer]}))).toEqual([]);
    },
  );

  test('clears the fields that the mode does not use', () => {
    expect(changeTimerMode(createTimer('id'), 'sunset')).toMatchObject({
      time: null,
      date: null,
      offsetMin: 0,
    });
  });
});
