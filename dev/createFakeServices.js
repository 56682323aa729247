import {FakeBattery} from './FakeBattery';
import {FakeBleManager} from './FakeBleManager';
import {FakeClock} from './FakeClock';
import {FakeDownloads} from './FakeDownloads';
import {FakeFirebaseBackend} from './FakeFirebaseBackend';
import {FakeHaptics} from './FakeHaptics';
import {FakeKeepAwake} from './FakeKeepAwake';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeNetwork} from './FakeNetwork';
import {FakePermissions} from './FakePermissions';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakePhotoStore} from './FakePhotoStore';
import {FakePosition} from './FakePosition';
import {FakeSecureStorage} from './FakeSecureStorage';
import {FakeSharing} from './FakeSharing';
import {createSampleControllers} from './sampleControllers';

/**
 * The services of index.js as fakes, without `components`. `samples` defines
 * the simulated controllers and `controllerStorage` is their memory; any other
 * option replaces the service of that name. For tests and the preview, the
 * result also has `bleManager` and `controllers`.
 */
export const createFakeServices = ({
  samples,
  controllerStorage = new FakeKeyValueStorage(),
  clock = new FakeClock(),
  ...replacedServices
} = {}) => {
  const controllers = createSampleControllers({
    clock,
    keyValueStorage: controllerStorage,
    samples,
  });
  const bleManager = new FakeBleManager({controllers});
  return {
    bleManager,
    controllers,
    clock,
    getBleManager: () => bleManager,
    battery: new FakeBattery(),
    downloads: new FakeDownloads({}),
    firebase: new FakeFirebaseBackend(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    keyValueStorage: new FakeKeyValueStorage(),
    network: new FakeNetwork(),
    permissions: new FakePermissions(),
    photoPicker: new FakePhotoPicker(),
    photoStore: new FakePhotoStore(),
    position: new FakePosition({clock}),
    secureStorage: new FakeSecureStorage(),
    sharing: new FakeSharing(),
    ...replacedServices,
  };
};
