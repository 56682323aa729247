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
  // Identifies the latest attempt at this pole.
  attemptId: z.nullable(z.string()),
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

const createAccountCollection = (recordStore, userId) => {
  const batches = recordStore.createCollection(`batch/${userId}`, batchSchema);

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

export const createBatchStorage = (recordStore) => {
  // Its ids are `<userId>/<batchId>`.
  const allAccounts = recordStore.createCollection('batch', batchSchema);

  return {
    getAccountCollection: (userId) =>
      createAccountCollection(recordStore, userId),

    /** Removes the device's fix from the batches of every account. */
    removeFixes: async (deviceId) => {
      for (const recordId of await allAccounts.getIds()) {
        const batch = await allAccounts.get(recordId);
        const pole = batch?.poles.find(({id}) => id === deviceId);
        if (pole?.fix) {
          pole.fix = null;
          await allAccounts.set(recordId, batch);
        }
      }
    },
  };
};
