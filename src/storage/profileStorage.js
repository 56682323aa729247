import * as z from 'zod/mini';

import {configSchema} from '../lighting/configSchema';
import {defineSyncRecordSchema, sharedDocumentSchema} from './syncRecordSchema';

export const MAX_PROFILE_NAME_LENGTH = 40;

export const profileNameSchema = z
  .string()
  .check(
    z.trim(),
    z.minLength(1, 'Enter a name'),
    z.maxLength(
      MAX_PROFILE_NAME_LENGTH,
      `Use at most ${MAX_PROFILE_NAME_LENGTH} characters`,
    ),
  );

export const profileSchema = z.extend(sharedDocumentSchema, {
  name: profileNameSchema,
  config: configSchema,
  createdAt: z.number(),
});

const recordSchema = defineSyncRecordSchema(profileSchema);

export const createProfileStorage = (recordStore) => ({
  getAccountCollection: (userId) =>
    recordStore.createCollection(`profile/${userId}`, recordSchema),
});
