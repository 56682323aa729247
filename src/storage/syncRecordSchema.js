import * as z from 'zod/mini';

/** The fields that every shared document has. */
export const sharedDocumentSchema = z.object({
  ownerId: z.string(),
  operatorId: z.string(),
  updatedAt: z.number(),
});

/** A shared document and its pending write; see src/firebase/syncRecord.js. */
export const defineSyncRecordSchema = (documentSchema) =>
  z.object({
    document: documentSchema,
    syncState: z.enum(['synced', 'pending', 'refused']),
    changedFields: z.array(z.string()),
    isDeleted: z.boolean(),
    isOnServer: z.boolean(),
  });
