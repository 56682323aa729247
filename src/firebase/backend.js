import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {createAuthentication} from './authentication';
import {createDocumentStore} from './documentStore';
import {listFirmware} from './firmwareReleases';

/**
 * The `firebase` service. The SDK is initialised on first use, so a guest causes
 * no request. Every call times out after 15 s and rejects with a BackendError.
 *
 * `createPersistence()` returns the Auth persistence that stores the tokens.
 * `configureSdk({auth, firestore, functions})` runs before the first request.
 * `appName` separates several backends in one process.
 */
export const createFirebaseBackend = ({
  options,
  createPersistence,
  configureSdk,
  appName,
}) => {
  let clients = null;

  const getClients = () => {
    if (clients === null) {
      // By default each failed request is logged with its data, locations included.
      setLogLevel('silent');
      const app = initializeApp(options, appName);
      const auth = initializeAuth(app, {persistence: createPersistence()});
      const firestore = getFirestore(app);
      const functions = getFunctions(app);
      configureSdk?.({auth, firestore, functions});
      clients = {
        authentication: createAuthentication(auth),
        documents: createDocumentStore(firestore),
        functions,
      };
    }
    return clients;
  };

  return {
    get authentication() {
      return getClients().authentication;
    },
    get documents() {
      return getClients().documents;
    },
    listFirmware: (kind) => listFirmware(getClients().functions, kind),
  };
};
