import {BleManager} from 'react-native-ble-plx';

/**
 * Returns the library's singleton, which the first call creates. Call it only
 * when Bluetooth is needed: on iOS, creating it shows the permission prompt.
 */
export const getBleManager = () => new BleManager();
