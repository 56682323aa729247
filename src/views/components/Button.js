import {ActivityIndicator, StyleSheet} from 'react-native';

import {BUTTON_HEIGHT, radius, spacing} from '../../assets/metrics';
import {useColors} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {useIsTextLarge} from './useIsTextLarge';

const VARIANTS = {
  primary: {color: 'onAccent', background: 'accent'},
  secondary: {color: 'text', background: 'surfaceVariant'},
  danger: {color: 'error', background: 'errorBackground'},
};

const Button = ({
  title,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
}) => {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const {color, background} = VARIANTS[isDisabled ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && !isTextLarge && (
        <Icon name={icon} color={color} size={22} />
      )}
      <AppText variant="value" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  title: {flexShrink: 1, fontSize: 17, textAlign: 'center'},
});

export default Button;
