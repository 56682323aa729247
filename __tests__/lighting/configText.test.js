import fc from 'fast-check';
import {
  describeColour,
  describeConfig,
  describeTimer,
  summarizeSection,
} from '../../src/lighting/configText';
import {configArbitrary} from './configArbitrary';
import {
  PROPERTY_OPTIONS,
  buildConfig,
  buildDateTimer,
  buildSunTimer,
} from './fixtures';

test.each([
  ['output', {dt8: true}, 'DALI · broadcast · DT8'],
  ['output', {daliAddress: 0}, 'DALI · address 0'],
  ['output', {output: 'PWM', dt8: true}, 'PWM'],
  ['start', {dt8: true}, '100 % · 3000 K'],
  ['start', {start: {level: ''}}, '? %'],
  ['timers', {}, 'None'],
  ['timers', {timers: [{}, {enabled: false}]}, '2 of 8 · 1 disabled'],
  ['sensor', {sensor: {enabled: true}}, '100 % for 90 s'],
  ['temp', {temp: {ntcEnabled: true}}, 'NTC · max 85 °C'],
  [
    'insectDim',
    {insectDim: {enabled: true, limitC: -5}},
    'At or below −5 °C · at start only',
  ],
  [
    'daylightGate',
    {daylightGate: {sensor: true, idle: true}},
    'Blocks sensor, start level',
  ],
  ['pst', {pst: {stages: 2}}, '50 %, then 30 % after 120 min'],
])('summarises %s with %j', (sectionKey, overrides, expected) => {
  expect(summarizeSection(sectionKey, buildConfig(overrides))).toBe(expected);
});

test.each([
  [{weekdays: [5, 1, 2, 3, 4]}, '22:00', 'Mon–Fri · 50 % · 3000 K'],
  [{weekdays: [6, 7], level: 0}, '22:00', 'Sat, Sun · light off'],
  [
    buildDateTimer('2026-12-24', {enabled: false}),
    '22:00',
    '24 Dec 2026 · 50 % · 3000 K · disabled',
  ],
  [buildSunTimer('sunset'), 'At sunset', 'Every day · 50 % · 3000 K'],
  [
    buildSunTimer('sunrise', {offsetMin: -15}),
    '15 min before sunrise',
    'Every day · 50 % · 3000 K',
  ],
])('describes the timer %j', (timer, title, detail) => {
  const config = buildConfig({dt8: true, timers: [timer]});
  expect(describeTimer(config.timers[0], config)).toEqual({title, detail});
});

test.each([
  [2200, 'extra-warm white'],
  [2700, 'warm white'],
  [4000, 'neutral white'],
  [6500, 'daylight white'],
])('names %d K', (cctK, expected) => {
  expect(describeColour(cctK)).toBe(expected);
});

test('a function that is off is described by its switch alone', () => {
  const {rows} = describeConfig(buildConfig()).find(
    ({key}) => key === 'sensor',
  );
  expect(rows).toEqual([{label: 'Presence sensor', value: 'Off'}]);
});

test('no colour temperature appears without DT8', () => {
  fc.assert(
    fc.property(configArbitrary, (config) => {
      expect(
        JSON.stringify(describeConfig({...config, dt8: false})),
      ).not.toMatch(/\d K/);
    }),
    PROPERTY_OPTIONS,
  );
});
