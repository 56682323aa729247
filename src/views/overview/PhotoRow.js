import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';

import {radius, spacing} from '../../assets/metrics';
import ListRow from '../components/ListRow';
import Touchable from '../components/Touchable';
import {useDevicePhoto} from './useDevicePhoto';

const describePhoto = ({uri, isLoading, isOnAnotherPhone}, {pendingPhoto}) => {
  if (isOnAnotherPhone) {
    return 'Photo is on another phone';
  }
  if (isLoading) {
    return 'Loading';
  }
  if (uri === null) {
    return 'No photo';
  }
  return pendingPhoto ? 'Not stored yet' : 'On this phone';
};

const PhotoRow = ({device}) => {
  const navigation = useNavigation();
  const photo = useDevicePhoto(device);
  const openPhoto = () =>
    navigation.navigate('InstallationPhoto', {deviceId: device.id});
  return (
    <ListRow
      icon="camera-outline"
      title="Photo"
      subtitle={describePhoto(photo, device)}
      accessory={
        photo.uri !== null && (
          <Touchable aria-hidden onPress={openPhoto} style={styles.frame}>
            <Image source={{uri: photo.uri}} style={styles.thumbnail} />
          </Touchable>
        )
      }
      onPress={openPhoto}
    />
  );
};

const styles = StyleSheet.create({
  frame: {padding: spacing.sm},
  thumbnail: {width: 96, height: 72, borderRadius: radius.control},
});

export default PhotoRow;
