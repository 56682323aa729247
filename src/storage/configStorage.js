import * as z from 'zod/mini';

import {configShapeSchema} from '../lighting/configSchema';
import {storedConfigSchema} from './storedConfigSchema';

const cachedConfigSchema = z.object({
  config: storedConfigSchema,
  location: z.nullable(z.object({lat: z.number(), lon: z.number()})),
  readAt: z.number(),
});

// An edited config may hold the text of an invalid number field, so only the
// structure that the editors index into is checked.
const sectionSchema = z.looseObject({});
const draftSchema = z.object({
  baseConfig: configShapeSchema,
  config: z.looseObject({
    start: sectionSchema,
    timers: z.array(sectionSchema),
    sensor: sectionSchema,
    temp: sectionSchema,
    insectDim: sectionSchema,
    daylightGate: sectionSchema,
    pst: sectionSchema,
  }),
});

/** The config and location last read from each controller, by device id. */
export const createConfigStorage = (recordStore) =>
  recordStore.createCollection('config', cachedConfigSchema);

/** Unwritten edits and the config that they started from, by device id. */
export const createDraftStorage = (recordStore) =>
  recordStore.createCollection('draft', draftSchema);
