import {ControllerError} from './controllerError';

// 'Unknown' and 'Resetting' are transient, and neither means that it is off.
const CODES_BY_STATE = {
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'bluetoothUnauthorized',
  Unsupported: 'bluetoothUnsupported',
};

// The keys are react-native-ble-plx's BleErrorCode values.
const CODES_BY_BLE_ERROR_CODE = {
  100: 'bluetoothUnsupported',
  101: 'bluetoothUnauthorized',
  102: 'bluetoothOff',
  601: 'locationServicesOff',
};

/** Returns the error for an adapter state that the user must fix, or null. */
export const getStateError = (state) =>
  state in CODES_BY_STATE
    ? new ControllerError(CODES_BY_STATE[state], `Adapter state is ${state}`)
    : null;

/** Returns the error for a BleError that no retry can fix, or null. */
export const getPermanentError = (bleError) => {
  const code = CODES_BY_BLE_ERROR_CODE[bleError.errorCode];
  return code
    ? new ControllerError(code, bleError.message, {cause: bleError})
    : null;
};
