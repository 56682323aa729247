import {getDeviceId} from '../src/controller/controllerCode';
import {MINUTE_MS} from '../src/lighting/calendar';
import {createDefaultConfig, createTimer} from '../src/lighting/defaultConfig';
import {createHistoryConfigs} from '../src/storage/historyConfigs';
import {createHistoryIndex} from '../src/storage/historyIndex';
import {
  PAGE_SIZE,
  createEntryId,
  createHistoryPages,
} from '../src/storage/historyPages';
import {createRecordStore} from '../src/storage/recordStore';

const ENTRY_INTERVAL_MS = 24 * MINUTE_MS;
const FAILURE_INTERVAL = 17;

/** Differs for each `variant` from 0 to 3599. */
export const createSampleConfig = (variant) => {
  const config = createDefaultConfig();
  return {
    ...config,
    dt8: true,
    sensor: {
      ...config.sensor,
      enabled: true,
      holdS: 1 + ((variant + 89) % 3600),
    },
    timers: [
      {mode: 'sunset', time: null, offsetMin: 10, level: 100},
      {time: '22:00', level: 40, cctK: 2200},
      {time: '05:00', level: 70},
      {mode: 'sunrise', time: null, offsetMin: -10, level: 0},
    ].map((fields, index) => ({...createTimer(`timer-${index}`), ...fields})),
  };
};

/** Returns `deviceCount` device records, 100 to a street. */
export const createSampleDevices = (deviceCount, lastConnectedAt) =>
  Array.from({length: deviceCount}, (_, index) => {
    const serial = `PX-2640-${`${index + 1}`.padStart(5, '0')}`;
    const streetIndex = Math.floor(index / 100);
    const street = streetIndex === 0 ? 'Lindenstraße' : `Weg ${streetIndex}`;
    return {
      id: getDeviceId(serial),
      serial,
      isDemo: false,
      name: `${street} ${(index % 100) + 1}`,
      kind: 'luminaire',
      firmware: index % 3 === 2 ? '1.80' : '1.82',
      powerW: 45,
      channel: 1,
      inputs: ['pir', 'ntc', 'pst'],
      cctMinK: 2200,
      cctMaxK: 6500,
      lastConnectedAt,
      photoUri: null,
      lat: 52.5 + streetIndex * 0.002,
      lon: 13.39 + (index % 100) * 0.0004,
      locationUpdatedAt: lastConnectedAt,
      isLocationUnwritten: false,
      isStartTimersPending: false,
    };
  });

/**
 * Fills an empty history with `entryCount` writes in the stored format, a page
 * at a time. The writes go to `devices` in turn, 60 a day until `endTime`, and
 * every 17th fails. Device `n` gets `createSampleConfig(n % configCount)`.
 * Call it before the app first uses its history.
 */
export const fillSampleHistory = async (
  keyValueStorage,
  {entryCount, devices, endTime, configCount = 20},
) => {
  const recordStore = createRecordStore({keyValueStorage});
  const pages = createHistoryPages(recordStore);
  const configs = createHistoryConfigs(recordStore);
  const beforeId = await configs.add(createDefaultConfig());
  const afterIds = [];
  for (let variant = 0; variant < configCount; variant++) {
    afterIds.push(await configs.add(createSampleConfig(variant)));
  }

  const createEntry = (entryIndex) => {
    const deviceIndex = entryIndex % devices.length;
    const device = devices[deviceIndex];
    const time = endTime - (entryCount - 1 - entryIndex) * ENTRY_INTERVAL_MS;
    const isFailed = (entryIndex + 1) % FAILURE_INTERVAL === 0;
    return {
      id: createEntryId(
        Math.floor(entryIndex / PAGE_SIZE),
        entryIndex % PAGE_SIZE,
        time,
      ),
      time,
      userEmail: 'technician@example.com',
      deviceId: device.id,
      serial: device.serial,
      deviceName: device.name,
      firmware: device.firmware,
      type: 'write',
      source: 'batch',
      beforeId,
      afterId: afterIds[deviceIndex % configCount],
      errorCode: isFailed ? 'disconnected' : null,
      startTimers: isFailed ? null : 'notNeeded',
      profileName: 'Residential street',
      replacedSerial: null,
    };
  };

  for (let start = 0; start < entryCount; start += PAGE_SIZE) {
    const length = Math.min(PAGE_SIZE, entryCount - start);
    await pages.write(
      start / PAGE_SIZE,
      Array.from({length}, (_, offset) => createEntry(start + offset)),
    );
  }
  await createHistoryIndex(recordStore, pages).rebuild();
};
