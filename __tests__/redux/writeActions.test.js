import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {changeTimerMode, createTimer} from '../../src/lighting/defaultConfig';
import {
  endLiveControl,
  setOverride,
} from '../../src/redux/actions/commandActions';
import {setDeviceLocation} from '../../src/redux/actions/locationActions';
import {writeConfig} from '../../src/redux/actions/writeActions';
import {selectOverride} from '../../src/redux/reducers/connectionReducer';
import {selectDeviceById} from '../../src/redux/reducers/deviceReducer';
import {selectStatus} from '../../src/redux/reducers/statusReducer';
import {advanceUntilSettled, connectSample} from '../support/connectSample';
import {startStore} from '../support/startStore';

// Firmware 1.81 needs the start-timers command.
const SAMPLE = SAMPLE_CONTROLLERS[1];
const SUNSET_CONFIG = {
  ...SAMPLE.config,
  timers: [changeTimerMode(createTimer('sunset'), 'sunset')],
};
const LAMP_OFF = {level: 0, cctK: 3000, fadeS: 0};

let store;
let deviceId;

const run = (action) => advanceUntilSettled(store.dispatch(action));
const createWrite = (config) => writeConfig({deviceId, config, source: 'edit'});
const isStartTimersPending = () =>
  selectDeviceById(store.getState(), deviceId).isStartTimersPending;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startStore();
  deviceId = await connectSample(store, SAMPLE);
  await run(setDeviceLocation(deviceId, {lat: 52.52, lon: 13.405}));
});
afterEach(() => jest.clearAllTimers());

test('a write ends live control', async () => {
  await run(setOverride(LAMP_OFF));

  await run(createWrite(SAMPLE.config));

  expect(selectOverride(store.getState())).toBeNull();
});

test('an override requested during a write can still be ended', async () => {
  const {bleManager, controllers} = store.services;
  bleManager.setFault('delayReplies');
  const write = store.dispatch(createWrite(SUNSET_CONFIG));
  while (controllers[1].getState().config.timers.length === 0) {
    await jest.advanceTimersByTimeAsync(100);
  }
  await run(setOverride(LAMP_OFF));
  await advanceUntilSettled(write);

  await run(endLiveControl());
  await jest.advanceTimersByTimeAsync(5000);

  expect(selectStatus(store.getState()).isOverridden).toBe(false);
});

test('an override whose end is not confirmed closes the link', async () => {
  await run(setOverride(LAMP_OFF));
  store.services.bleManager.setFault('dropReplies');

  await run(endLiveControl());

  expect(store.services.bleManager.countLinks()).toBe(0);
});

test('sun timers that arrived in an interrupted write are marked as not started', async () => {
  store.services.bleManager.setFault('disconnectAfterWrite');
  await run(createWrite(SUNSET_CONFIG));
  store.services.bleManager.setFault(null);

  await connectSample(store, SAMPLE);

  expect(isStartTimersPending()).toBe(true);
});

test('the mark clears when the controller turns out to hold no sun timer', async () => {
  store.services.bleManager.setFault('disconnectOnWrite');
  await run(createWrite(SUNSET_CONFIG));
  store.services.bleManager.setFault(null);

  await connectSample(store, SAMPLE);

  expect(isStartTimersPending()).toBe(false);
});
