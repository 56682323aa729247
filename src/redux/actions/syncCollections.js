import {installationSchema} from '../../storage/installationStorage';
import {profileSchema} from '../../storage/profileStorage';
import {hasCustomName, selectDeviceById} from '../reducers/deviceReducer';
import {updateDevice} from './deviceActions';

export const isSameLocation = (a, b) => a.lat === b.lat && a.lon === b.lon;

export const pickLocation = ({lat, lon, locationUpdatedAt}) => ({
  lat,
  lon,
  locationUpdatedAt,
});

/**
 * Copies a downloaded name and location to the device, where the device has none
 * or still has the previous shared value. It never adds a device.
 */
const copyInstallationToDevice =
  (deviceId, previous, current) => async (dispatch, getState) => {
    const device = selectDeviceById(getState(), deviceId);
    if (device === null) {
      return;
    }
    const shouldCopyName =
      current.name !== device.name &&
      (!hasCustomName(device) || device.name === previous?.name);
    const isNewLocation =
      current.lat !== null &&
      (previous === null || !isSameLocation(previous, current));
    const shouldCopyLocation =
      isNewLocation &&
      !isSameLocation(current, device) &&
      (device.lat === null ||
        (previous !== null && isSameLocation(previous, device)));
    if (shouldCopyName || shouldCopyLocation) {
      await dispatch(
        updateDevice(deviceId, {
          ...(shouldCopyName && {name: current.name}),
          // The next read of the controller clears the flag if it has this location.
          ...(shouldCopyLocation && {
            ...pickLocation(current),
            isLocationUnwritten: true,
          }),
        }),
      );
    }
  };

/*
 * What the sync needs to know about a collection:
 *
 *   name                  its key in Firestore, in `storage` and in the state
 *   isIdReusable          a write later than a deletion creates the document again
 *   handleServerDocument  optional thunk creator, given (id, previous | null, current)
 */

export const PROFILES = {
  name: 'profiles',
  schema: profileSchema,
  isIdReusable: false,
};

export const INSTALLATIONS = {
  name: 'installations',
  schema: installationSchema,
  isIdReusable: true,
  handleServerDocument: copyInstallationToDevice,
};
