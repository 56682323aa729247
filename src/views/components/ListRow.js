import {View} from 'react-native';

import {spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import RoundIcon from './RoundIcon';
import Touchable from './Touchable';
import {useIsTextLarge} from './useIsTextLarge';

const PROBLEM_TONES = ['warning', 'error'];

/**
 * `badge` holds a Badge's props. `accessory` is a separate control at the end
 * of the row, which moves the badge below the title. A pressable row with
 * neither shows a chevron. With large text, the badge and the icon of a problem
 * move below the title, and other icons are left out.
 */
const ListRow = ({
  icon,
  iconTone,
  title,
  subtitle,
  badge,
  accessory,
  isDisabled,
  onPress,
}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isBadgeBelow = Boolean(accessory) || isTextLarge;
  const bodyStyle = [
    styles.body,
    isTextLarge && styles.largeTextBody,
    accessory && styles.bodyBeforeAccessory,
  ];
  const label = [title, subtitle, badge?.label].filter(Boolean).join(', ');
  const body = (
    <>
      {icon && !isTextLarge && <RoundIcon name={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <View style={styles.details}>
          {isTextLarge && PROBLEM_TONES.includes(iconTone) && (
            <Icon name={icon} color={iconTone} />
          )}
          {subtitle ? (
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          ) : null}
          {badge && isBadgeBelow && <Badge {...badge} />}
        </View>
      </View>
      {badge && !isBadgeBelow && <Badge {...badge} />}
      {onPress && !badge && !accessory && (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={label}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={bodyStyle}>
          {body}
        </View>
      )}
      {accessory}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  body: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  largeTextBody: {gap: 0, paddingRight: spacing.sm},
  bodyBeforeAccessory: {paddingRight: 0},
  texts: {flex: 1, gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  subtitle: {flexShrink: 1},
}));

export default ListRow;
