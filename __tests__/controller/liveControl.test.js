import {
  advanceUntilSettled,
  createTestBench,
  EDITED_CONFIG,
  getOutcome,
} from './testBench';

let bench;
beforeEach(async () => {
  bench = createTestBench();
  await bench.connect();
});

const setLevel = (level, fadeS = 0) =>
  bench.manager.setOverride({level, cctK: 3000, fadeS});

const readStatus = async () =>
  (await advanceUntilSettled(bench.manager.readSnapshot())).status;

test('polls every 2 s while the output is steady', async () => {
  await jest.advanceTimersByTimeAsync(10000);
  expect(bench.onStatus).toHaveBeenCalledTimes(5);
});

test('polls right after a command', async () => {
  await advanceUntilSettled(setLevel(25));
  expect(bench.getLastStatus()).toMatchObject({
    outputPct: 25,
    isOverridden: true,
  });
});

test('follows a fade in small steps', async () => {
  await setLevel(50, 2);
  await jest.advanceTimersByTimeAsync(2000);
  expect(bench.onStatus.mock.calls.map(([{outputPct}]) => outputPct)).toEqual([
    100, 95, 90, 85, 80, 75, 70, 65, 60, 55, 50,
  ]);
});

test('does not poll while polling is disabled', async () => {
  bench.manager.setPollingEnabled(false);
  await jest.advanceTimersByTimeAsync(10000);
  expect(bench.onStatus).not.toHaveBeenCalled();
});

test('polls at once when polling is enabled again', async () => {
  bench.manager.setPollingEnabled(false);
  bench.manager.setPollingEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(bench.onStatus).toHaveBeenCalledTimes(1);
});

test('sends only the first and the newest of many overrides', async () => {
  await advanceUntilSettled(
    Promise.all([10, 20, 30, 40].map((level) => setLevel(level))),
  );
  expect(bench.listWrites()).toEqual(['override', 'override']);
  expect(bench.getLastStatus().outputPct).toBe(40);
});

test('resolves a failed override once a newer one is accepted', async () => {
  bench.manager.setPollingEnabled(false);
  bench.bleManager.setFault('dropReplies');
  const first = setLevel(10);
  await jest.advanceTimersByTimeAsync(0);
  bench.bleManager.setFault(null);
  expect(await advanceUntilSettled(Promise.all([first, setLevel(20)]))).toEqual(
    [undefined, undefined],
  );
});

test('rejects an override that the controller refuses', async () => {
  expect(await getOutcome(setLevel(101))).toBe('rejected');
});

test('takes an override without a colour', async () => {
  await bench.manager.setOverride({level: 15, cctK: null, fadeS: 0});
  expect((await readStatus()).outputPct).toBe(15);
});

test('returns to automatic although an override was still waiting', async () => {
  await Promise.all([setLevel(10), setLevel(0), bench.manager.clearOverride()]);
  expect(await readStatus()).toMatchObject({
    outputPct: 100,
    isOverridden: false,
  });
});

test('lets a write end an override that was still waiting', async () => {
  bench.bleManager.setFault('delayReplies');
  setLevel(10);
  setLevel(0);
  await bench.writeSettings(EDITED_CONFIG);
  expect((await readStatus()).isOverridden).toBe(false);
});

test('ends an override when the link drops', async () => {
  await setLevel(0);
  bench.bleManager.dropLinks();
  expect((await bench.connect()).status).toMatchObject({
    outputPct: 100,
    isOverridden: false,
  });
});

test('shows the blinking of identify', async () => {
  await bench.manager.identify();
  await jest.advanceTimersByTimeAsync(3000);
  expect(bench.onStatus).toHaveBeenCalledWith(
    expect.objectContaining({outputPct: 0}),
  );
});
