import {useState} from 'react';
import {Platform, TextInput, View, useWindowDimensions} from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  TOUCH_TARGET_SIZE,
  radius,
  spacing,
  typography,
} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import {parseNumberInput} from '../../lighting/numberInput';
import AppText from './AppText';

// The iOS decimal pad has no minus key.
export const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const INPUT_WIDTH = 60;

const readValue = (text) => parseNumberInput(text) ?? text;

/**
 * A number with its unit. `onChange` receives the number, or the text if that
 * is not a number, so that an empty field is never read as 0.
 */
const NumberInput = ({
  label,
  value,
  unit,
  isSigned,
  isInvalid,
  onChange,
  onSubmit,
  onBlur,
}) => {
  const styles = useStyles();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_BAR_FONT_SCALE,
  );
  // Keeps "2," on screen while the value is already 2. It also covers the one
  // render by which `value` lags inside a Sheet.
  const [typedText, setTypedText] = useState(null);
  const [previousValue, setPreviousValue] = useState(value);
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (typedText !== null && readValue(typedText) !== value) {
      setTypedText(null);
    }
  }

  const handleChangeText = (text) => {
    setTypedText(text);
    onChange(readValue(text));
  };

  const handleBlur = () => {
    setTypedText(null);
    onBlur?.();
  };

  return (
    <View style={[styles.box, isInvalid && styles.invalidBox]}>
      <TextInput
        aria-label={unit ? `${label} in ${unit}` : label}
        value={typedText ?? String(value)}
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        onBlur={handleBlur}
        keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        returnKeyType="done"
        maxLength={8}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[
          styles.input,
          unit && styles.inputBeforeUnit,
          {width: INPUT_WIDTH * fontScale},
        ]}
      />
      {unit ? (
        <AppText
          aria-hidden
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.unit}
        >
          {unit}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  invalidBox: {borderColor: colors.error},
  input: {
    ...typography.value,
    minHeight: TOUCH_TARGET_SIZE - 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    textAlign: 'center',
    color: colors.text,
  },
  inputBeforeUnit: {textAlign: 'right'},
  unit: {minWidth: 24, paddingRight: spacing.sm},
}));

export default NumberInput;
