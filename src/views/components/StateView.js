import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import {useColors} from '../../assets/theme';
import AppText from './AppText';
import RoundIcon from './RoundIcon';
import {useAnnouncement} from './useAnnouncement';
import {useIsTextLarge} from './useIsTextLarge';

/**
 * An empty, loading, denied or failed state, centred in a Content or a list.
 * It shows one of `icon`, `illustration` and the `isLoading` spinner.
 */
const StateView = ({icon, tone, illustration, isLoading, title, message}) => {
  const colors = useColors();
  const iconSize = useIsTextLarge() ? 64 : 104;
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.container}>
      {illustration}
      {icon && <RoundIcon name={icon} tone={tone} size={iconSize} />}
      {isLoading && <ActivityIndicator size="large" color={colors.selected} />}
      <View style={styles.texts}>
        {title ? (
          <AppText role="heading" variant="heading" style={styles.text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText color={title ? 'textSecondary' : 'text'} style={styles.text}>
            {message}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.md,
  },
  texts: {maxWidth: 320, gap: spacing.sm},
  text: {textAlign: 'center'},
});

export default StateView;
