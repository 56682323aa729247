import pLimit from 'p-limit';
import {Linking, Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;

const ANDROID_12_API_LEVEL = 31;
const STATUSES_WORST_FIRST = ['unavailable', 'blocked', 'denied', 'granted'];

const getSystemPermissions = (name) => {
  if (Platform.OS === 'ios') {
    return {
      camera: [IOS.CAMERA],
      bluetooth: [IOS.BLUETOOTH],
      location: [IOS.LOCATION_WHEN_IN_USE],
    }[name];
  }
  return {
    camera: [ANDROID.CAMERA],
    bluetooth:
      Platform.Version >= ANDROID_12_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
    // Android 12 and later ignore a request for fine location without coarse.
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  }[name];
};

const combineStatuses = (name, statusByPermission) => {
  const statuses = Object.values(statusByPermission);
  // An approximate position is usable, because each fix carries its accuracy.
  if (name === 'location' && statuses.includes('granted')) {
    return 'granted';
  }
  return STATUSES_WORST_FIRST.find((status) => statuses.includes(status));
};

const checkPermission = async (name) =>
  combineStatuses(name, await checkMultiple(getSystemPermissions(name)));

const promptIfDenied = async (name) => {
  const currentStatus = await checkPermission(name);
  if (currentStatus !== 'denied') {
    return currentStatus;
  }
  const status = combineStatuses(
    name,
    await requestMultiple(getSystemPermissions(name)),
  );
  // iOS answers 'unavailable' while the radio is off. The Bluetooth manager
  // distinguishes off from unauthorised, so the caller must proceed to it.
  return name === 'bluetooth' && status === 'unavailable' ? 'granted' : status;
};

// Android cancels a request made while another prompt is open, and the library
// reports that as 'blocked', so requests run in sequence.
const runInOrder = pLimit(1);
const requestPermission = (name) => runInOrder(promptIfDenied, name);

/**
 * `check` and `request` take 'camera', 'bluetooth' or 'location' and resolve to
 * 'granted', 'denied' (a prompt is still possible), 'blocked' or 'unavailable'.
 * On Android only `request` can detect 'blocked'.
 */
export const permissions = {
  check: checkPermission,
  request: requestPermission,
  openAppSettings: () => openSettings(),
  // iOS has no public link to its Bluetooth settings.
  openBluetoothSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : openSettings(),
};
