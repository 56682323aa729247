import fc from 'fast-check';
import {LINK_FAULTS} from '../../dev/linkFaults';
import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {configArbitrary} from '../lighting/configArbitrary';
import {
  advanceUntilSettled,
  BERLIN,
  createTestBench,
  EDITED_CONFIG,
  SAMPLE,
  SUNSET_CONFIG,
} from './testBench';

const MUNICH = {lat: 48.137, lon: 11.575};
const SAMPLE_1_81 = SAMPLE_CONTROLLERS[1];

let bench;
beforeEach(async () => {
  bench = createTestBench();
  await bench.connect();
});

const countWrites = (name) =>
  bench.listWrites().filter((written) => written === name).length;

test('writes clock, offsets and location before the config', async () => {
  await bench.writeSettings(SUNSET_CONFIG, BERLIN);
  expect(bench.listWrites()).toEqual([
    'datetime',
    'utcOffsets',
    'location',
    'config',
  ]);
});

test('reads back any valid config as it was written, at any MTU', async () => {
  await fc.assert(
    fc.asyncProperty(
      configArbitrary,
      fc.integer({min: 23, max: 517}),
      async (config, mtu) => {
        bench.bleManager.setMtu(mtu);
        await bench.connect();
        expect(await bench.writeSettings(config, BERLIN)).toEqual({
          config,
          startTimers: 'notNeeded',
        });
        expect((await bench.connect()).config).toEqual(config);
      },
    ),
    {seed: 4, numRuns: 100},
  );
});

test('stores latitude and longitude 0', async () => {
  await bench.writeSettings(SUNSET_CONFIG, {lat: 0, lon: 0});
  expect((await bench.connect()).location).toEqual({lat: 0, lon: 0});
});

test('runs concurrent writes one after the other', async () => {
  await Promise.all([
    bench.manager.writeSettings({config: SUNSET_CONFIG, location: BERLIN}),
    bench.manager.writeSettings({config: EDITED_CONFIG, location: null}),
  ]);
  expect(bench.controller.getState().config).toEqual(EDITED_CONFIG);
});

test('syncClock sets an unset clock and leaves the config alone', async () => {
  await bench.controller.controls.setTime(null);
  await bench.manager.syncClock();
  expect((await bench.manager.readSnapshot()).clockErrorMs).toBe(0);
  expect(bench.listWrites()).toEqual(['datetime', 'utcOffsets']);
});

describe('the location', () => {
  test('is not sent again after it was verified', async () => {
    await bench.writeSettings(SUNSET_CONFIG, BERLIN);
    await bench.writeSettings(SUNSET_CONFIG, BERLIN);
    expect(countWrites('location')).toBe(1);
  });

  test('is not sent if the same one was read on connecting', async () => {
    await bench.controller.controls.setLocation(BERLIN);
    await bench.connect();
    await bench.writeSettings(SUNSET_CONFIG, BERLIN);
    expect(countWrites('location')).toBe(0);
  });

  test("is sent if the controller's table does not belong to its coordinates", async () => {
    await bench.controller.controls.setLocation(BERLIN);
    bench.replyEditors.location = (reply) => ({
      ...reply,
      solarTable: new Uint8Array(1464),
    });
    await bench.connect();
    delete bench.replyEditors.location;
    await bench.writeSettings(SUNSET_CONFIG);
    expect(countWrites('location')).toBe(1);
  });

  test('is sent again after a failed write of another one', async () => {
    await bench.writeSettings(SUNSET_CONFIG, BERLIN);
    bench.bleManager.setFault('dropReplies');
    await bench.writeSettings(SUNSET_CONFIG, MUNICH);
    bench.bleManager.setFault(null);
    await bench.writeSettings(SUNSET_CONFIG, BERLIN);
    expect(bench.controller.getState().location).toEqual(BERLIN);
  });

  test('is sent again once readSnapshot has found it changed', async () => {
    await bench.writeSettings(SUNSET_CONFIG, BERLIN);
    await bench.controller.controls.setLocation(MUNICH);
    await bench.manager.readSnapshot();
    await bench.writeSettings(SUNSET_CONFIG, BERLIN);
    expect(bench.controller.getState().location).toEqual(BERLIN);
  });
});

describe('nothing is sent', () => {
  test.each([
    ['a value out of range', {...SAMPLE.config, daliAddress: 64}, null],
    ['a sun timer without a location', SUNSET_CONFIG, null],
    ['a latitude out of range', SAMPLE.config, {lat: 91, lon: 0}],
  ])('for %s', async (name, config, location) => {
    expect(await bench.writeSettings(config, location)).toBe('invalidSettings');
    expect(bench.listWrites()).toEqual([]);
  });

  test('to a controller with a newer config format', async () => {
    bench.replyEditors.config = () => ({version: 2, scenes: []});
    expect((await bench.connect()).config).toBeNull();
    expect(await bench.writeSettings(EDITED_CONFIG)).toBe(
      'unsupportedConfigVersion',
    );
    expect(bench.listWrites()).toEqual([]);
  });
});

test.each([
  ['datetime', {datetime: '2027-01-15T19:00:00'}],
  ['utcOffsets', {offsetMin: 0}],
  ['location', {solarTable: new Uint8Array(1464)}],
])(
  'the config is not sent if %s reads back differently',
  async (command, changes) => {
    bench.replyEditors[command] = (reply) => ({...reply, ...changes});
    expect(await bench.writeSettings(SUNSET_CONFIG, BERLIN)).toBe('mismatch');
    expect(countWrites('config')).toBe(0);
  },
);

describe('under link faults', () => {
  test.each([
    ['corruptReadBack', 'mismatch'],
    ['disconnectOnWrite', 'disconnected'],
    ['disconnectAfterWrite', 'disconnected'],
    ['hangingWrites', 'disconnected'],
    ['dropReplies', 'timeout'],
    ['lateReplies', 'timeout'],
    ['truncateReplies', 'malformedReply'],
  ])('%s fails with %s', async (fault, code) => {
    bench.bleManager.setFault(fault);
    expect(await bench.writeSettings(EDITED_CONFIG)).toBe(code);
  });

  test.each(['delayReplies', 'duplicateReplies'])(
    '%s still saves',
    async (fault) => {
      bench.bleManager.setFault(fault);
      expect(await bench.writeSettings(EDITED_CONFIG)).toHaveProperty(
        'config',
        EDITED_CONFIG,
      );
    },
  );

  test('a write succeeds only if the controller holds it, whenever a fault starts', async () => {
    const faultArbitrary = fc.constantFrom(...Object.keys(LINK_FAULTS));
    const outcomeKinds = new Set();
    await fc.assert(
      fc.asyncProperty(
        configArbitrary,
        fc.constantFrom(BERLIN, MUNICH),
        faultArbitrary,
        fc.nat(4000),
        async (config, location, fault, faultDelayMs) => {
          bench.bleManager.setFault(null);
          if (bench.bleManager.countLinks() === 0) {
            await bench.connect();
          }
          bench.bleManager.setFault('delayReplies');
          const timeoutId = setTimeout(
            () => bench.bleManager.setFault(fault),
            faultDelayMs,
          );
          const outcome = await bench.writeSettings(config, location);
          clearTimeout(timeoutId);
          outcomeKinds.add(outcome.config ? 'saved' : outcome);
          if (outcome.config) {
            expect(bench.controller.getState()).toMatchObject({
              config,
              location,
            });
          }
        },
      ),
      {seed: 5, numRuns: 200},
    );
    expect([...outcomeKinds].sort()).toEqual([
      'disconnected',
      'malformedReply',
      'mismatch',
      'saved',
      'timeout',
    ]);
  });
});

describe('below firmware 1.82', () => {
  beforeEach(() => bench.connect(SAMPLE_1_81));

  test('start timers follows a config with a sun timer', async () => {
    expect((await bench.writeSettings(SUNSET_CONFIG, BERLIN)).startTimers).toBe(
      'sent',
    );
    expect(bench.listWrites().slice(-2)).toEqual(['config', 'startTimers']);
  });

  test('start timers does not follow a config without one', async () => {
    expect((await bench.writeSettings(EDITED_CONFIG)).startTimers).toBe(
      'notNeeded',
    );
  });

  test('a failed start timers is reported with the saved config, and can be retried', async () => {
    bench.bleManager.setFault('failStartTimers');
    expect(await bench.writeSettings(SUNSET_CONFIG, BERLIN)).toEqual({
      config: SUNSET_CONFIG,
      startTimers: 'failed',
    });
    expect((await bench.manager.readSnapshot()).status.state).toBe('idle');
    bench.bleManager.setFault(null);
    await advanceUntilSettled(bench.manager.startTimers());
    expect(bench.getLastStatus().state).toBe('timer');
  });
});
