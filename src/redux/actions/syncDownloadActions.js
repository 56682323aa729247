import isEqual from 'fast-deep-equal';

import {mergeServerDocument} from '../../firebase/syncRecord';
import {showNotice} from '../reducers/noticeReducer';
import {selectSession, selectUserId} from '../reducers/sessionReducer';
import {selectRecords} from '../reducers/syncRecordReducer';
import {
  invalidDocumentsFound,
  selectInvalidPaths,
} from '../reducers/syncReducer';
import {INSTALLATIONS, PROFILES} from './syncCollections';
import {storeServerRecords} from './syncRecordActions';

// Firestore's limit for an "in" filter.
const MAX_FILTER_VALUES = 30;

const reportInvalidDocuments = (paths) => (dispatch, getState) => {
  const reportedPaths = selectInvalidPaths(getState());
  const newPaths = paths.filter((path) => !reportedPaths.includes(path));
  if (newPaths.length > 0) {
    dispatch(invalidDocumentsFound(newPaths));
    dispatch(
      showNotice({
        tone: 'warning',
        title:
          newPaths.length === 1
            ? 'A shared record was skipped'
            : `${newPaths.length} shared records were skipped`,
        description:
          'Damaged, or saved by a newer Polelux. Everything else has loaded.',
      }),
    );
  }
};

/**
 * Downloads the operator's documents that match `filters`. `coveredIds` are the
 * ids that the query would return if they existed; other records are not removed.
 */
const downloadRecords =
  (collection, {userId, filters, coveredIds}) =>
  async (dispatch, getState, {firebase}) => {
    if (selectUserId(getState()) !== userId) {
      return;
    }
    const recordsBefore = selectRecords(getState(), collection.name);
    const serverDataById = await firebase.documents.listDocuments(
      collection.name,
      [['operatorId', '==', selectSession(getState()).operatorId], ...filters],
    );
    if (selectUserId(getState()) !== userId) {
      return;
    }

    const records = selectRecords(getState(), collection.name);
    const changedRecords = {};
    const invalidPaths = [];
    for (const id of new Set([...coveredIds, ...Object.keys(serverDataById)])) {
      const {success, data: serverDocument} =
        id in serverDataById
          ? collection.schema.safeParse(serverDataById[id])
          : {success: true, data: null};
      if (!success) {
        invalidPaths.push(`${collection.name}/${id}`);
      } else if (records[id] === recordsBefore[id]) {
        // A record that changed during the request is newer than the reply.
        const record = records[id] ?? null;
        const mergedRecord = mergeServerDocument(record, serverDocument);
        if (!isEqual(mergedRecord, record)) {
          changedRecords[id] = mergedRecord;
        }
      }
    }
    dispatch(reportInvalidDocuments(invalidPaths));
    await dispatch(storeServerRecords(collection, changedRecords));
  };

export const downloadProfiles = (userId) => (dispatch, getState) =>
  dispatch(
    downloadRecords(PROFILES, {
      userId,
      filters: [],
      coveredIds: Object.keys(selectRecords(getState(), PROFILES.name)),
    }),
  );

/** Downloads only the records of `devices`: an operator may have far more. */
export const downloadInstallations = (userId, devices) => async (dispatch) => {
  const realDevices = devices.filter(({isDemo}) => !isDemo);
  for (let index = 0; index < realDevices.length; index += MAX_FILTER_VALUES) {
    const batch = realDevices.slice(index, index + MAX_FILTER_VALUES);
    await dispatch(
      downloadRecords(INSTALLATIONS, {
        userId,
        filters: [['serial', 'in', batch.map(({serial}) => serial)]],
        coveredIds: batch.map(({id}) => id),
      }),
    );
  }
};
