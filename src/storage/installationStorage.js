import * as z from 'zod/mini';

import {locationSchema} from '../lighting/location';
import {defineSyncRecordSchema, sharedDocumentSchema} from './syncRecordSchema';

export const installationSchema = z
  .extend(sharedDocumentSchema, {
    serial: z.string(),
    name: z.string(),
    lat: z.nullable(locationSchema.shape.lat),
    lon: z.nullable(locationSchema.shape.lon),
    locationUpdatedAt: z.nullable(z.number()),
    photoUrl: z.nullable(z.string()),
  })
  .check(z.refine(({lat, lon}) => (lat === null) === (lon === null)));

const recordSchema = z.extend(defineSyncRecordSchema(installationSchema), {
  // The device's photoUri when this phone last published it. It distinguishes a
  // photo removed here from one that is on another phone.
  publishedPhotoUri: z._default(z.nullable(z.string()), null),
});

export const createInstallationStorage = (recordStore) => {
  // Its ids are `<userId>/<deviceId>`.
  const allAccounts = recordStore.createCollection(
    'installation',
    recordSchema,
  );

  return {
    getAccountCollection: (userId) =>
      recordStore.createCollection(`installation/${userId}`, recordSchema),

    /** Removes every account's copy of a record, unless it has a pending write. */
    removeSyncedCopies: async (deviceId) => {
      const ids = await allAccounts.getIds();
      const recordsById = await allAccounts.getMany(
        ids.filter((id) => id.endsWith(`/${deviceId}`)),
      );
      for (const [id, {syncState}] of Object.entries(recordsById)) {
        if (syncState === 'synced') {
          await allAccounts.remove(id);
        }
      }
    },
  };
};
