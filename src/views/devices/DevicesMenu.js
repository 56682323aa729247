import {useNavigation} from '@react-navigation/native';

import MenuSheet from '../components/MenuSheet';

const DESTINATIONS = [
  {icon: 'road-variant', label: 'Commission a street', route: 'Batch'},
  {icon: 'access-point', label: 'Nearby controllers', route: 'Nearby'},
  {icon: 'keyboard-outline', label: 'Type a label’s code', route: 'EnterCode'},
  {icon: 'download', label: 'Firmware downloads', route: 'FirmwareDownloads'},
  {icon: 'export-variant', label: 'Export all devices', route: 'Export'},
];

const DevicesMenu = ({onClose}) => {
  const navigation = useNavigation();
  return (
    <MenuSheet
      title="Devices"
      items={DESTINATIONS.map(({route, ...item}) => ({
        ...item,
        onPress: () => {
          onClose();
          navigation.navigate(route);
        },
      }))}
      onClose={onClose}
    />
  );
};

export default DevicesMenu;
