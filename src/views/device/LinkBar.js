import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  MAX_BAR_FONT_SCALE,
  TOUCH_TARGET_SIZE,
  radius,
  spacing,
} from '../../assets/metrics';
import {createStyleHook, useColors} from '../../assets/theme';
import {cancelConnection} from '../../redux/actions/connectionActions';
import {connectWithLocationCheck} from '../../redux/actions/locationActions';
import {describeError} from '../../redux/errorText';
import {
  selectConnection,
  selectConnectionPhase,
} from '../../redux/reducers/connectionReducer';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import {MaxFontScaleContext} from '../components/MaxFontScaleContext';
import Touchable from '../components/Touchable';
import {formatRecentTime} from '../components/timeText';
import {useAnnouncement} from '../components/useAnnouncement';
import {useIsTextLarge} from '../components/useIsTextLarge';
import {useNow} from '../components/useNow';

const BUTTON_TITLES = {
  idle: 'Connect',
  connecting: 'Cancel',
  lost: 'Reconnect',
  failed: 'Try again',
};

/** Shown under a header while `device` is not connected; offers to connect. */
const LinkBar = ({device}) => {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useDispatch();
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const phase = useSelector((state) => selectConnectionPhase(state, device.id));
  const errorCode = useSelector((state) => selectConnection(state).errorCode);
  const isConnecting = phase === 'connecting';
  const title = {
    idle: 'Not connected',
    connecting: 'Connecting',
    lost: 'Connection lost',
    failed: describeError(errorCode).title,
  }[phase];
  useAnnouncement(title);
  if (phase === 'connected') {
    return null;
  }

  const handlePress = () =>
    dispatch(
      isConnecting
        ? cancelConnection()
        : connectWithLocationCheck({serial: device.serial}),
    );

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.bar}>
        {isConnecting && <ActivityIndicator color={colors.warning} />}
        {!isConnecting && !isTextLarge && (
          <Icon name="bluetooth-off" color="warning" />
        )}
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          <AppText variant="value" color="warning">
            {title}
          </AppText>
          {device.lastConnectedAt !== null && (
            <AppText variant="secondary" color="warning">
              Last read {formatRecentTime(device.lastConnectedAt, now)}
            </AppText>
          )}
        </View>
        <Touchable onPress={handlePress} style={styles.button}>
          <AppText variant="value">{BUTTON_TITLES[phase]}</AppText>
        </Touchable>
      </View>
    </MaxFontScaleContext>
  );
};

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
    backgroundColor: colors.warningBackground,
  },
  texts: {flex: 1},
  button: {
    maxWidth: '50%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));

export default LinkBar;
