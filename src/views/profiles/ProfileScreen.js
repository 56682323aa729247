import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectConnectedDeviceId} from '../../redux/reducers/connectionReducer';
import {selectProfileById} from '../../redux/reducers/profileReducer';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ConfigSummary from '../components/ConfigSummary';
import Content from '../components/Content';
import FactRow from '../components/FactRow';
import Footer from '../components/Footer';
import Header from '../components/Header';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import {formatDateTime} from '../components/timeText';
import MissingProfileScreen from './MissingProfileScreen';
import ProfileMenu from './ProfileMenu';

const SYNC_BANNERS = {
  pending: {
    icon: 'cloud-upload-outline',
    title: 'Not synced yet',
    message: 'You can use it now. Colleagues see it after the next sync.',
  },
  refused: {
    tone: 'error',
    icon: 'cloud-alert-outline',
    title: 'The server refused your change',
    message: 'It stays on this phone. To share it, save a copy.',
  },
};

const ProfileScreen = ({navigation, route}) => {
  const {profileId} = route.params;
  const profile = useSelector((state) => selectProfileById(state, profileId));
  const deviceId = useSelector(selectConnectedDeviceId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (profile === null) {
    return <MissingProfileScreen />;
  }

  const isConnected = deviceId !== null;
  const syncBanner = SYNC_BANNERS[profile.syncState];
  return (
    <Screen>
      <Header
        title={profile.name}
        subtitle={profile.isOwn ? 'Your profile' : 'A colleague’s profile'}
        actions={[
          {
            icon: 'dots-vertical',
            label: 'More',
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      />
      <Content>
        {syncBanner && <Banner {...syncBanner} />}
        <RowGroup>
          <FactRow label="Name" value={profile.name} />
          <FactRow label="Changed" value={formatDateTime(profile.updatedAt)} />
        </RowGroup>
        <ConfigSummary config={profile.config} />
      </Content>
      <Footer>
        <Button
          title={
            isConnected ? 'Apply to connected device' : 'No device connected'
          }
          icon={isConnected ? 'bookmark-check-outline' : 'bluetooth-off'}
          variant={isConnected ? 'primary' : 'secondary'}
          isDisabled={!isConnected}
          onPress={() =>
            navigation.navigate('ApplyProfile', {deviceId, profileId})
          }
        />
        <Button
          title="Commission a street"
          icon="road-variant"
          variant={isConnected ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Batch', {profileId})}
        />
      </Footer>
      {isMenuOpen && (
        <ProfileMenu profile={profile} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
};

export default ProfileScreen;
