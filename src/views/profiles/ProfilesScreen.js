import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectConnectedDeviceId} from '../../redux/reducers/connectionReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Button from '../components/Button';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Hint from '../components/Hint';
import Screen from '../components/Screen';
import GuestPrompt from './GuestPrompt';
import ProfileList from './ProfileList';

const ProfilesScreen = ({navigation}) => {
  const isStaff = useSelector(selectIsStaff);
  const deviceId = useSelector(selectConnectedDeviceId);
  return (
    <Screen>
      <Header title="Profiles" leading="none" />
      {isStaff ? (
        <>
          <ProfileList
            onSelect={(profileId) =>
              navigation.navigate('Profile', {profileId})
            }
          />
          <Footer isPlain>
            {deviceId === null && (
              <Hint style={styles.hint}>
                Connect to a device to save its settings.
              </Hint>
            )}
            <Button
              title="Save current settings"
              icon="bookmark-plus-outline"
              isDisabled={deviceId === null}
              onPress={() => navigation.navigate('SaveProfile', {deviceId})}
            />
          </Footer>
        </>
      ) : (
        <GuestPrompt />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({hint: {textAlign: 'center'}});

export default ProfilesScreen;
