import {BackendError} from '../../firebase/backendError';
import {selectDevices} from '../reducers/deviceReducer';
import {selectUserId} from '../reducers/sessionReducer';
import {
  fullSyncFinished,
  networkChanged,
  selectLastFullSyncAt,
  syncFinished,
  syncStarted,
} from '../reducers/syncReducer';
import {INSTALLATIONS, PROFILES} from './syncCollections';
import {downloadInstallations, downloadProfiles} from './syncDownloadActions';
import {loadRecords} from './syncRecordActions';
import {uploadRecords} from './syncUploadActions';

// Downloading installations costs one read per device on the phone.
const FULL_SYNC_INTERVAL_MS = 3600000;

const syncCollections =
  ({userId, isManual}) =>
  async (dispatch, getState, {clock}) => {
    const uploadCollections = async (syncStates) => {
      await dispatch(uploadRecords(PROFILES, {userId, syncStates}));
      await dispatch(uploadRecords(INSTALLATIONS, {userId, syncStates}));
    };

    await uploadCollections(isManual ? ['pending', 'refused'] : ['pending']);
    await dispatch(downloadProfiles(userId));
    const lastFullSyncAt = selectLastFullSyncAt(getState());
    if (
      isManual ||
      lastFullSyncAt === null ||
      clock.now() - lastFullSyncAt >= FULL_SYNC_INTERVAL_MS
    ) {
      await dispatch(downloadInstallations(userId, selectDevices(getState())));
      if (selectUserId(getState()) === userId) {
        dispatch(fullSyncFinished(clock.now()));
      }
    }
    // A download makes a refused write pending again if its cause has gone.
    await uploadCollections(['pending']);
  };

/** Resolves to true if the pass failed. Offline it waits for the network instead. */
const runSyncPass =
  ({userId, isManual, refreshSession}) =>
  async (dispatch, getState, {network}) => {
    await dispatch(loadRecords(INSTALLATIONS));
    if (!(await network.isOnline()) || selectUserId(getState()) !== userId) {
      return false;
    }
    let hasFailed = false;
    dispatch(syncStarted());
    try {
      await refreshSession();
      await dispatch(syncCollections({userId, isManual}));
    } catch (error) {
      if (!(error instanceof BackendError)) {
        throw error;
      }
      hasFailed = selectUserId(getState()) === userId;
    } finally {
      dispatch(syncFinished({hasFailed}));
    }
    return hasFailed;
  };

/** Syncs for `userId` until the scheduler stops. `refreshSession()` starts each pass. */
export const startSync =
  ({userId, refreshSession}) =>
  (dispatch, getState, {syncScheduler}) =>
    syncScheduler.start(({isManual}) =>
      dispatch(runSyncPass({userId, isManual, refreshSession})),
    );

/** Uploads pending writes and downloads changes. Does nothing for a guest. */
export const requestSync =
  () =>
  (dispatch, getState, {syncScheduler}) =>
    syncScheduler.requestPass();

/** The user's own request: it also retries refused writes and downloads everything. */
export const syncNow =
  () =>
  (dispatch, getState, {syncScheduler}) =>
    syncScheduler.requestPass({isManual: true});

/** Keeps the network state current for the life of the app, and syncs on reconnect. */
export const watchNetwork =
  () =>
  (dispatch, getState, {network}) => {
    network.isOnline().then((isOnline) => dispatch(networkChanged(isOnline)));
    network.subscribe((isOnline) => {
      dispatch(networkChanged(isOnline));
      if (isOnline) {
        dispatch(requestSync());
      }
    });
  };
