import {createEmulatorBackend} from '../../../dev/createEmulatorBackend';
import {createFakeServices} from '../../../dev/createFakeServices';
import {FakeKeyValueStorage} from '../../../dev/FakeKeyValueStorage';
import {FakeSecureStorage} from '../../../dev/FakeSecureStorage';
// Node resolves firebase/auth to a build that lacks this export.
import {getReactNativePersistence} from '../../../node_modules/@firebase/auth/dist/rn';
import {
  restoreSession,
  signIn,
  signOut,
} from '../../../src/redux/actions/sessionActions';
import {requestSync} from '../../../src/redux/actions/syncActions';
import {devicesLoaded} from '../../../src/redux/reducers/deviceReducer';
import {createAppStore} from '../../../src/redux/store';
import {startFaultProxy} from './faultProxy';

const runningPhones = new Set();

// The SDK's key contains the app name, which differs for each backend here.
const createTokenStorage = (secureStorage) => {
  const removeAppName = (key) => key.replace(/emulator-\d+/, '');
  return {
    getItem: (key) => secureStorage.getItem(removeAppName(key)),
    setItem: (key, value) => secureStorage.setItem(removeAppName(key), value),
    removeItem: (key) => secureStorage.removeItem(removeAppName(key)),
  };
};

const copyStorage = ({entries}) =>
  Object.assign(new FakeKeyValueStorage(), {entries: new Map(entries)});

/** The real store and Firebase SDK behind a fault proxy, after start-up. */
export const startPhone = async ({
  isOnline = true,
  keyValueStorage = new FakeKeyValueStorage(),
  keychain = new FakeKeyValueStorage(),
  devices = {},
  configureProxy,
} = {}) => {
  const proxy = await startFaultProxy();
  configureProxy?.(proxy);
  const secureStorage = new FakeSecureStorage({backingStorage: keychain});
  const services = createFakeServices({
    keyValueStorage,
    secureStorage,
    firebase: createEmulatorBackend({
      ports: proxy.ports,
      createPersistence: () =>
        getReactNativePersistence(createTokenStorage(secureStorage)),
    }),
  });
  services.network.setOnline(isOnline);
  const {dispatch, getState} = createAppStore(services);

  const phone = {
    ...services,
    keychain,
    proxy,
    dispatch,
    select: (selector, ...args) => selector(getState(), ...args),
    sync: () => dispatch(requestSync()),
    signIn: async (account) => {
      expect(await dispatch(signIn(account))).toEqual({error: null});
      await phone.sync();
    },
    stop: async () => {
      runningPhones.delete(phone);
      proxy.close();
      await dispatch(signOut());
    },
    /** Resolves to a new app instance with what this one has stored so far. */
    restart: async (options) => {
      const storedData = {
        keyValueStorage: copyStorage(keyValueStorage),
        keychain: copyStorage(keychain),
        devices: getState().devices,
      };
      await phone.stop();
      return startPhone({...storedData, ...options});
    },
  };
  runningPhones.add(phone);
  dispatch(devicesLoaded(devices));
  await dispatch(restoreSession());
  return phone;
};

export const startSignedInPhone = async (account) => {
  const phone = await startPhone();
  await phone.signIn(account);
  return phone;
};

/** Stops the phones after each test. Timers run in real time and can be advanced. */
export const setUpPhones = () => {
  beforeEach(() => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: [
        'Date',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
      ],
    });
  });
  afterEach(async () => {
    await Promise.all([...runningPhones].map((phone) => phone.stop()));
    jest.useRealTimers();
  });
};

/** Polls `isDone` until it is truthy; Jest's timeout bounds the wait. */
export const waitUntil = async (isDone) => {
  while (!(await isDone())) {
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
};
