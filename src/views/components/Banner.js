import {View} from 'react-native';

import {TOUCH_TARGET_SIZE, radius, spacing} from '../../assets/metrics';
import {TONES, createStyleHook, useColors} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {useAnnouncement} from './useAnnouncement';

/**
 * An inline message. `actions` is a list of `{title, onPress}`. VoiceOver reads
 * it when it appears if `shouldAnnounce` is set.
 */
const Banner = ({
  tone = 'warning',
  icon,
  title,
  message,
  actions = [],
  shouldAnnounce = tone !== 'neutral',
}) => {
  const styles = useStyles();
  const colors = useColors();
  const {color, background, icon: toneIcon} = TONES[tone];
  useAnnouncement(shouldAnnounce ? (title ?? message) : null);
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      <View accessible role="alert" aria-live="polite" style={styles.summary}>
        <Icon name={icon ?? toneIcon} color={color} size={26} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="value" color={color}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" color={color}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable
              key={action.title}
              isDisabled={action.isDisabled}
              onPress={() => action.onPress()}
              style={styles.action}
            >
              <AppText variant="value" style={styles.actionTitle}>
                {action.title}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  banner: {gap: spacing.md, padding: spacing.md, borderRadius: radius.card},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  texts: {flex: 1, gap: 2},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  actionTitle: {textAlign: 'center'},
}));

export default Banner;
