import * as z from 'zod/mini';

import {KIND_LABELS} from '../lighting/infoSchema';

const isNumberOrNull = (value) => value === null || typeof value === 'number';

// One predicate, because every device is checked at start-up, and an object
// schema doubles the load time of 5,000 devices in an interpreter.
const isDevice = (record) =>
  typeof record?.id === 'string' &&
  typeof record.serial === 'string' &&
  typeof record.name === 'string' &&
  typeof record.isDemo === 'boolean' &&
  record.kind in KIND_LABELS &&
  typeof record.firmware === 'string' &&
  typeof record.powerW === 'number' &&
  typeof record.channel === 'number' &&
  Array.isArray(record.inputs) &&
  typeof record.cctMinK === 'number' &&
  typeof record.cctMaxK === 'number' &&
  isNumberOrNull(record.lastConnectedAt) &&
  (record.photoUri === null || typeof record.photoUri === 'string') &&
  typeof record.pendingPhoto === 'object' &&
  isNumberOrNull(record.lat) &&
  typeof record.lon === typeof record.lat &&
  isNumberOrNull(record.locationUpdatedAt) &&
  typeof record.isLocationUnwritten === 'boolean' &&
  typeof record.isStartTimersPending === 'boolean';

export const createDeviceStorage = (recordStore) =>
  recordStore.createCollection('device', z.custom(isDevice));
