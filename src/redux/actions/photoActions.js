import {createSelector} from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import {selectDeviceById, selectDevices} from '../reducers/deviceReducer';
import {updateDevice} from './deviceActions';
import {publishInstallation} from './installationActions';

// A change is first stored in the device record as `pendingPhoto: {localUri}`,
// where a null `localUri` is a removal. It stays there until the PhotoStore has
// applied it, so a failed call can be repeated after a restart. A copy also has
// a `sourceDeviceId`, the device that owns the file at `localUri`.

export const selectHasPendingPhotos = createSelector(selectDevices, (devices) =>
  devices.some(({pendingPhoto}) => pendingPhoto),
);

/** A device whose pending photo is a file of `sourceDeviceId`, or null. */
export const selectPendingCopyTarget = (state, sourceDeviceId) =>
  selectDevices(state).find(
    ({pendingPhoto}) => pendingPhoto?.sourceDeviceId === sourceDeviceId,
  ) ?? null;

// Overlapping calls could leave the older of two photos in the store.
const enqueueOperation = pLimit(1);

const applyPendingPhoto =
  (deviceId) =>
  async (dispatch, getState, {photoStore}) => {
    const pendingPhoto = selectDeviceById(getState(), deviceId)?.pendingPhoto;
    if (!pendingPhoto) {
      return;
    }
    let photoUri = null;
    try {
      if (pendingPhoto.localUri !== null) {
        photoUri = await photoStore.put(deviceId, pendingPhoto.localUri);
      }
      // The device may have been removed during `put`.
      if (photoUri === null || !selectDeviceById(getState(), deviceId)) {
        await photoStore.remove(deviceId);
      }
    } catch {
      return;
    }
    const isSuperseded =
      selectDeviceById(getState(), deviceId)?.pendingPhoto !== pendingPhoto;
    await dispatch(
      updateDevice(deviceId, {
        photoUri,
        ...(!isSuperseded && {pendingPhoto: null}),
      }),
    );
    await dispatch(publishInstallation(deviceId));
  };

const changePhoto = (deviceId, pendingPhoto) => async (dispatch) => {
  await dispatch(updateDevice(deviceId, {pendingPhoto}));
  await enqueueOperation(() => dispatch(applyPendingPhoto(deviceId)));
};

export const retryPendingPhotos = () => (dispatch, getState) =>
  Promise.all(
    selectDevices(getState())
      .filter(({pendingPhoto}) => pendingPhoto)
      .map(({id}) => enqueueOperation(() => dispatch(applyPendingPhoto(id)))),
  );

/**
 * Sets the device's photo from `source`, 'camera' or 'library'. Resolves to
 * `{errorCode}`: 'permissionDenied', 'unavailable' or null, also if cancelled.
 */
export const pickDevicePhoto =
  (deviceId, source) =>
  async (dispatch, getState, {photoPicker}) => {
    let localUri;
    try {
      localUri = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.choosePhoto());
    } catch ({code}) {
      return {errorCode: code === 'permissionDenied' ? code : 'unavailable'};
    }
    if (localUri !== null) {
      await dispatch(changePhoto(deviceId, {localUri}));
    }
    return {errorCode: null};
  };

export const removeDevicePhoto = (deviceId) =>
  changePhoto(deviceId, {localUri: null});

/** Resolves to a displayable URI, or to null if this phone has no readable photo. */
export const loadPhotoUri =
  (deviceId) =>
  async (dispatch, getState, {photoStore}) => {
    const pendingPhoto = selectDeviceById(getState(), deviceId)?.pendingPhoto;
    return pendingPhoto
      ? pendingPhoto.localUri
      : photoStore.get(deviceId).catch(() => null);
  };

/** Does nothing if this phone has no photo of `fromDeviceId`. */
export const copyDevicePhoto =
  ({fromDeviceId, toDeviceId}) =>
  async (dispatch) => {
    const localUri = await dispatch(loadPhotoUri(fromDeviceId));
    if (localUri !== null) {
      await dispatch(
        changePhoto(toDeviceId, {localUri, sourceDeviceId: fromDeviceId}),
      );
    }
  };
