import {connectAuthEmulator, inMemoryPersistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createFirebaseBackend} from '../src/firebase/backend';
import {HOST, PORTS, PROJECT_ID} from './emulators/settings';

let backendCount = 0;

/** The real `firebase` service, connected to the local emulators. */
export const createEmulatorBackend = ({
  createPersistence = () => inMemoryPersistence,
  ports = PORTS,
} = {}) => {
  backendCount += 1;
  return createFirebaseBackend({
    options: {apiKey: 'demo-key', projectId: PROJECT_ID},
    appName: `emulator-${backendCount}`,
    createPersistence,
    configureSdk: ({auth, firestore, functions}) => {
      connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, {
        disableWarnings: true,
      });
      connectFirestoreEmulator(firestore, HOST, ports.firestore);
      connectFunctionsEmulator(functions, HOST, ports.functions);
    },
  });
};
