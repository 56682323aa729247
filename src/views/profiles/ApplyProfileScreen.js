import {useSelector} from 'react-redux';

import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {selectProfileById} from '../../redux/reducers/profileReducer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import LinkBar from '../device/LinkBar';
import ApplyProfileForm from './ApplyProfileForm';
import DeviceConfigGate from './DeviceConfigGate';
import MissingProfileScreen from './MissingProfileScreen';

const ApplyProfileScreen = ({route}) => {
  const {deviceId, profileId} = route.params;
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const profile = useSelector((state) => selectProfileById(state, profileId));
  if (profile === null) {
    return <MissingProfileScreen />;
  }
  return (
    device && (
      <Screen>
        <Header title={`Apply “${profile.name}”`} subtitle={device.name} />
        <LinkBar device={device} />
        <DeviceConfigGate deviceId={deviceId}>
          <ApplyProfileForm device={device} profile={profile} />
        </DeviceConfigGate>
      </Screen>
    )
  );
};

export default ApplyProfileScreen;
