import {
  TROMSO,
  buildConfig,
  buildDateTimer,
  buildSunTimer,
  createSiteAt,
} from '../lighting/fixtures';
import {NOON, createTestLamp} from './lampFixture';

const timers = [
  {time: '22:00', level: 40},
  {time: '05:00', level: 0},
];

describe('after a write', () => {
  test('without timers, the start configuration applies', () => {
    expect(createTestLamp({start: {level: 70}}).getStatus()).toEqual({
      state: 'idle',
      tempC: 25,
      outputPct: 70,
      cctK: null,
      isOverridden: false,
      isGated: false,
      isThermalLimited: false,
      isInsectDimActive: false,
    });
  });

  test.each([
    ['2026-03-04', 'timer'],
    ['2026-03-03', 'idle'],
  ])('only a timer of the past 7 days applies: %s gives %s', (date, state) => {
    expect(
      createTestLamp({timers: [buildDateTimer(date)]}).getStatus().state,
    ).toBe(state);
  });

  test('the next timer takes over at its minute', () => {
    const lamp = createTestLamp({timers});
    expect(lamp.getStatusAt('2026-03-11T04:59:59+01:00').outputPct).toBe(40);
    expect(lamp.getStatusAfter(1)).toMatchObject({
      state: 'timer',
      outputPct: 0,
    });
  });

  test('a timer lasts until the next one, beyond 7 days', () => {
    const lamp = createTestLamp({timers: [buildDateTimer('2026-03-11')]});
    expect(lamp.getStatusAt('2026-05-01T00:00Z').state).toBe('timer');
  });

  test('inactive sun timers wait for the start-timers command', () => {
    const lamp = createTestLamp();
    lamp.applyConfig(buildConfig({timers: [buildSunTimer('sunset')]}), {
      areSunTimersActive: false,
    });
    expect(lamp.getStatusAfter(86400).state).toBe('idle');
    lamp.startSunTimers();
    expect(lamp.getStatus().state).toBe('timer');
  });
});

describe('at power-on', () => {
  test('the start level applies for a minute, then the timer due since noon', () => {
    const lamp = createTestLamp({timers});
    lamp.cyclePower();
    expect(lamp.getStatusAfter(59)).toMatchObject({
      state: 'idle',
      outputPct: 100,
    });
    expect(lamp.getStatusAfter(1)).toMatchObject({
      state: 'timer',
      outputPct: 40,
    });
  });

  test("after midnight, yesterday evening's timer takes over", () => {
    const lamp = createTestLamp(
      {timers},
      {startTime: '2026-03-11T03:00+01:00'},
    );
    lamp.cyclePower();
    expect(lamp.getStatusAfter(60).outputPct).toBe(40);
  });

  test("at dusk, the morning's off timer does not take over", () => {
    const lamp = createTestLamp(
      {timers},
      {startTime: '2026-03-10T18:00+01:00'},
    );
    lamp.cyclePower();
    expect(lamp.getStatusAfter(600)).toMatchObject({
      state: 'idle',
      outputPct: 100,
    });
  });
});

describe('clock changes', () => {
  test('a jump back selects the timer of that time', () => {
    expect(createTestLamp({timers}).getStatusAt(NOON).outputPct).toBe(0);
  });

  test('a jump forward does not use up the step delay', () => {
    const lamp = createTestLamp({pst: {stages: 2, fadeS: 0}});
    lamp.setPowerReductionInput(true);
    lamp.setTime('2026-04-01T00:00Z');
    lamp.handleClockChange();
    expect(lamp.getStatus().outputPct).toBe(50);
  });
});

describe('daylight gate', () => {
  test('a gated sensor is ignored at noon', () => {
    const lamp = createTestLamp(
      {timers, sensor: {enabled: true}, daylightGate: {sensor: true}},
      {startTime: NOON},
    );
    lamp.triggerMotion();
    expect(lamp.getStatusAfter(5)).toMatchObject({
      state: 'timer',
      outputPct: 0,
      isGated: true,
    });
  });

  test('a gated timer gives 0 % until sunset', () => {
    const lamp = createTestLamp(
      {timers: [{time: '11:00'}], daylightGate: {timers: true}},
      {startTime: NOON},
    );
    expect(lamp.getStatusAt('2026-03-10T17:55+01:00')).toMatchObject({
      state: 'timer',
      outputPct: 0,
      isGated: true,
    });
    expect(lamp.getStatusAt('2026-03-10T18:10+01:00')).toMatchObject({
      outputPct: 50,
      isGated: false,
    });
  });

  test('an ungated sensor lights a gated lamp', () => {
    const lamp = createTestLamp(
      {sensor: {enabled: true, level: 60}, daylightGate: {idle: true}},
      {startTime: NOON},
    );
    lamp.triggerMotion();
    expect(lamp.getStatusAfter(5).outputPct).toBe(60);
  });

  test.each([
    ['polar day', '2026-06-21T00:30+02:00', 0],
    ['polar night', '2026-12-21T12:00+01:00', 100],
  ])('in %s', (_, startTime, outputPct) => {
    const lamp = createTestLamp(
      {daylightGate: {idle: true}},
      {startTime, site: createSiteAt(TROMSO)},
    );
    expect(lamp.getStatus().outputPct).toBe(outputPct);
  });

  test('follows a new location', () => {
    const lamp = createTestLamp(
      {daylightGate: {idle: true}},
      {startTime: '2026-12-21T12:00+01:00'},
    );
    lamp.setSite(createSiteAt(TROMSO));
    expect(lamp.getStatus().outputPct).toBe(100);
  });
});
