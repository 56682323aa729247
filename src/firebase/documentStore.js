import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import {sendRequest} from './request';

const TIMESTAMP_FIELDS = [
  'createdAt',
  'updatedAt',
  'locationUpdatedAt',
  'deletedAt',
];

const mapValues = (fields, convertValue) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      convertValue(value, name),
    ]),
  );

const encodeFields = (fields) =>
  mapValues(fields, (value, name) =>
    TIMESTAMP_FIELDS.includes(name) && value !== null
      ? Timestamp.fromMillis(value)
      : value,
  );

const decodeSnapshot = (snapshot) =>
  mapValues(snapshot.data(), (value) =>
    value instanceof Timestamp ? Math.round(value.toMillis()) : value,
  );

/**
 * Firestore documents as plain objects with times in epoch milliseconds.
 * Downloaded documents are not validated. The lite SDK is used because it rejects
 * when offline; the full one resolves a query as empty.
 */
export const createDocumentStore = (firestore) => {
  const getTombstoneReference = (collectionName, id, userId) =>
    doc(firestore, 'tombstones', userId, collectionName, id);

  const readDocument = async (reference) => {
    const snapshot = await getDoc(reference);
    return snapshot.exists() ? decodeSnapshot(snapshot) : null;
  };

  return {
    getDocument: (collectionName, id) =>
      sendRequest(() => readDocument(doc(firestore, collectionName, id))),

    /** `filters` is `[[field, '==' | 'in', value], ...]`. Resolves to `{[id]: document}`. */
    listDocuments: (collectionName, filters) =>
      sendRequest(async () => {
        const {docs} = await getDocs(
          query(
            collection(firestore, collectionName),
            ...filters.map((filter) => where(...filter)),
          ),
        );
        return Object.fromEntries(
          docs.map((snapshot) => [snapshot.id, decodeSnapshot(snapshot)]),
        );
      }),

    createDocument: (collectionName, id, document) =>
      sendRequest(() =>
        setDoc(doc(firestore, collectionName, id), encodeFields(document)),
      ),

    updateDocument: (collectionName, id, changes) =>
      sendRequest(() =>
        updateDoc(doc(firestore, collectionName, id), encodeFields(changes)),
      ),

    /** Deletes the document and writes the user's tombstone, atomically. */
    deleteDocument: (collectionName, id, {userId, deletedAt}) =>
      sendRequest(() =>
        writeBatch(firestore)
          .delete(doc(firestore, collectionName, id))
          .set(
            getTombstoneReference(collectionName, id, userId),
            encodeFields({deletedAt}),
          )
          .commit(),
      ),

    /** Resolves to the time at which `userId` deleted the document, or null. */
    getDeletionTime: (collectionName, id, userId) =>
      sendRequest(async () => {
        const tombstone = await readDocument(
          getTombstoneReference(collectionName, id, userId),
        );
        return tombstone?.deletedAt ?? null;
      }),
  };
};
