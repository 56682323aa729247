import {MINUTE_MS} from '../src/lighting/calendar';
import {createDefaultConfig} from '../src/lighting/defaultConfig';
import {createConfigStorage} from '../src/storage/configStorage';
import {createDeviceStorage} from '../src/storage/deviceStorage';
import {createHistoryConfigs} from '../src/storage/historyConfigs';
import {createHistoryIndex} from '../src/storage/historyIndex';
import {
  PAGE_SIZE,
  createEntryId,
  createHistoryPages,
} from '../src/storage/historyPages';
import {createRecordStore} from '../src/storage/recordStore';
import {TEST_LOGINS} from './testLogins';

const ENTRY_INTERVAL_MS = 24 * MINUTE_MS;
const FAILURE_INTERVAL = 17;

// Resolves to the fields that all sample entries of each stored device share.
const createEntryTemplates = async (recordStore) => {
  const configs = createHistoryConfigs(recordStore);
  const devices = await createDeviceStorage(recordStore).getAll();
  const cachedConfigs = await createConfigStorage(recordStore).getAll();
  const beforeId = await configs.add(createDefaultConfig());
  const configIdsByJson = {};
  const templates = [];
  for (const {id, serial, name, firmware} of Object.values(devices)) {
    const {config} = cachedConfigs[id];
    const json = JSON.stringify(config);
    configIdsByJson[json] ??= await configs.add(config);
    templates.push({
      userEmail: TEST_LOGINS.staff.email,
      deviceId: id,
      serial,
      deviceName: name,
      firmware,
      type: 'write',
      source: 'batch',
      beforeId,
      afterId: configIdsByJson[json],
      profileName: 'Residential street',
      replacedSerial: null,
    });
  }
  return templates;
};

/**
 * Fills an empty history with `entryCount` writes in the stored format. They go
 * in turn to the devices of `storeSampleDevices`, 60 a day until now, and every
 * 17th fails. The app shows them after a restart.
 */
export const storeSampleHistory = async (
  {keyValueStorage, clock},
  entryCount,
) => {
  const recordStore = createRecordStore({keyValueStorage});
  const pages = createHistoryPages(recordStore);
  const templates = await createEntryTemplates(recordStore);
  const startTime = clock.now() - (entryCount - 1) * ENTRY_INTERVAL_MS;

  const createEntry = (pageIndex, offset) => {
    const entryIndex = pageIndex * PAGE_SIZE + offset;
    const time = startTime + entryIndex * ENTRY_INTERVAL_MS;
    const isFailed = (entryIndex + 1) % FAILURE_INTERVAL === 0;
    return {
      id: createEntryId(pageIndex, offset, time),
      time,
      ...templates[entryIndex % templates.length],
      errorCode: isFailed ? 'disconnected' : null,
      startTimers: isFailed ? null : 'notNeeded',
    };
  };

  for (let pageIndex = 0; pageIndex * PAGE_SIZE < entryCount; pageIndex++) {
    const length = Math.min(PAGE_SIZE, entryCount - pageIndex * PAGE_SIZE);
    await pages.write(
      pageIndex,
      Array.from({length}, (_, offset) => createEntry(pageIndex, offset)),
    );
  }
  await createHistoryIndex(recordStore, pages).rebuild();
};
