import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {
  openAppSettings,
  openBluetoothSettings,
} from '../../redux/actions/permissionActions';

/** Returns the `{title, onPress}` that removes the cause of an error, or null. */
export const useRecoveryAction = (errorCode) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  switch (errorCode) {
    case 'bluetoothOff':
      return {
        title: 'Bluetooth settings',
        onPress: () => dispatch(openBluetoothSettings()),
      };
    case 'bluetoothUnauthorized':
      return {
        title: 'Open Settings',
        onPress: () => dispatch(openAppSettings()),
      };
    case 'wrongKey':
    case 'keyMissing':
      return {
        title: 'Scan the label',
        onPress: () => navigation.navigate('Scan'),
      };
    default:
      return null;
  }
};
