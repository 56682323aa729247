import {createSelector} from '@reduxjs/toolkit';

import {selectDeviceById} from './deviceReducer';
import {selectUserId} from './sessionReducer';
import {
  createSyncRecordReducer,
  describeRecord,
  selectRecord,
} from './syncRecordReducer';

/**
 * A device's shared record, or null: `{id, serial, name, lat, lon,
 * locationUpdatedAt, photoUrl, updatedAt, isOwn, syncState}`.
 */
export const selectInstallation = createSelector(
  (state, deviceId) => deviceId,
  (state, deviceId) => selectRecord(state, 'installations', deviceId),
  selectUserId,
  describeRecord,
);

/** True if the shared record has a photo and this phone has none. */
export const selectIsPhotoOnAnotherPhone = (state, deviceId) =>
  Boolean(selectInstallation(state, deviceId)?.photoUrl) &&
  !selectDeviceById(state, deviceId)?.photoUri;

export default createSyncRecordReducer('installations');
