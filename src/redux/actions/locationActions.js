import {getDeviceId} from '../../controller/controllerCode';
import {MAX_FIX_AGE_MS, assessLocation} from '../../lighting/location';
import {selectControllerConfig} from '../reducers/configReducer';
import {
  locationOfferChanged,
  selectConnection,
  selectIsConnected,
} from '../reducers/connectionReducer';
import {getDeviceLocation, selectDeviceById} from '../reducers/deviceReducer';
import {showNotice} from '../reducers/noticeReducer';
import {connectDevice} from './connectionActions';
import {updateDevice} from './deviceActions';
import {publishInstallation} from './installationActions';
import {requestPermission} from './permissionActions';
import {reportWriteResult, writeConfig} from './writeActions';

const FIX_TIMEOUT_MS = 20000;

/** Resolves to `{fix, isDenied}`. `fix` is null without permission or signal. */
export const requestFix =
  ({maxAgeMs = MAX_FIX_AGE_MS, timeoutMs = FIX_TIMEOUT_MS} = {}) =>
  async (dispatch, getState, {position}) => {
    if ((await dispatch(requestPermission('location'))) !== 'granted') {
      return {fix: null, isDenied: true};
    }
    return {fix: await position.getFix({maxAgeMs, timeoutMs}), isDenied: false};
  };

/** Stores a location on the phone. It goes to the controller with the next write. */
export const setDeviceLocation =
  (deviceId, {lat, lon}) =>
  async (dispatch, getState, {clock}) => {
    await dispatch(
      updateDevice(deviceId, {
        lat,
        lon,
        locationUpdatedAt: clock.now(),
        isLocationUnwritten: true,
      }),
    );
    await dispatch(publishInstallation(deviceId));
  };

export const describeMissingFix = (isDenied) =>
  isDenied
    ? {
        title: 'Location is not allowed',
        description: 'Allow Polelux to use your location in Settings.',
      }
    : {
        title: 'No position found',
        description:
          'Check that Location is on, step into the open and try again.',
      };

/** Resolves to a fix, or to null after a notice that says why there is none. */
export const requestFixOrExplain = () => async (dispatch) => {
  const {fix, isDenied} = await dispatch(requestFix());
  if (fix === null) {
    dispatch(showNotice({tone: 'error', ...describeMissingFix(isDenied)}));
  }
  return fix;
};

/** Sets the device's location to the phone's. Resolves to true on success. */
export const setLocationFromPhone = (deviceId) => async (dispatch) => {
  const fix = await dispatch(requestFixOrExplain());
  if (fix !== null) {
    await dispatch(setDeviceLocation(deviceId, fix));
  }
  return fix !== null;
};

const offerLocation =
  (deviceId, fix) =>
  (dispatch, getState, {clock}) => {
    if (!selectIsConnected(getState(), deviceId)) {
      return;
    }
    const assessment = assessLocation({
      storedLocation: getDeviceLocation(selectDeviceById(getState(), deviceId)),
      fix,
      now: clock.now(),
    });
    if (assessment !== null) {
      dispatch(locationOfferChanged({...assessment, fix}));
    }
  };

/** As `connectDevice`, followed by the location check whenever its fix arrives. */
export const connectWithLocationCheck =
  ({serial, key}) =>
  async (dispatch) => {
    let fixRequest;
    const result = await dispatch(
      connectDevice({
        serial,
        key,
        // The system shows one permission prompt at a time.
        onPermissionGranted: () => {
          fixRequest = dispatch(requestFix());
        },
      }),
    );
    if (result.errorCode === null) {
      fixRequest.then(({fix}) =>
        dispatch(offerLocation(getDeviceId(serial), fix)),
      );
    }
    return result;
  };

export const dismissLocationOffer = () => locationOfferChanged(null);

/** Writes the device's location, leaving its other edits unwritten. */
export const writeLocation = (deviceId) => async (dispatch, getState) => {
  const config = selectControllerConfig(getState(), deviceId);
  const result = await dispatch(
    writeConfig({deviceId, config, source: 'location'}),
  );
  dispatch(reportWriteResult(result));
};

export const acceptLocationOffer = () => async (dispatch, getState) => {
  const {deviceId, locationOffer} = selectConnection(getState());
  dispatch(dismissLocationOffer());
  await dispatch(setDeviceLocation(deviceId, locationOffer.fix));
  await dispatch(writeLocation(deviceId));
};
