import {listConfigWarnings} from '../../src/lighting/configWarnings';
import {DEMO_INFO, createDemoConfig} from '../../src/simulator/demoDevice';
import {
  BERLIN,
  TROMSO,
  buildConfig,
  buildDateTimer,
  buildSunTimer,
  createSiteAt,
  createSiteWithoutLocation,
} from './fixtures';

// A Monday.
const now = Date.parse('2026-06-01T14:00+02:00');
const DUSK_TO_DAWN = [
  buildSunTimer('sunset', {offsetMin: 15, level: 100}),
  buildSunTimer('sunrise', {offsetMin: -15, level: 0}),
];

const listWarnings = (config, site = createSiteAt(BERLIN)) =>
  listConfigWarnings({config, info: DEMO_INFO, site, now});

const listWarningsWithTimers = (...timers) =>
  listWarnings(buildConfig({timers: [...DUSK_TO_DAWN, ...timers]}));

test('dusk to dawn with twilight offsets needs no warning', () => {
  expect(listWarningsWithTimers()).toEqual([]);
});

test('a new demo needs no warning', () => {
  expect(listWarnings(createDemoConfig(), createSiteWithoutLocation())).toEqual(
    [],
  );
});

describe('dark at night', () => {
  test('names the first gap and counts the nights', () => {
    const timers = [
      {time: '01:00', level: 0, weekdays: [3]},
      {time: '03:00', level: 50, weekdays: [3]},
    ];
    expect(listWarningsWithTimers(...timers)).toEqual([
      {
        code: 'darkAtNight',
        message:
          'The street is dark for part of the night. This applies on 52 nights in the coming year, first on Wed 3 Jun from 01:00 to 03:00.',
      },
    ]);
  });

  test('finds a gap that only opens in winter', () => {
    expect(listWarnings(createDemoConfig())).toEqual([
      {
        code: 'darkAtNight',
        message: expect.stringMatching(
          /first on \w+ \d+ Nov from 16:\d\d to 17:00\. Only the presence sensor/,
        ),
      },
    ]);
  });

  test('works without a location', () => {
    const timers = [{time: '18:00'}, {time: '23:00', level: 0}];
    expect(
      listWarnings(buildConfig({timers}), createSiteWithoutLocation()),
    ).toEqual([
      {
        code: 'darkAtNight',
        message: expect.stringContaining(
          'all year, first on Mon 1 Jun at 23:00.',
        ),
      },
    ]);
  });

  test('a power-reduction step of 0 % is named', () => {
    const config = buildConfig({
      timers: DUSK_TO_DAWN,
      pst: {stages: 2, level2: 0},
    });
    expect(listWarnings(config)).toMatchObject([{code: 'stepSwitchesOff'}]);
  });
});

describe('on all day', () => {
  test('warns of the factory config', () => {
    expect(listWarnings(buildConfig())).toEqual([
      {code: 'onAllDay', message: expect.stringContaining('all year')},
    ]);
  });

  test('finds a weekend without an off timer', () => {
    const timers = [
      DUSK_TO_DAWN[0],
      {...DUSK_TO_DAWN[1], weekdays: [1, 2, 3, 4, 5]},
    ];
    expect(listWarnings(buildConfig({timers}))).toEqual([
      {
        code: 'onAllDay',
        message: expect.stringContaining(
          'on 104 days in the coming year, first on Sat 6 Jun',
        ),
      },
    ]);
  });

  test('a gated lamp that stays on through polar night needs no warning', () => {
    expect(
      listWarnings(
        buildConfig({daylightGate: {idle: true}}),
        createSiteAt(TROMSO),
      ),
    ).toEqual([]);
  });
});

describe('collisions', () => {
  test('names the timer that takes priority', () => {
    expect(
      listWarningsWithTimers(buildDateTimer('2026-06-05', {time: '23:00'}), {
        time: '23:00',
      }),
    ).toEqual([
      {
        code: 'timerCollision',
        message:
          'Timer 4 and Timer 3 switch at the same time (23:00). Timer 3 takes priority.',
      },
    ]);
  });

  test('finds two equal sun timers', () => {
    expect(listWarningsWithTimers(DUSK_TO_DAWN[0])).toMatchObject([
      {code: 'timerCollision'},
    ]);
  });

  test('the same time on other days is no collision', () => {
    expect(listWarningsWithTimers({weekdays: [1]}, {weekdays: [2]})).toEqual(
      [],
    );
  });

  test('a disabled timer does not collide', () => {
    expect(listWarningsWithTimers({}, {enabled: false})).toEqual([]);
  });
});

describe('dates', () => {
  test('warns of a date that has passed', () => {
    expect(listWarningsWithTimers(buildDateTimer('2026-05-01'))).toEqual([
      {
        code: 'datePassed',
        message:
          'The date of Timer 3 has passed (1 May 2026, 22:00). It will not switch again.',
      },
    ]);
  });

  test('later today has not passed', () => {
    expect(listWarningsWithTimers(buildDateTimer('2026-06-01'))).toEqual([]);
  });
});
