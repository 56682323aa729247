import {View} from 'react-native';

import {TOUCH_TARGET_SIZE, radius, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Hint from './Hint';
import Touchable from './Touchable';
import {useIsTextLarge} from './useIsTextLarge';

/** A switch whose whole row is the touch target, for use in gloves. */
const SwitchField = ({label, hint, value, error, isDisabled, onChange}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const hintText = hint ? <Hint>{hint}</Hint> : null;
  return (
    <View>
      <Touchable
        role="switch"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <AppText variant="label">{label}</AppText>
          {!isTextLarge && hintText}
        </View>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      </Touchable>
      {isTextLarge && hintText}
      <FieldError message={error} />
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  texts: {flex: 1, gap: 2},
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.selected},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
  },
  checkedThumb: {backgroundColor: colors.onSelected},
}));

export default SwitchField;
