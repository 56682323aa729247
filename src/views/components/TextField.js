import {TextInput, View} from 'react-native';

import {BUTTON_HEIGHT, radius, spacing} from '../../assets/metrics';
import {createStyleHook, useColors} from '../../assets/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Hint from './Hint';

/** A labelled TextInput. `accessory` is a control inside its right edge. */
const TextField = ({label, hint, error, accessory, ...inputProps}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, error && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      {hint && !error ? <Hint>{hint}</Hint> : null}
      <FieldError message={error} />
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalidBox: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    fontSize: 17,
    color: colors.text,
  },
}));

export default TextField;
