import * as z from 'zod/mini';

import {configShapeSchema} from '../lighting/configSchema';

const RELEASE_LIST_ID = 'all';

const releaseListSchema = z.object({
  releases: z.array(
    z.object({
      version: z.string(),
      kinds: z.array(z.string()),
      fileUrl: z.string(),
      sizeBytes: z.int(),
      sha256: z.string(),
    }),
  ),
  listedAt: z.number(),
});

const downloadSchema = z.object({downloadedAt: z.number()});

const pendingUpdateSchema = z.object({
  imageHash: z.string(),
  fromVersion: z.string(),
  toVersion: z.string(),
  // The settings before the update; null if they are unknown.
  config: z.nullable(configShapeSchema),
});

/** `downloads` is keyed by the release's sha256, `pendingUpdates` by device id. */
export const createFirmwareStorage = (recordStore) => {
  const releaseLists = recordStore.createCollection(
    'firmwareReleases',
    releaseListSchema,
  );
  return {
    getReleaseList: () => releaseLists.get(RELEASE_LIST_ID),
    setReleaseList: (list) => releaseLists.set(RELEASE_LIST_ID, list),
    downloads: recordStore.createCollection('firmwareDownload', downloadSchema),
    pendingUpdates: recordStore.createCollection(
      'pendingUpdate',
      pendingUpdateSchema,
    ),
  };
};
