import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';

import {getDeviceId} from '../../controller/controllerCode';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';

/** Places the Device screen directly above the tabs, so Back skips the camera. */
export const showDevice = (navigation, params) => {
  const stack = navigation.getParent() ?? navigation;
  stack.reset({
    index: 1,
    routes: [stack.getState().routes[0], {name: 'Device', params}],
  });
};

/**
 * Returns a function that opens the controller `{serial, key}`, connecting
 * first if needed. `key` may be absent for a known device.
 */
export const useOpenDevice = () => {
  const navigation = useNavigation();
  const store = useStore();
  return ({serial, key}) => {
    const deviceId = getDeviceId(serial);
    if (selectIsConnected(store.getState(), deviceId)) {
      showDevice(navigation, {deviceId});
    } else {
      navigation.navigate('Connecting', {serial, labelKey: key});
    }
  };
};
