import {
  getCctRange,
  getUnavailableReason,
  hasTunableWhite,
  needsStartTimersCommand,
} from '../../src/lighting/capabilities';
import {compareFirmwareVersions} from '../../src/lighting/firmwareVersion';
import {infoSchema} from '../../src/lighting/infoSchema';
import {DEMO_INFO} from '../../src/simulator/demoDevice';
import {buildConfig, buildSunTimer} from './fixtures';

test.each([
  ['1.79', '1.80', -1],
  ['1.82', '1.82', 0],
  ['1.100', '1.82', 1],
  ['10.00', '9.99', 1],
])('firmware %s against %s compares as %d', (a, b, expected) => {
  expect(Math.sign(compareFirmwareVersions(a, b))).toBe(expected);
});

test.each([
  ['1.81', [buildSunTimer('sunset')], true],
  ['1.82', [buildSunTimer('sunset')], false],
  ['1.81', [{}], false],
])(
  'start-timers command on firmware %s with %j: %s',
  (firmware, timers, expected) => {
    expect(needsStartTimersCommand(buildConfig({timers}), firmware)).toBe(
      expected,
    );
  },
);

test('DT8 has no effect with PWM output', () => {
  expect(hasTunableWhite(buildConfig({output: 'PWM', dt8: true}))).toBe(false);
});

test('the colour range stays within 2200 K to 6500 K', () => {
  expect(getCctRange({cctMinK: 1800, cctMaxK: 4000})).toEqual({
    min: 2200,
    max: 4000,
  });
});

test.each([
  ['sensor', 'This device has no presence sensor input.'],
  ['insectDim', 'Needs DALI output with DT8 tunable white.'],
  ['pst', null],
  ['timers', null],
])('the reason why %s is unavailable is %j', (sectionKey, expected) => {
  const device = {config: buildConfig(), info: {inputs: ['pst']}};
  expect(getUnavailableReason(sectionKey, device)).toBe(expected);
});

test('infoSchema refuses a firmware version that cannot be compared', () => {
  expect(infoSchema.parse(DEMO_INFO)).toEqual(DEMO_INFO);
  expect(infoSchema.safeParse({...DEMO_INFO, firmware: 'beta'}).success).toBe(
    false,
  );
});
