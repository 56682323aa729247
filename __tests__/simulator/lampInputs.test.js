import {createDemoConfig} from '../../src/simulator/demoDevice';
import {buildConfig} from '../lighting/fixtures';
import {NOON, createTestLamp} from './lampFixture';

const listLevels = (lamp, delaysS) =>
  delaysS.map((seconds) => lamp.getStatusAfter(seconds).outputPct);

describe('live control', () => {
  const override = {level: 50, cctK: 4000, fadeS: 2};

  test('fades level and colour, and leaves the state unchanged', () => {
    const lamp = createTestLamp({dt8: true});
    lamp.setOverride(override);
    expect(lamp.getStatusAfter(1)).toMatchObject({outputPct: 75, cctK: 3500});
    expect(lamp.getStatusAfter(1)).toMatchObject({
      outputPct: 50,
      cctK: 4000,
      state: 'idle',
      isOverridden: true,
    });
  });

  test('a new value fades on from the current output', () => {
    const lamp = createTestLamp();
    lamp.setOverride({level: 0, cctK: null, fadeS: 10});
    lamp.getStatusAfter(5);
    lamp.setOverride({level: 100, cctK: null, fadeS: 10});
    expect(listLevels(lamp, [0, 5, 5])).toEqual([50, 75, 100]);
  });

  test('wins over the sensor', () => {
    const lamp = createTestLamp({sensor: {enabled: true}});
    lamp.setOverride(override);
    lamp.triggerMotion();
    expect(lamp.getStatusAfter(5).outputPct).toBe(50);
  });

  test.each([
    ['clearOverride', []],
    ['cyclePower', []],
    ['applyConfig', [buildConfig(), {areSunTimersActive: true}]],
  ])('ends with %s', (method, args) => {
    const lamp = createTestLamp();
    lamp.setOverride(override);
    lamp.getStatusAfter(5);
    lamp[method](...args);
    expect(lamp.getStatus()).toMatchObject({
      outputPct: 100,
      isOverridden: false,
    });
  });

  test('identify blinks, then restores the output', () => {
    const lamp = createTestLamp({start: {level: 40}});
    lamp.identify();
    expect(listLevels(lamp, [0, 0.6, 0.6, 5])).toEqual([100, 0, 100, 40]);
  });
});

describe('presence sensor', () => {
  const sensor = {
    enabled: true,
    level: 100,
    holdS: 30,
    fadeInS: 2,
    fadeOutS: 10,
  };

  test('fades in, holds and fades out', () => {
    const lamp = createTestLamp({sensor, start: {level: 20}});
    lamp.triggerMotion();
    expect(listLevels(lamp, [1, 1, 27, 6, 5])).toEqual([60, 100, 100, 60, 20]);
  });

  test('the hold runs from the last motion', () => {
    const lamp = createTestLamp({sensor});
    lamp.triggerMotion();
    lamp.getStatusAfter(20);
    lamp.triggerMotion();
    expect(lamp.getStatusAfter(29).state).toBe('sensor');
    expect(lamp.getStatusAfter(1).state).toBe('idle');
  });

  test('motion never lowers the output', () => {
    const lamp = createTestLamp({sensor: {...sensor, level: 30}});
    lamp.triggerMotion();
    expect(lamp.getStatusAfter(5)).toMatchObject({
      state: 'sensor',
      outputPct: 100,
    });
  });

  test('has its own colour', () => {
    const lamp = createTestLamp({dt8: true, sensor: {...sensor, cctK: 5000}});
    lamp.triggerMotion();
    expect(lamp.getStatusAfter(5).cctK).toBe(5000);
  });

  test('ignores motion while it is off', () => {
    const lamp = createTestLamp();
    lamp.triggerMotion();
    expect(lamp.getStatus().state).toBe('idle');
  });

  test('passers-by can be switched off', () => {
    const lamp = createTestLamp(createDemoConfig());
    lamp.setPassersByEnabled(true);
    lamp.getStatusAfter(4);
    lamp.setPassersByEnabled(false);
    expect(listLevels(lamp, [1, 10, 4, 4, 4])).toEqual([100, 40, 40, 40, 40]);
  });
});

describe('power reduction', () => {
  const pst = {
    stages: 2,
    delayMin: 60,
    fadeS: 10,
    level1: 50,
    level2: 30,
    cct1K: 2700,
    cct2K: 2200,
  };

  const createReducedLamp = (overrides, options) => {
    const lamp = createTestLamp({dt8: true, pst, ...overrides}, options);
    lamp.setPowerReductionInput(true);
    return lamp;
  };

  test('fades to step 1 at once and to step 2 after the delay', () => {
    expect(listLevels(createReducedLamp(), [5, 5, 3589, 6, 5])).toEqual([
      75, 50, 50, 40, 30,
    ]);
  });

  test('each step has its own colour', () => {
    const lamp = createReducedLamp();
    expect(lamp.getStatusAfter(60)).toMatchObject({state: 'pst', cctK: 2700});
    expect(lamp.getStatusAfter(3600).cctK).toBe(2200);
  });

  test('one stage never reaches step 2', () => {
    expect(
      createReducedLamp({pst: {...pst, stages: 1}}).getStatusAfter(7200)
        .outputPct,
    ).toBe(50);
  });

  test('no stage ignores the input', () => {
    expect(createReducedLamp({pst: {stages: 0}}).getStatusAfter(60).state).toBe(
      'idle',
    );
  });

  test('a step never exceeds the timer beneath it', () => {
    expect(
      createReducedLamp({timers: [{level: 10}]}).getStatusAfter(60).outputPct,
    ).toBe(10);
  });

  test('an ungated step lights a gated lamp', () => {
    const lamp = createReducedLamp(
      {daylightGate: {idle: true}},
      {startTime: NOON},
    );
    expect(lamp.getStatusAfter(60).outputPct).toBe(50);
  });

  test('the sensor wins over a step', () => {
    const lamp = createReducedLamp({sensor: {enabled: true, level: 80}});
    lamp.triggerMotion();
    expect(lamp.getStatusAfter(30)).toMatchObject({
      state: 'sensor',
      outputPct: 80,
    });
  });

  test('ends when the input does', () => {
    const lamp = createReducedLamp();
    lamp.getStatusAfter(60);
    lamp.setPowerReductionInput(false);
    expect(listLevels(lamp, [5, 5])).toEqual([75, 100]);
  });

  test('a power cycle restarts the delay', () => {
    const lamp = createReducedLamp();
    lamp.getStatusAfter(7200);
    lamp.cyclePower();
    expect(lamp.getStatusAfter(60).outputPct).toBe(50);
  });
});
