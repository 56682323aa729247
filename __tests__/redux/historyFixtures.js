import {createFakeServices} from '../../dev/createFakeServices';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getDeviceId} from '../../src/controller/controllerCode';
import {connectDevice} from '../../src/redux/actions/connectionActions';
import {signIn} from '../../src/redux/actions/sessionActions';
import {writeConfig} from '../../src/redux/actions/writeActions';
import {startStore} from '../support/startStore';

const SETTLE_MS = 30000;

/** A store whose `run` dispatches and advances the fake timers. */
export const createTimedStore = async (services) => {
  const store = await startStore(services);
  const run = async (action) => {
    const result = store.dispatch(action);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return result;
  };
  const storage = store.dispatch((dispatch, getState, extra) => extra.storage);
  return {...store, run, storage};
};

/** Starts fake timers at 19:00 on 12 January 2027, then a store with new fakes. */
export const startTimedStore = async (prepareServices) => {
  jest.useFakeTimers({now: new Date(2027, 0, 12, 19)});
  const services = createFakeServices();
  await prepareServices?.(services);
  return createTimedStore(services);
};

export const signInAsStaff = (store) => store.run(signIn(TEST_LOGINS.staff));

/** Resolves to the device's id. */
export const connectSample = async (store, {serial, key}) => {
  await store.run(connectDevice({serial, key}));
  return getDeviceId(serial);
};

export const changeStartLevel = (config, level) => ({
  ...config,
  start: {...config.start, level},
});

/** Writes the connected sample's config with another start level. */
export const writeStartLevel = (store, sample, level) =>
  store.run(
    writeConfig({
      deviceId: getDeviceId(sample.serial),
      config: changeStartLevel(sample.config, level),
      source: 'edit',
    }),
  );
