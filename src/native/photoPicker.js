import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {CodedError} from './codedError';
import {permissions} from './permissions';

// A report embeds one photo per luminaire, so photos are scaled down.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1280,
  maxHeight: 1280,
  quality: 0.7,
};

// The library resolves on every failure.
const extractUri = ({didCancel, errorCode, errorMessage, assets}) => {
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new CodedError(
      errorCode === 'permission' ? 'permissionDenied' : 'unavailable',
      `The picker returned no photo: ${errorMessage ?? errorCode ?? 'no asset'}`,
    );
  }
  return uri;
};

/**
 * Both functions resolve to a temporary file's URI, or to null if the user
 * cancels. They reject with the code 'permissionDenied' or 'unavailable'.
 */
export const photoPicker = {
  takePhoto: async () => {
    // The library does not ask: without the permission it shows a black
    // viewfinder on iOS and returns a generic error on Android.
    const status = await permissions.request('camera');
    if (status !== 'granted') {
      throw new CodedError(
        status === 'unavailable' ? 'unavailable' : 'permissionDenied',
        `The camera permission status is "${status}"`,
      );
    }
    return extractUri(await launchCamera(PICKER_OPTIONS));
  },

  // The system's picker needs no permission.
  choosePhoto: async () => extractUri(await launchImageLibrary(PICKER_OPTIONS)),
};
