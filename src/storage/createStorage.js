import {createBatchStorage} from './batchStorage';
import {createConfigStorage, createDraftStorage} from './configStorage';
import {createControllerKeyStorage} from './controllerKeyStorage';
import {createDemoStorage} from './demoStorage';
import {createDeviceStorage} from './deviceStorage';
import {createFirmwareStorage} from './firmwareStorage';
import {createHistoryStorage} from './historyStorage';
import {createInstallationStorage} from './installationStorage';
import {createProfileStorage} from './profileStorage';
import {createRecordStore} from './recordStore';
import {createSessionStorage} from './sessionStorage';

export const createStorage = ({
  keyValueStorage,
  secureStorage,
  demoStateSchema,
  onCorruptRecord,
}) => {
  const recordStore = createRecordStore({keyValueStorage, onCorruptRecord});
  return {
    devices: createDeviceStorage(recordStore),
    configs: createConfigStorage(recordStore),
    drafts: createDraftStorage(recordStore),
    demo: createDemoStorage(recordStore, demoStateSchema),
    session: createSessionStorage(recordStore),
    profiles: createProfileStorage(recordStore),
    installations: createInstallationStorage(recordStore),
    firmware: createFirmwareStorage(recordStore),
    history: createHistoryStorage(recordStore),
    batches: createBatchStorage(recordStore),
    controllerKeys: createControllerKeyStorage(secureStorage),
  };
};
