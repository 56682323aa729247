import {useSelector} from 'react-redux';

import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import LinkBar from '../device/LinkBar';
import DeviceConfigGate from './DeviceConfigGate';
import SaveProfileForm from './SaveProfileForm';

const SaveProfileScreen = ({route}) => {
  const {deviceId} = route.params;
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  return (
    device && (
      <Screen>
        <Header
          title="Save as profile"
          subtitle={device.name}
          leading="close"
        />
        <LinkBar device={device} />
        <DeviceConfigGate deviceId={deviceId}>
          <SaveProfileForm device={device} />
        </DeviceConfigGate>
      </Screen>
    )
  );
};

export default SaveProfileScreen;
