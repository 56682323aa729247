import {selectUserId} from '../reducers/sessionReducer';
import {
  recordsChanged,
  recordsLoaded,
  selectRecord,
} from '../reducers/syncRecordReducer';
import {selectIsCollectionLoaded} from '../reducers/syncReducer';
import {persist} from './storageActions';

/** Reads the signed-in account's records once. Await it before using them. */
export const loadRecords =
  ({name}) =>
  async (dispatch, getState, {storage}) => {
    const userId = selectUserId(getState());
    const isNeeded = () =>
      userId !== null &&
      selectUserId(getState()) === userId &&
      !selectIsCollectionLoaded(getState(), name);
    if (!isNeeded()) {
      return;
    }
    const recordsById = await storage[name]
      .getAccountCollection(userId)
      .getAll();
    if (isNeeded()) {
      dispatch(recordsLoaded({collectionName: name, recordsById}));
    }
  };

/**
 * Puts the signed-in account's records in the state and in storage; a null record
 * is removed. Resolves to true if all were stored.
 */
export const storeRecords =
  (collection, recordsById) =>
  (dispatch, getState, {storage}) => {
    const storedRecords = storage[collection.name].getAccountCollection(
      selectUserId(getState()),
    );
    dispatch(recordsChanged({collectionName: collection.name, recordsById}));
    const writes = Object.entries(recordsById).map(([id, record]) =>
      record === null
        ? storedRecords.remove(id)
        : storedRecords.set(id, record),
    );
    return dispatch(persist(Promise.all(writes)));
  };

/** Stores records that result from a server reply. */
export const storeServerRecords =
  (collection, recordsById) => (dispatch, getState) => {
    const tasks = [];
    for (const [id, record] of Object.entries(recordsById)) {
      if (
        collection.handleServerDocument &&
        record !== null &&
        !record.isDeleted
      ) {
        const previous = selectRecord(getState(), collection.name, id);
        tasks.push(
          dispatch(
            collection.handleServerDocument(
              id,
              previous?.document ?? null,
              record.document,
            ),
          ),
        );
      }
    }
    return Promise.all([
      ...tasks,
      dispatch(storeRecords(collection, recordsById)),
    ]);
  };
