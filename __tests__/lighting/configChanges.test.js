import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import {listConfigChanges} from '../../src/lighting/configChanges';
import {SECTIONS} from '../../src/lighting/configText';
import {configArbitrary} from './configArbitrary';
import {PROPERTY_OPTIONS, buildConfig} from './fixtures';

const listChanges = (before, after) =>
  listConfigChanges(buildConfig(before), buildConfig(after));

const EVENING = {id: 'evening', time: '18:00', level: 100};
const NIGHT = {id: 'night', time: '23:00', level: 30};

test('names a changed field with both values', () => {
  expect(listChanges({}, {start: {level: 70}})).toEqual([
    {
      section: 'start',
      sectionTitle: 'Start',
      label: 'Brightness',
      before: '100 %',
      after: '70 %',
    },
  ]);
});

test('tells DALI address 0 from broadcast', () => {
  expect(listChanges({}, {daliAddress: 0})).toMatchObject([
    {before: 'Broadcast', after: 'Address 0'},
  ]);
});

test('lists an edited timer', () => {
  expect(
    listChanges({timers: [NIGHT]}, {timers: [{...NIGHT, level: 20}]}),
  ).toMatchObject([
    {
      label: 'Timer 1',
      before: '23:00 · Every day · 30 %',
      after: '23:00 · Every day · 20 %',
    },
  ]);
});

test('deleting the first timer is one change', () => {
  expect(
    listChanges({timers: [EVENING, NIGHT]}, {timers: [NIGHT]}),
  ).toMatchObject([
    {label: 'Removed timer', before: '18:00 · Every day · 100 %'},
  ]);
});

test('an equal timer with another id is not listed', () => {
  expect(
    listChanges(
      {timers: [EVENING]},
      {timers: [{...EVENING, id: 'other'}, NIGHT]},
    ),
  ).toMatchObject([{label: 'Timer 2', before: 'None'}]);
});

test('lists a new order, which decides collisions', () => {
  expect(
    listChanges({timers: [EVENING, NIGHT]}, {timers: [NIGHT, EVENING]}),
  ).toMatchObject([{label: 'Order', before: '1, 2', after: '2, 1'}]);
});

test('switching DT8 on does not list every timer', () => {
  expect(
    listChanges({timers: [NIGHT]}, {timers: [NIGHT], dt8: true}),
  ).toMatchObject([{section: 'output'}]);
});

test('a change to an unused value alone is still listed', () => {
  expect(listChanges({}, {sensor: {holdS: 5}})).toMatchObject([
    {section: 'sensor', label: 'Settings not in use'},
  ]);
});

test('the list is empty exactly when the configs are equal', () => {
  const keyArbitrary = fc.constantFrom(
    ...SECTIONS.map(({key}) => key),
    'dt8',
    'daliAddress',
  );
  fc.assert(
    fc.property(
      configArbitrary,
      configArbitrary,
      keyArbitrary,
      (before, other, key) => {
        const after = {...before, [key]: other[key]};
        expect(listConfigChanges(before, after).length === 0).toBe(
          isEqual(before, after),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
