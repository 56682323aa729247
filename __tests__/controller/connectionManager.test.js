import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {COMMANDS} from '../../src/controller/smpCommands';
import {
  advanceUntilSettled,
  BERLIN,
  createTestBench,
  EDITED_CONFIG,
  getOutcome,
  SAMPLE,
} from './testBench';

let bench;
beforeEach(() => {
  bench = createTestBench();
});

describe('connect', () => {
  test('resolves to a snapshot of the controller', async () => {
    await bench.controller.controls.setLocation(BERLIN);
    expect(await bench.connect()).toEqual({
      info: SAMPLE.info,
      config: SAMPLE.config,
      location: BERLIN,
      clockErrorMs: 0,
      status: {
        state: 'timer',
        outputPct: 100,
        cctK: 3000,
        tempC: 24,
        firmware: '1.82',
        isOverridden: false,
        isGated: false,
        isThermalLimited: false,
        isInsectDimActive: false,
        isClockSet: true,
      },
    });
  });

  test('reports each step', async () => {
    await bench.connect();
    expect(bench.onProgress.mock.calls.flat()).toEqual([
      'searching',
      'linking',
      'unlocking',
      'reading',
    ]);
  });

  test('changes no setting', async () => {
    await bench.connect();
    expect(bench.listWrites()).toEqual([]);
  });

  test('reports how far the clock is off', async () => {
    await bench.controller.controls.setTime(Date.now() - 300000);
    expect((await bench.connect()).clockErrorMs).toBe(-300000);
  });

  test('reports an unset clock as null', async () => {
    await bench.controller.controls.setTime(null);
    expect((await bench.connect()).clockErrorMs).toBeNull();
  });

  test('opens a controller that holds an out-of-range value', async () => {
    bench.replyEditors.config = (config) => ({...config, daliAddress: 99});
    expect((await bench.connect()).config.daliAddress).toBe(99);
  });

  test('fails with a wrong key and closes the link', async () => {
    expect(await bench.connect({key: '0000000000000000'})).toBe('wrongKey');
    expect(bench.bleManager.countLinks()).toBe(0);
  });

  test('sends no unlock to a controller with another serial', async () => {
    bench.replyEditors.challenge = (reply) => ({...reply, serial: 'PX-0000'});
    expect(await bench.connect()).toBe('wrongSerial');
    expect(bench.bleManager.requestLog).not.toContainEqual(
      expect.objectContaining(COMMANDS.unlock),
    );
  });

  test.each([
    ['no lighting group', 'challenge', {rc: 8}],
    [
      'buffers too small for a solar table',
      'parameters',
      {buf_size: 384, buf_count: 4},
    ],
  ])('refuses a controller with %s', async (name, command, reply) => {
    bench.replyEditors[command] = () => reply;
    expect(await bench.connect()).toBe('unsupportedController');
  });

  test.each([
    'challenge',
    'parameters',
    'info',
    'config',
    'status',
    'location',
    'datetime',
  ])('fails on a malformed %s reply', async (command) => {
    bench.replyEditors[command] = () => ({unexpected: 1});
    expect(await bench.connect()).toBe('malformedReply');
  });

  test('times out after 15 s if the controller is out of range', async () => {
    bench.bleManager.setInRange(SAMPLE.serial, false);
    const startTime = Date.now();
    expect(await bench.connect()).toBe('connectTimeout');
    expect(Date.now() - startTime).toBe(15000);
  });

  test('closes the earlier connection without reporting it as lost', async () => {
    await bench.connect();
    await bench.connect(SAMPLE_CONTROLLERS[1]);
    expect(bench.bleManager.countLinks()).toBe(1);
    expect(bench.onLinkLost).not.toHaveBeenCalled();
  });

  test('cancels an earlier connect that is still pending', async () => {
    const firstOutcome = getOutcome(bench.startConnect());
    expect(await bench.connect()).toHaveProperty('info');
    expect(await firstOutcome).toBe('cancelled');
  });
});

describe('disconnect', () => {
  test('leaves nothing open, at whichever point it interrupts a connect', async () => {
    const outcomes = new Set();
    for (let microtaskCount = 0; microtaskCount < 200; microtaskCount++) {
      bench = createTestBench();
      const connecting = getOutcome(bench.startConnect());
      for (let index = 0; index < microtaskCount; index++) {
        await Promise.resolve();
      }
      bench.manager.disconnect();
      const outcome = await advanceUntilSettled(connecting);
      outcomes.add(outcome.info ? 'connected' : outcome);
      await jest.advanceTimersByTimeAsync(0);
      expect([
        jest.getTimerCount(),
        bench.bleManager.countLinks(),
        bench.bleManager.countListeners(),
      ]).toEqual([0, 0, 0]);
    }
    expect([...outcomes]).toEqual(['cancelled', 'connected']);
  });

  test('leaves no timer, listener or scan after 200 cycles', async () => {
    for (let cycleIndex = 0; cycleIndex < 200; cycleIndex++) {
      const sample = SAMPLE_CONTROLLERS[cycleIndex % SAMPLE_CONTROLLERS.length];
      expect(await bench.connect(sample)).toHaveProperty('info', sample.info);
      await jest.advanceTimersByTimeAsync(2500);
      await bench.manager.disconnect();
    }
    expect(jest.getTimerCount()).toBe(0);
    expect(bench.bleManager.countListeners()).toBe(0);
    expect(bench.bleManager.countLinks()).toBe(0);
    expect(bench.bleManager.scan.isRunning).toBe(false);
  });

  test('makes later commands fail', async () => {
    await bench.connect();
    await bench.manager.disconnect();
    expect(await getOutcome(bench.manager.identify())).toBe('disconnected');
  });
});

describe('a lost link', () => {
  beforeEach(() => bench.connect());

  test.each([
    ['the link drops', (bleManager) => bleManager.dropLinks()],
    [
      'Bluetooth is switched off',
      (bleManager) => bleManager.setState('PoweredOff'),
    ],
    [
      'polls keep timing out',
      (bleManager) => bleManager.setFault('dropReplies'),
    ],
    ['a write hangs', (bleManager) => bleManager.setFault('hangingWrites')],
  ])('is reported once when %s', async (name, causeFault) => {
    causeFault(bench.bleManager);
    await jest.advanceTimersByTimeAsync(10000);
    expect(bench.onLinkLost).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is not reported for one lost poll', async () => {
    bench.bleManager.setFault('dropReplies');
    await jest.advanceTimersByTimeAsync(2000);
    bench.bleManager.setFault(null);
    await jest.advanceTimersByTimeAsync(20000);
    expect(bench.onLinkLost).not.toHaveBeenCalled();
  });

  test('is restored by reconnect, which outlasts a controller that does not answer', async () => {
    bench.bleManager.dropLinks();
    bench.bleManager.setFault('dropReplies');
    setTimeout(() => bench.bleManager.setFault(null), 40000);
    expect(
      await advanceUntilSettled(bench.manager.reconnect({timeoutMs: 90000})),
    ).toHaveProperty('info');
  });

  test('stays lost when reconnect reaches its timeout', async () => {
    bench.bleManager.setInRange(SAMPLE.serial, false);
    expect(
      await advanceUntilSettled(bench.manager.reconnect({timeoutMs: 20000})),
    ).toBe('connectTimeout');
  });
});

describe('readSnapshot', () => {
  test('returns what changed in the controller', async () => {
    await bench.connect();
    await bench.controller.controls.setFirmware('1.79');
    expect((await bench.manager.readSnapshot()).info.firmware).toBe('1.79');
  });
});

describe('runExclusive', () => {
  const waitForTenSeconds = () =>
    new Promise((resolve) => setTimeout(resolve, 10000));

  beforeEach(() => bench.connect());

  test('pauses polling until the task ends', async () => {
    const pollCount = bench.countPolls();
    bench.manager.runExclusive(waitForTenSeconds);
    await jest.advanceTimersByTimeAsync(9999);
    expect(bench.countPolls()).toBe(pollCount);
    await jest.advanceTimersByTimeAsync(1);
    expect(bench.countPolls()).toBe(pollCount + 1);
  });

  test('refuses a write meanwhile', async () => {
    bench.manager.runExclusive(waitForTenSeconds);
    expect(await bench.writeSettings(EDITED_CONFIG)).toBe('busy');
  });

  test('frees the link when the task fails', async () => {
    await getOutcome(
      bench.manager.runExclusive(() =>
        Promise.reject(new Error('Task failed')),
      ),
    );
    expect(await bench.writeSettings(EDITED_CONFIG)).toHaveProperty('config');
  });
});
