import {createSyncScheduler} from '../../src/firebase/syncScheduler';

let scheduler;
let runPass;

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  scheduler = createSyncScheduler();
  runPass = jest.fn(async () => false);
});

afterEach(() => jest.useRealTimers());

test('the retry delay doubles from 2 s up to 5 min', async () => {
  const startTimesS = [];
  scheduler.start(async () => {
    startTimesS.push(Date.now() / 1000);
    return true;
  });
  await jest.advanceTimersByTimeAsync(1200000);
  expect(startTimesS).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('a success resets the retry delay', async () => {
  runPass.mockResolvedValueOnce(true).mockResolvedValueOnce(true);
  scheduler.start(runPass);
  await jest.advanceTimersByTimeAsync(60000);
  runPass.mockClear().mockResolvedValueOnce(true);
  scheduler.requestPass();
  await jest.advanceTimersByTimeAsync(2000);
  expect(runPass).toHaveBeenCalledTimes(2);
});

test('requests during a pass share one further pass', async () => {
  runPass.mockImplementationOnce(async () => {
    scheduler.requestPass();
    scheduler.requestPass({isManual: true});
    scheduler.requestPass();
  });
  scheduler.start(runPass);
  await jest.runAllTimersAsync();
  expect(runPass.mock.calls).toEqual([[{isManual: false}], [{isManual: true}]]);
});

test('stopping leaves no timer', async () => {
  scheduler.start(runPass.mockResolvedValue(true));
  await jest.advanceTimersByTimeAsync(0);
  scheduler.stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a pass that throws does not block the next one', async () => {
  scheduler.start(runPass.mockRejectedValueOnce(new Error('Defect')));
  await expect(scheduler.requestPass()).rejects.toThrow('Defect');
  await scheduler.requestPass();
  expect(runPass).toHaveBeenCalledTimes(2);
});
