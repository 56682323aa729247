import {getChanges, markRecordSynced, rebaseRecord} from './syncRecord';

const markRecordRefused = (record) => ({...record, syncState: 'refused'});

const uploadMissingDocument = async (upload) => {
  const {documents, collection, id, record, userId} = upload;
  const deletedAt = await documents.getDeletionTime(
    collection.name,
    id,
    userId,
  );
  const isDeletedOnServer = collection.isIdReusable
    ? deletedAt !== null && deletedAt >= record.document.updatedAt
    : deletedAt !== null || record.isOnServer;
  if (isDeletedOnServer) {
    return null;
  }
  const document = {...record.document, ownerId: userId};
  await documents.createDocument(collection.name, id, document);
  return markRecordSynced(record, document);
};

const uploadDeletion = async ({documents, collection, id, record, userId}) => {
  await documents.deleteDocument(collection.name, id, {
    userId,
    deletedAt: record.document.updatedAt,
  });
  return null;
};

const attemptUpload = async (upload) => {
  const {documents, collection, id, record, userId} = upload;
  const serverData = await documents.getDocument(collection.name, id);
  if (serverData === null) {
    // A deletion is still sent: its tombstone blocks a creation that is delayed.
    return record.isDeleted
      ? uploadDeletion(upload)
      : uploadMissingDocument(upload);
  }

  const {success, data: serverDocument} =
    collection.schema.safeParse(serverData);
  if (!success) {
    return record.isDeleted
      ? uploadDeletion(upload)
      : markRecordRefused(record);
  }
  const rebasedRecord = rebaseRecord(record, serverDocument);
  if (serverDocument.ownerId !== userId) {
    return markRecordRefused(rebasedRecord);
  }
  const isFinalDeletion = record.isDeleted && !collection.isIdReusable;
  if (
    serverDocument.updatedAt > record.document.updatedAt &&
    !isFinalDeletion
  ) {
    return markRecordSynced(record, serverDocument);
  }
  if (record.isDeleted) {
    return uploadDeletion(upload);
  }
  await documents.updateDocument(collection.name, id, getChanges(record));
  return markRecordSynced(record, rebasedRecord.document);
};

// The rules also refuse a write that lost a race with another phone. The second
// attempt reads that phone's result and resolves the conflict.
const ATTEMPT_COUNT = 2;

/**
 * Sends the pending write of `record`; safe to repeat. Resolves to the resulting
 * record (synced or refused), or to null if the document is deleted. Rejects with
 * a BackendError if the outcome is unknown.
 *
 * `upload` is `{documents, collection: {name, schema, isIdReusable}, id, record, userId}`.
 */
export const uploadRecord = async (upload) => {
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
    try {
      return await attemptUpload(upload);
    } catch (error) {
      if (error.code !== 'refused') {
        throw error;
      }
    }
  }
  return markRecordRefused(upload.record);
};
