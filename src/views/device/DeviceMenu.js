import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {disconnectDevice} from '../../redux/actions/connectionActions';
import {renameDevice} from '../../redux/actions/deviceListActions';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';
import {
  MAX_DEVICE_NAME_LENGTH,
  selectDeviceById,
} from '../../redux/reducers/deviceReducer';
import MenuSheet from '../components/MenuSheet';
import TextPromptSheet from '../components/TextPromptSheet';
import RemoveDeviceSheet from './RemoveDeviceSheet';

/**
 * A device's menu and the sheets that it leads to, for the device list
 * (`isInList`) and the Device screen. `initialSheet` skips the menu.
 */
const DeviceMenu = ({deviceId, initialSheet = 'menu', isInList, onClose}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const isConnected = useSelector((state) =>
    selectIsConnected(state, deviceId),
  );
  const [sheet, setSheet] = useState(initialSheet);

  if (sheet === 'rename') {
    return (
      <TextPromptSheet
        title="Rename device"
        label="Name"
        initialText={device.name}
        maxLength={MAX_DEVICE_NAME_LENGTH}
        onSubmit={(name) => {
          dispatch(renameDevice(deviceId, name));
          onClose();
        }}
        onCancel={onClose}
      />
    );
  }
  if (sheet === 'remove') {
    return <RemoveDeviceSheet device={device} onClose={onClose} />;
  }

  const createLink = (icon, label, routeName, params) => ({
    icon,
    label,
    onPress: () => {
      onClose();
      navigation.navigate(routeName, {deviceId, ...params});
    },
  });
  const items = [
    isInList &&
      device.lastConnectedAt !== null &&
      createLink('eye-outline', 'Show last-read settings', 'Device', {
        tab: 'Config',
      }),
    !isInList &&
      createLink('bookmark-plus-outline', 'Save as profile', 'SaveProfile'),
    !isInList &&
      createLink('bookmark-check-outline', 'Apply profile', 'ChooseProfile'),
    !isInList &&
      device.isDemo &&
      createLink('flask-outline', 'Demo controls', 'DemoControls'),
    {
      icon: 'pencil-outline',
      label: 'Rename',
      onPress: () => setSheet('rename'),
    },
    createLink('history', 'History', 'History'),
    !device.isDemo &&
      createLink('swap-horizontal', 'Replace controller', 'ReplaceController'),
    isConnected && {
      icon: 'bluetooth-off',
      label: 'Disconnect',
      onPress: () => {
        onClose();
        dispatch(disconnectDevice());
      },
    },
    isInList && {
      icon: 'trash-can-outline',
      label: 'Remove',
      isDestructive: true,
      onPress: () => setSheet('remove'),
    },
  ].filter(Boolean);
  return <MenuSheet title={device.name} items={items} onClose={onClose} />;
};

export default DeviceMenu;
