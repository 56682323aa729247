/*
 * A sync record is the phone's copy of one Firestore document together with its
 * pending write, so that one storage write keeps both:
 *
 *   document       the server's document with the local changes applied
 *   syncState      'synced', 'pending', or 'refused' (not retried automatically)
 *   changedFields  the fields to upload
 *   isDeleted      the pending write is a deletion at `document.updatedAt`
 *   isOnServer     the server is known to have held the document
 */

/** Later than the previous version even if this phone's clock is behind. */
const computeUpdateTime = (record, now) =>
  Math.max(now, record.document.updatedAt + 1);

export const getChanges = ({document, changedFields}) =>
  Object.fromEntries(
    [...changedFields, 'updatedAt'].map((field) => [field, document[field]]),
  );

/** A record for a document of `session` that is not uploaded yet. */
export const createRecord = (fields, {session, now}) => ({
  document: {
    ...fields,
    ownerId: session.userId,
    operatorId: session.operatorId,
    updatedAt: now,
  },
  syncState: 'pending',
  changedFields: [],
  isDeleted: false,
  isOnServer: false,
});

export const editRecord = (record, changes, now) => ({
  ...record,
  document: {
    ...record.document,
    ...changes,
    updatedAt: computeUpdateTime(record, now),
  },
  syncState: 'pending',
  changedFields: [
    ...new Set([...record.changedFields, ...Object.keys(changes)]),
  ],
  isDeleted: false,
});

export const markRecordDeleted = (record, now) => ({
  ...editRecord(record, {}, now),
  isDeleted: true,
});

/** `record` may be null. Any pending write is dropped. */
export const markRecordSynced = (record, document) => ({
  ...record,
  document,
  syncState: 'synced',
  changedFields: [],
  isDeleted: false,
  isOnServer: true,
});

/** Applies the pending write of `record` to a newly downloaded document. */
export const rebaseRecord = (record, serverDocument) => ({
  ...record,
  document: {...serverDocument, ...getChanges(record)},
  isOnServer: true,
});

/**
 * Returns the record after a download, or null to remove it. `record` and
 * `serverDocument` are null where absent. A pending write is never dropped here:
 * its upload resolves any conflict.
 */
export const mergeServerDocument = (record, serverDocument) => {
  if (record === null || record.syncState === 'synced') {
    return serverDocument && markRecordSynced(record, serverDocument);
  }
  if (serverDocument === null) {
    return record;
  }
  // A refused write may succeed after the document was reassigned.
  const hasNewOwner = serverDocument.ownerId !== record.document.ownerId;
  return {
    ...rebaseRecord(record, serverDocument),
    syncState: hasNewOwner ? 'pending' : record.syncState,
  };
};
