import {BackendError} from '../../firebase/backendError';
import {
  createRecord,
  editRecord,
  markRecordDeleted,
} from '../../firebase/syncRecord';
import {hasCustomName, selectDeviceById} from '../reducers/deviceReducer';
import {selectInstallation} from '../reducers/installationReducer';
import {selectSession, selectUserId} from '../reducers/sessionReducer';
import {selectRecord} from '../reducers/syncRecordReducer';
import {persist} from './storageActions';
import {requestSync} from './syncActions';
import {INSTALLATIONS, isSameLocation, pickLocation} from './syncCollections';
import {downloadInstallations} from './syncDownloadActions';
import {loadRecords, storeRecords} from './syncRecordActions';

const createEmptyFields = (serial) => ({
  name: serial,
  lat: null,
  lon: null,
  locationUpdatedAt: null,
  photoUrl: null,
});

/** Only what this phone has: it must not erase what another phone added. */
const findDeviceChanges = (device, {document, publishedPhotoUri = null}) => {
  const hasNewName = hasCustomName(device) && device.name !== document.name;
  const hasNewLocation =
    device.lat !== null &&
    !isSameLocation(device, document) &&
    (device.locationUpdatedAt ?? 0) >= (document.locationUpdatedAt ?? 0);
  const hasNewPhoto =
    device.photoUri === null
      ? publishedPhotoUri !== null && document.photoUrl === publishedPhotoUri
      : device.photoUri !== publishedPhotoUri || document.photoUrl === null;
  return {
    ...(hasNewName && {name: device.name}),
    ...(hasNewLocation && pickLocation(device)),
    ...(hasNewPhoto && {photoUrl: device.photoUri}),
  };
};

/**
 * Queues the device's name, location and photo for its shared record. Does nothing
 * for a guest, for the demo or without a change. Does not wait for the network.
 */
export const publishInstallation =
  (deviceId) =>
  async (dispatch, getState, {clock}) => {
    await dispatch(loadRecords(INSTALLATIONS));
    const session = selectSession(getState());
    const device = selectDeviceById(getState(), deviceId);
    if (session === null || device === null || device.isDemo) {
      return;
    }
    const now = clock.now();
    const {serial} = device;
    const baseRecord =
      selectRecord(getState(), INSTALLATIONS.name, deviceId) ??
      createRecord({serial, ...createEmptyFields(serial)}, {session, now});
    const changes = findDeviceChanges(device, baseRecord);
    if (Object.keys(changes).length === 0) {
      return;
    }
    const record = {
      ...editRecord(baseRecord, changes, now),
      publishedPhotoUri: device.photoUri,
    };
    await dispatch(storeRecords(INSTALLATIONS, {[deviceId]: record}));
    dispatch(requestSync());
  };

/** Takes a discarded `location` out of the user's own shared record. */
export const retractLocation =
  (deviceId, location) =>
  async (dispatch, getState, {clock}) => {
    await dispatch(loadRecords(INSTALLATIONS));
    const installation = selectInstallation(getState(), deviceId);
    if (installation?.isOwn && isSameLocation(installation, location)) {
      const record = editRecord(
        selectRecord(getState(), INSTALLATIONS.name, deviceId),
        pickLocation(createEmptyFields(installation.serial)),
        clock.now(),
      );
      await dispatch(storeRecords(INSTALLATIONS, {[deviceId]: record}));
      dispatch(requestSync());
    }
  };

/**
 * Drops this phone's copy of a removed device's record. The shared record is
 * deleted only if `shouldDeleteSharedRecord` is set and the user owns it.
 */
export const removeInstallationRecord =
  ({deviceId, shouldDeleteSharedRecord}) =>
  async (dispatch, getState, {clock, storage}) => {
    await dispatch(loadRecords(INSTALLATIONS));
    const installation = selectInstallation(getState(), deviceId);
    if (installation?.isOwn && shouldDeleteSharedRecord) {
      const now = clock.now();
      // Emptied as well, so that no old value returns if the device is added and
      // published again before the deletion is uploaded.
      const emptyRecord = editRecord(
        selectRecord(getState(), INSTALLATIONS.name, deviceId),
        createEmptyFields(installation.serial),
        now,
      );
      await dispatch(
        storeRecords(INSTALLATIONS, {
          [deviceId]: markRecordDeleted(emptyRecord, now),
        }),
      );
      dispatch(requestSync());
    } else if (installation !== null) {
      await dispatch(storeRecords(INSTALLATIONS, {[deviceId]: null}));
    }
    await dispatch(persist(storage.installations.removeSyncedCopies(deviceId)));
  };

/** Downloads one device's shared record. On failure the local copy stays in use. */
export const refreshInstallation =
  (deviceId) =>
  async (dispatch, getState, {network}) => {
    await dispatch(loadRecords(INSTALLATIONS));
    const userId = selectUserId(getState());
    const device = selectDeviceById(getState(), deviceId);
    if (userId === null || device === null || !(await network.isOnline())) {
      return;
    }
    try {
      await dispatch(downloadInstallations(userId, [device]));
    } catch (error) {
      if (!(error instanceof BackendError)) {
        throw error;
      }
    }
  };
