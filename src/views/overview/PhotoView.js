import {Image} from 'expo-image';
import {View} from 'react-native';

import {radius} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import StateView from '../components/StateView';

/** Shows the result of `useDevicePhoto` in the free space of a Content. */
const PhotoView = ({photo: {uri, isLoading, isOnAnotherPhone}}) => {
  const styles = useStyles();
  if (isLoading) {
    return <StateView isLoading />;
  }
  if (isOnAnotherPhone) {
    return (
      <StateView
        icon="cellphone-link"
        title="Photo is on another phone"
        message="A photo stays on the phone that took it."
      />
    );
  }
  if (uri === null) {
    return (
      <StateView
        icon="camera-outline"
        title="No photo"
        message="A photo of the pole appears in the commissioning report."
      />
    );
  }
  return (
    <View style={styles.frame}>
      <Image
        accessible
        accessibilityLabel="Photo of the installation"
        source={{uri}}
        contentFit="contain"
        style={styles.photo}
      />
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.nightTop,
  },
  photo: {flex: 1},
}));

export default PhotoView;
