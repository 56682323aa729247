// The values of react-native-ble-plx's BleErrorCode, which imports React Native.
const ERROR_CODES = {
  OperationCancelled: 2,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  ServicesNotDiscovered: 303,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

export const createBleError = (codeName, androidErrorCode = null) =>
  Object.assign(new Error(codeName), {
    name: 'BleError',
    errorCode: ERROR_CODES[codeName],
    androidErrorCode,
  });

/** The error of an operation in an adapter state other than 'PoweredOn'. */
export const createStateError = (state) =>
  createBleError(
    state === 'Unknown' ? 'BluetoothInUnknownState' : `Bluetooth${state}`,
  );
