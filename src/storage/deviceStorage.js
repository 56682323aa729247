import * as z from 'zod/mini';

import {infoSchema} from '../lighting/infoSchema';

const deviceSchema = z.extend(infoSchema, {
  id: z.string(),
  serial: z.string(),
  isDemo: z.boolean(),
  name: z.string(),
  lastConnectedAt: z.nullable(z.number()),
  photoUri: z.nullable(z.string()),
  lat: z.nullable(z.number()),
  lon: z.nullable(z.number()),
  locationUpdatedAt: z.nullable(z.number()),
  isLocationUnwritten: z.boolean(),
  isStartTimersPending: z.boolean(),
});

export const createDeviceStorage = (recordStore) =>
  recordStore.createCollection('device', deviceSchema);
