import {registerRootComponent} from 'expo';

import {FakeBattery} from '../../dev/FakeBattery';
import {FakeClock} from '../../dev/FakeClock';
import {FakeDownloads} from '../../dev/FakeDownloads';
import {FakeHaptics} from '../../dev/FakeHaptics';
import {FakeKeepAwake} from '../../dev/FakeKeepAwake';
import {FakeNetwork} from '../../dev/FakeNetwork';
import {FakePermissions} from '../../dev/FakePermissions';
import {FakePhotoPicker} from '../../dev/FakePhotoPicker';
import {FakePhotoStore} from '../../dev/FakePhotoStore';
import {FakePosition} from '../../dev/FakePosition';
import {FakeSecureStorage} from '../../dev/FakeSecureStorage';
import {FakeSharing} from '../../dev/FakeSharing';
import '../../index';

jest.mock('../../App', () => 'App');
jest.mock('../../firebase.config', () => ({firebaseOptions: {apiKey: 'key'}}));
jest.mock('../../src/firebase/backend', () => ({
  createFirebaseBackend: (parameters) => parameters,
}));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: (storage) => ({storage}),
}));
jest.mock('expo', () => ({registerRootComponent: jest.fn()}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-keychain', () => ({ACCESSIBLE: {}, STORAGE_TYPE: {}}));
jest.mock('react-native-permissions', () => ({PERMISSIONS: {}}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-battery', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native-ble-plx', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const [Root] = registerRootComponent.mock.lastCall;
const {services} = Root().props;

const FAKES = {
  battery: new FakeBattery(),
  clock: new FakeClock(),
  downloads: new FakeDownloads(),
  haptics: new FakeHaptics(),
  keepAwake: new FakeKeepAwake(),
  network: new FakeNetwork(),
  permissions: new FakePermissions(),
  photoPicker: new FakePhotoPicker(),
  photoStore: new FakePhotoStore(),
  position: new FakePosition({clock: new FakeClock()}),
  secureStorage: new FakeSecureStorage(),
  sharing: new FakeSharing(),
};

// A fake's `set...` functions are test controls, except the storage's setItem.
const listServiceFunctions = (service) =>
  Object.keys(service)
    .filter((name) => typeof service[name] === 'function')
    .filter((name) => !/^set(?!Item$)/.test(name))
    .sort();

test.each(Object.keys(FAKES))(
  'the %s adapter has the same functions as its fake',
  (name) => {
    expect(listServiceFunctions(services[name])).toEqual(
      listServiceFunctions(FAKES[name]),
    );
  },
);

test('Firebase stores its tokens in the keychain', () => {
  expect(services.firebase.createPersistence().storage).toBe(
    services.secureStorage,
  );
});
