import * as z from 'zod/mini';

import {configShapeSchema} from '../lighting/configSchema';

const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  timestamp: z.number(),
});

const choicesSchema = z.object({
  shouldKeepName: z.boolean(),
  shouldKeepLocation: z.boolean(),
  shouldKeepWiring: z.boolean(),
});

const poleSchema = z.object({
  // The device's id.
  id: z.string(),
  serial: z.string(),
  name: z.string(),
  poleNumber: z.nullable(z.number()),
  scannedAt: z.number(),
  fix: z.nullable(fixSchema),
  // False as long as no connection to the controller has succeeded.
  hasConnected: z.boolean(),
  // Null until the user has confirmed this pole's conflicts and limitations.
  choices: z.nullable(choicesSchema),
  result: z.enum(['pending', 'saved', 'failed', 'skipped']),
  errorCode: z.nullable(z.string()),
  message: z.nullable(z.string()),
  note: z.nullable(z.string()),
  historyEntryId: z.nullable(z.string()),
});

const batchSchema = z.object({
  // A decimal integer, greater than that of every earlier batch.
  id: z.string(),
  profileId: z.string(),
  profileName: z.string(),
  config: configShapeSchema,
  includeWiring: z.boolean(),
  streetName: z.nullable(z.string()),
  nextPoleNumber: z.nullable(z.number()),
  poleStep: z.nullable(z.number()),
  startedAt: z.number(),
  finishedAt: z.nullable(z.number()),
  poles: z.array(poleSchema),
});

export const createBatchStorage = (recordStore) => {
  const batches = recordStore.createCollection('batch', batchSchema);

  /** Resolves to the newest `count` batches, and whether older ones exist. */
  const getNewest = async (count) => {
    const ids = (await batches.getIds()).sort((a, b) => b - a);
    const newestIds = ids.slice(0, count);
    const batchesById = await batches.getMany(newestIds);
    return {
      batches: newestIds.flatMap((id) => batchesById[id] ?? []),
      hasOlderBatches: ids.length > count,
    };
  };

  return {...batches, getNewest};
};
