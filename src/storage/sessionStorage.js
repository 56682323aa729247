import * as z from 'zod/mini';

const SESSION_ID = 'current';

const sessionSchema = z.object({
  userId: z.string(),
  email: z.string(),
  operatorId: z.string(),
  expiresAt: z.number(),
});

/** Who is signed in. The tokens are in secure storage, not here. */
export const createSessionStorage = (recordStore) => {
  const collection = recordStore.createCollection('session', sessionSchema);
  return {
    get: () => collection.get(SESSION_ID),
    set: (session) => collection.set(SESSION_ID, session),
    remove: () => collection.remove(SESSION_ID),
  };
};
