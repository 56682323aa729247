import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';

import {getDeviceId} from '../../controller/controllerCode';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';

/**
 * Returns a function that opens the controller `{serial, key}`, connecting
 * first if needed. `key` may be absent for a known device. The new screen is
 * placed directly above the tabs, so Back does not return to the camera.
 */
export const useOpenDevice = () => {
  const navigation = useNavigation();
  const store = useStore();
  return ({serial, key}) => {
    const deviceId = getDeviceId(serial);
    const route = selectIsConnected(store.getState(), deviceId)
      ? {name: 'Device', params: {deviceId}}
      : {name: 'Connecting', params: {serial, labelKey: key}};
    const stack = navigation.getParent() ?? navigation;
    stack.reset({index: 1, routes: [stack.getState().routes[0], route]});
  };
};
