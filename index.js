// Must come first: it installs crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {getReactNativePersistence} from 'firebase/auth';

import App from './App';
import {firebaseOptions} from './firebase.config';
import {createFirebaseBackend} from './src/firebase/backend';
import {battery} from './src/native/battery';
import {getBleManager} from './src/native/bluetooth';
import {clock} from './src/native/clock';
import DateTimePicker from './src/native/DateTimePicker';
import {downloads} from './src/native/downloads';
import {haptics} from './src/native/haptics';
import {keepAwake} from './src/native/keepAwake';
import {network} from './src/native/network';
import {permissions} from './src/native/permissions';
import {photoPicker} from './src/native/photoPicker';
import {photoStore} from './src/native/photoStore';
import {position} from './src/native/position';
import QrCamera from './src/native/QrCamera';
import {secureStorage} from './src/native/secureStorage';
import {sharing} from './src/native/sharing';

const services = {
  battery,
  clock,
  downloads,
  getBleManager,
  haptics,
  keepAwake,
  keyValueStorage: AsyncStorage,
  network,
  permissions,
  photoPicker,
  photoStore,
  position,
  secureStorage,
  sharing,
  firebase:
    firebaseOptions &&
    createFirebaseBackend({
      options: firebaseOptions,
      createPersistence: () => getReactNativePersistence(secureStorage),
    }),
  components: {DateTimePicker, QrCamera},
};

const Root = () => <App services={services} />;

registerRootComponent(Root);
