import fc from 'fast-check';
import {DAY_MS, MINUTE_MS} from '../../src/lighting/calendar';
import {isDaylightAt} from '../../src/lighting/daylight';
import {computeNightPreview} from '../../src/lighting/nightPreview';
import {DEMO_INFO, createDemoConfig} from '../../src/simulator/demoDevice';
import {configArbitrary, dateArbitrary} from '../lighting/configArbitrary';
import {
  APIA,
  BERLIN,
  MELBOURNE,
  ORIGIN,
  PROPERTY_OPTIONS,
  REYKJAVIK,
  TROMSO,
  createSiteAt,
} from '../lighting/fixtures';
import {createTestLamp} from './lampFixture';

const SITES = [BERLIN, MELBOURNE, REYKJAVIK, TROMSO, APIA, ORIGIN].map(
  createSiteAt,
);
const siteIndexArbitrary = fc.nat(SITES.length - 1);
const timeArbitrary = fc
  .tuple(dateArbitrary, fc.nat(DAY_MS))
  .map(([date, offsetMs]) => Date.parse(date) + offsetMs);

// The preview assumes that insect-friendly dimming is not triggered.
const previewConfigArbitrary = configArbitrary.map((config) => ({
  ...config,
  insectDim: {...config.insectDim, enabled: false},
}));

const expectLampToFollow = (lamp, {startTime, endTime, state, level, cctK}) => {
  for (const time of [startTime, (startTime + endTime) / 2, endTime - 1]) {
    expect(lamp.getStatusAt(time)).toMatchObject({
      state,
      outputPct: level,
      cctK,
    });
  }
};

const assertPreviewProperty = (supply, checkPreview) =>
  fc.assert(
    fc.property(
      previewConfigArbitrary,
      siteIndexArbitrary,
      dateArbitrary,
      (config, siteIndex, date) => {
        const site = SITES[siteIndex];
        const preview = computeNightPreview({
          config,
          info: DEMO_INFO,
          site,
          date,
          supply,
        });
        checkPreview(
          preview,
          createTestLamp(config, {site, startTime: preview.startTime}),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );

test('the night preview agrees with a lamp whose supply is always on', () => {
  assertPreviewProperty('alwaysOn', ({segments}, lamp) => {
    segments.forEach((segment) => expectLampToFollow(lamp, segment));
  });
});

test('the night preview agrees with a lamp that is powered on at sunset', () => {
  assertPreviewProperty('switchedAtDusk', ({segments, sunset}, lamp) => {
    fc.pre(sunset !== null);
    lamp.setTime(sunset);
    lamp.cyclePower();
    segments
      .filter(
        ({startTime, state}) => startTime >= sunset && state !== 'unpowered',
      )
      .forEach((segment) => expectLampToFollow(lamp, segment));
  });
});

/** Runs `checkLamps(createDaylightLamp)` where the next minute is daylight. */
const assertDaylightProperty = (checkLamps) =>
  fc.assert(
    fc.property(
      configArbitrary,
      siteIndexArbitrary,
      timeArbitrary,
      (config, siteIndex, startTime) => {
        const site = SITES[siteIndex];
        fc.pre(
          [0, MINUTE_MS].every((offsetMs) =>
            isDaylightAt(site, startTime + offsetMs),
          ),
        );
        checkLamps((gate) =>
          createTestLamp(
            {...config, daylightGate: {...config.daylightGate, ...gate}},
            {site, startTime},
          ),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );

test.each([
  ['sensor', (lamp) => lamp.triggerMotion()],
  ['pst', (lamp) => lamp.setPowerReductionInput(true)],
])('a gated %s does not change the output in daylight', (key, triggerInput) => {
  assertDaylightProperty((createDaylightLamp) => {
    const triggeredLamp = createDaylightLamp({[key]: true});
    const referenceLamp = createDaylightLamp({[key]: true});
    triggerInput(triggeredLamp);
    for (const seconds of [0, 1, 59]) {
      expect(triggeredLamp.getStatusAfter(seconds).outputPct).toBe(
        referenceLamp.getStatusAfter(seconds).outputPct,
      );
    }
  });
});

test('with every function gated, nothing switches the light on in daylight', () => {
  assertDaylightProperty((createDaylightLamp) => {
    const lamp = createDaylightLamp({
      sensor: true,
      timers: true,
      pst: true,
      idle: true,
    });
    lamp.setPassersByEnabled(true);
    lamp.setPowerReductionInput(true);
    expect(lamp.getStatusAfter(30).outputPct).toBe(0);
    lamp.cyclePower();
    expect(lamp.getStatusAfter(30).outputPct).toBe(0);
  });
});

test('the output does not depend on how often the status is read', () => {
  fc.assert(
    fc.property(configArbitrary, timeArbitrary, (config, startTime) => {
      const [polledLamp, unpolledLamp] = [0, 1].map(() => {
        const lamp = createTestLamp(config, {startTime});
        lamp.setPassersByEnabled(true);
        lamp.setPowerReductionInput(true);
        return lamp;
      });
      for (let pollCount = 0; pollCount < 20; pollCount++) {
        polledLamp.getStatusAfter(2);
      }
      expect(unpolledLamp.getStatusAfter(40)).toEqual(polledLamp.getStatus());
    }),
    PROPERTY_OPTIONS,
  );
});

test("passers-by change a new demo's state within 10 s of polling, at any hour", () => {
  fc.assert(
    fc.property(timeArbitrary, fc.nat(600000), (startTime, idleMs) => {
      const lamp = createTestLamp(createDemoConfig(), {startTime});
      lamp.setPassersByEnabled(true);
      const states = [idleMs / 1000, 2, 2, 2, 2].map(
        (seconds) => lamp.getStatusAfter(seconds).state,
      );
      expect(new Set(states)).toEqual(new Set(['sensor', 'timer']));
    }),
    PROPERTY_OPTIONS,
  );
});
