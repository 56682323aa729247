import {useSelector} from 'react-redux';

import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import GuestPrompt from './GuestPrompt';
import ProfileList from './ProfileList';

const ChooseProfileScreen = ({navigation, route}) => {
  const {deviceId} = route.params;
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const isStaff = useSelector(selectIsStaff);
  return (
    <Screen>
      <Header title="Choose a profile" subtitle={device?.name} />
      {isStaff ? (
        <ProfileList
          onSelect={(profileId) =>
            navigation.navigate('ApplyProfile', {deviceId, profileId})
          }
        />
      ) : (
        <GuestPrompt />
      )}
    </Screen>
  );
};

export default ChooseProfileScreen;
