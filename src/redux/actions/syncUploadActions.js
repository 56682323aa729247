import {uploadRecord} from '../../firebase/uploadRecord';
import {showNotice} from '../reducers/noticeReducer';
import {selectUserId} from '../reducers/sessionReducer';
import {selectRecord, selectRecords} from '../reducers/syncRecordReducer';
import {storeServerRecords} from './syncRecordActions';

const reportRefusal = ({document}, userId) =>
  showNotice({
    tone: 'warning',
    title: 'Change not shared',
    description:
      document.ownerId === userId
        ? `The server refused your change to “${document.name}”. It stays on this phone.`
        : `“${document.name}” belongs to a colleague. Your change stays on this phone.`,
  });

const uploadById =
  (collection, id, userId) =>
  async (dispatch, getState, {firebase}) => {
    const record = selectRecord(getState(), collection.name, id);
    if (selectUserId(getState()) !== userId || record === null) {
      return;
    }
    const result = await uploadRecord({
      documents: firebase.documents,
      collection,
      id,
      record,
      userId,
    });
    // After an edit or a sign-out during the request, a later pass uploads again.
    if (selectRecord(getState(), collection.name, id) !== record) {
      return;
    }
    if (result?.syncState === 'refused' && record.syncState === 'pending') {
      dispatch(reportRefusal(result, userId));
    }
    await dispatch(storeServerRecords(collection, {[id]: result}));
  };

/** Uploads the records whose sync state is in `syncStates`. Rejects at the first failure. */
export const uploadRecords =
  (collection, {userId, syncStates}) =>
  async (dispatch, getState) => {
    const ids = Object.entries(selectRecords(getState(), collection.name))
      .filter(([, record]) => syncStates.includes(record.syncState))
      .map(([id]) => id);
    for (const id of ids) {
      await dispatch(uploadById(collection, id, userId));
    }
  };
