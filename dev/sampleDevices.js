import {getDeviceId} from '../src/controller/controllerCode';
import {createStorage} from '../src/storage/createStorage';
import {SAMPLE_CONTROLLERS} from './sampleControllers';

const STREETS = [
  'Mill Road',
  'Church Lane',
  'Müllerstraße',
  'Harbour Quay',
  'Station Approach',
  'Avenue des Tilleuls',
  'Ring Road North',
];
const VISIT_INTERVAL_MS = 50 * 60 * 1000;

const createSampleDevice = (index, now) => {
  const serial = `PX-2700-${String(index).padStart(5, '0')}`;
  const lastConnectedAt = now - index * VISIT_INTERVAL_MS;
  return {
    ...SAMPLE_CONTROLLERS[index % SAMPLE_CONTROLLERS.length].info,
    id: getDeviceId(serial),
    serial,
    isDemo: false,
    name: `${STREETS[index % STREETS.length]} ${Math.floor(index / STREETS.length) + 1}`,
    lastConnectedAt,
    photoUri: null,
    pendingPhoto: null,
    lat: 52.5 + index / 1e5,
    lon: 13.4 - index / 1e5,
    locationUpdatedAt: lastConnectedAt,
    isLocationUnwritten: false,
    isStartTimersPending: false,
  };
};

/** Stores `count` devices with their configs. The app shows them after a restart. */
export const storeSampleDevices = async ({keyValueStorage, clock}, count) => {
  const storage = createStorage({keyValueStorage});
  for (let index = 0; index < count; index++) {
    const device = createSampleDevice(index, clock.now());
    await storage.devices.set(device.id, device);
    await storage.configs.set(device.id, {
      config: SAMPLE_CONTROLLERS[index % SAMPLE_CONTROLLERS.length].config,
      location: {lat: device.lat, lon: device.lon},
      readAt: device.lastConnectedAt,
    });
  }
};
