import {StyleSheet, View} from 'react-native';

import {MAX_BAR_FONT_SCALE, radius, spacing} from '../../assets/metrics';
import {TONES, useColors} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({label, tone = 'warning', icon}) => {
  const colors = useColors();
  const {color, background} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});

export default Badge;
