import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {formatLocation} from '../../lighting/location';
import {refreshInstallation} from '../../redux/actions/installationActions';
import {selectUserId} from '../../redux/reducers/sessionReducer';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import PhotoRow from './PhotoRow';
import SharingStatus from './SharingStatus';
import UnwrittenLocation from './UnwrittenLocation';

const InstallationSection = ({device}) => {
  const deviceId = device.id;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);

  useEffect(() => {
    dispatch(refreshInstallation(deviceId));
  }, [dispatch, deviceId, userId]);

  return (
    <>
      <RowGroup>
        <PhotoRow device={device} />
        <ListRow
          icon="map-marker-outline"
          iconTone={device.isLocationUnwritten ? 'warning' : 'neutral'}
          title="Location"
          subtitle={device.lat === null ? 'Not set' : formatLocation(device)}
          onPress={() =>
            navigation.navigate('InstallationLocation', {deviceId})
          }
        />
      </RowGroup>
      <SharingStatus device={device} />
      {device.isLocationUnwritten && <UnwrittenLocation deviceId={deviceId} />}
    </>
  );
};

export default InstallationSection;
