import {View} from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  TOUCH_TARGET_SIZE,
  radius,
  spacing,
} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A row of `{value, label, accessibilityLabel, isDisabled}` options. `value` is
 * the selected value, or with `isMultiple` a list of them. `onSelect` receives
 * the value of the pressed option.
 */
const ChoiceGroup = ({label, options, value, isMultiple, onSelect}) => {
  const styles = useStyles();
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map((option) => {
        const isSelected = isMultiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Touchable
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            isDisabled={option.isDisabled}
            onPress={() => onSelect(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="secondaryLabel"
              color={isSelected ? 'onSelected' : 'text'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  option: {
    flexGrow: 1,
    minWidth: 42,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  selectedOption: {backgroundColor: colors.selected},
  label: {fontSize: 15, textAlign: 'center'},
}));

export default ChoiceGroup;
