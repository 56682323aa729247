import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {browserLocalPersistence} from 'firebase/auth';

import App from '../App';
import FakeDateTimePicker from './FakeDateTimePicker';
import {createFakeCamera} from './FakeQrCamera';
import {FakeSecureStorage} from './FakeSecureStorage';
import {FakeSharing} from './FakeSharing';
import {createEmulatorBackend} from './createEmulatorBackend';
import {createFakeServices} from './createFakeServices';
import PreviewPage from './preview/PreviewPage';
import {downloadSharedFile} from './preview/downloadSharedFile';
import {storeSampleDevices} from './sampleDevices';
import {storeSampleHistory} from './sampleHistory';

const camera = createFakeCamera();
const services = createFakeServices({
  camera,
  controllerStorage: AsyncStorage,
  keyValueStorage: AsyncStorage,
  secureStorage: new FakeSecureStorage({backingStorage: AsyncStorage}),
  sharing: new FakeSharing({onShare: downloadSharedFile}),
  firebase: createEmulatorBackend({
    createPersistence: () => browserLocalPersistence,
  }),
  components: {QrCamera: camera.QrCamera, DateTimePicker: FakeDateTimePicker},
});

// Browser tests and screenshot scenes control the fakes through these.
window.services = services;
window.storeSampleDevices = (count) => storeSampleDevices(services, count);
window.storeSampleHistory = (count) => storeSampleHistory(services, count);

const Root = () => (
  <PreviewPage services={services}>
    <App services={services} />
  </PreviewPage>
);

registerRootComponent(Root);
