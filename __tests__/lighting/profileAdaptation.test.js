import fc from 'fast-check';
import {validateConfig} from '../../src/lighting/configValidation';
import {
  adaptProfile,
  hasSameWiring,
} from '../../src/lighting/profileAdaptation';
import {DEMO_INFO} from '../../src/simulator/demoDevice';
import {configArbitrary} from './configArbitrary';
import {ORIGIN, PROPERTY_OPTIONS, buildConfig, buildSunTimer} from './fixtures';

const adaptConfigs = ({profile = {}, target = {}, info = {}, ...options}) =>
  adaptProfile({
    profileConfig: buildConfig(profile),
    targetConfig: buildConfig(target),
    info: {...DEMO_INFO, ...info},
    location: ORIGIN,
    includeWiring: false,
    ...options,
  });

const WIRING = {daliAddress: 0, dt8: true, temp: {ntcEnabled: true}};
const INSECT_PROFILE = {
  dt8: true,
  insectDim: {enabled: true, mode: 'permanent'},
};

test("keeps the target's wiring", () => {
  const profile = {output: 'PWM', start: {level: 60}, temp: {maxC: 70}};
  expect(adaptConfigs({profile, target: WIRING})).toEqual({
    config: buildConfig({
      ...WIRING,
      start: {level: 60},
      temp: {ntcEnabled: true, maxC: 70},
    }),
    limitations: [],
    isLocationMissing: false,
  });
});

test("writes the profile's wiring on request", () => {
  expect(adaptConfigs({profile: WIRING, includeWiring: true}).config).toEqual(
    buildConfig(WIRING),
  );
});

test.each([
  [['coloursUnavailable'], {profile: {dt8: true}}],
  [['insectDimUnavailable', 'coloursUnavailable'], {profile: INSECT_PROFILE}],
  [
    ['permanentInsectDimUnavailable'],
    {profile: INSECT_PROFILE, target: {dt8: true}, info: {firmware: '1.79'}},
  ],
  [
    ['coloursOutOfRange'],
    {
      profile: {dt8: true, start: {cctK: 2200}},
      target: {dt8: true},
      info: {cctMinK: 2700},
    },
  ],
  [
    ['sensorUnavailable', 'tempUnavailable', 'pstUnavailable'],
    {
      profile: {
        sensor: {enabled: true},
        temp: {ntcEnabled: true},
        pst: {stages: 1},
      },
      info: {inputs: []},
    },
  ],
  [['invalidAddress'], {target: {daliAddress: 99}}],
  [[], {info: {inputs: []}}],
])('lists the limitations %j', (expected, parameters) => {
  expect(adaptConfigs(parameters).limitations.map(({code}) => code)).toEqual(
    expected,
  );
});

test('keeps sun timers and the gate when the location is missing', () => {
  const profile = {
    timers: [buildSunTimer('sunset')],
    daylightGate: {idle: true},
  };
  expect(adaptConfigs({profile, location: null})).toMatchObject({
    config: buildConfig(profile),
    limitations: [{code: 'locationMissing'}],
    isLocationMissing: true,
  });
});

test('any profile becomes valid for any device with a location', () => {
  const parametersArbitrary = fc.record({
    profileConfig: configArbitrary,
    targetConfig: configArbitrary,
    includeWiring: fc.boolean(),
    location: fc.constant(ORIGIN),
    info: fc.record({
      firmware: fc.constantFrom('1.79', '1.80', '1.82'),
      inputs: fc.subarray(DEMO_INFO.inputs),
      cctMinK: fc.constantFrom(1800, 2700),
      cctMaxK: fc.constantFrom(4000, 6500),
    }),
  });
  fc.assert(
    fc.property(parametersArbitrary, (parameters) => {
      expect(
        validateConfig(adaptProfile(parameters).config, parameters),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [{}, {start: {level: 10}}, true],
  [{}, {daliAddress: 0}, false],
  [{}, {dt8: true}, false],
  [{}, {temp: {ntcEnabled: true}}, false],
  [{output: 'PWM'}, {output: 'PWM', dt8: true}, true],
])('%j and %j have the same wiring: %s', (a, b, expected) => {
  expect(hasSameWiring(buildConfig(a), buildConfig(b))).toBe(expected);
});
