import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  MAX_BAR_FONT_SCALE,
  TOUCH_TARGET_SIZE,
  spacing,
} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import {disconnectDevice} from '../../redux/actions/connectionActions';
import {selectConnectedDevice} from '../../redux/reducers/connectionReducer';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';

/** Names the connected device while the user is in the tabs. */
const ConnectionBar = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const device = useSelector(selectConnectedDevice);
  if (device === null) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Connected to ${device.name}`}
        onPress={() => navigation.navigate('Device', {deviceId: device.id})}
        style={[styles.button, styles.deviceButton]}
      >
        <Icon name="bluetooth-connect" color="onHeader" size={22} />
        <AppText
          variant="label"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {device.name}
        </AppText>
      </Touchable>
      <Touchable
        onPress={() => dispatch(disconnectDevice())}
        style={styles.button}
      >
        <AppText
          variant="value"
          color="accent"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Disconnect
        </AppText>
      </Touchable>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.nightBottom},
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  deviceButton: {flex: 1, paddingRight: 0},
  name: {flex: 1},
}));

export default ConnectionBar;
