import {createBleConnector} from '../controller/bleTransport';
import {createConnectionManager} from '../controller/connectionManager';
import {createSyncScheduler} from '../firebase/syncScheduler';
import {
  DEMO_INFO,
  DEMO_KEY,
  DEMO_SERIAL,
  createDemoConfig,
} from '../simulator/demoDevice';
import {createSimulatedController} from '../simulator/simulatedController';
import {simulatorStateSchema} from '../simulator/simulatorState';
import {createStorage} from '../storage/createStorage';

/** The thunks' extra argument: the injected `services` and what is built on them. */
export const createThunkServices = (services, {onCorruptRecord}) => {
  const {clock, getBleManager, keyValueStorage, secureStorage} = services;
  const storage = createStorage({
    keyValueStorage,
    secureStorage,
    demoStateSchema: simulatorStateSchema,
    onCorruptRecord,
  });

  let demoController = null;
  const getDemoController = () => {
    demoController ??= createSimulatedController({
      serial: DEMO_SERIAL,
      key: DEMO_KEY,
      info: DEMO_INFO,
      config: createDemoConfig(),
      clock,
      storage: storage.demo,
    });
    return demoController;
  };

  return {
    ...services,
    storage,
    getDemoController,
    bleConnector: createBleConnector(getBleManager),
    connectionManager: createConnectionManager({clock}),
    syncScheduler: createSyncScheduler(),
  };
};
