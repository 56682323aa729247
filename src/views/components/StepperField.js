import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import {clampToRange} from '../../lighting/capabilities';
import AppText from './AppText';
import FieldError from './FieldError';
import Hint from './Hint';
import IconButton from './IconButton';
import NumberInput from './NumberInput';

/** A number that is typed or stepped. `range` is `{min, max}`. */
const StepperField = ({
  label,
  hint,
  value,
  unit,
  range,
  step = 1,
  error,
  onChange,
}) => {
  const stepBy = (delta) => {
    const nextValue = typeof value === 'number' ? Math.round(value + delta) : 0;
    onChange(clampToRange(nextValue, range));
  };
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            isFilled
            icon="minus"
            label={`Decrease ${label.toLowerCase()}`}
            isDisabled={value === range.min}
            onPress={() => stepBy(-step)}
          />
          <NumberInput
            label={label}
            value={value}
            unit={unit}
            isSigned={range.min < 0}
            isInvalid={Boolean(error)}
            onChange={onChange}
          />
          <IconButton
            isFilled
            icon="plus"
            label={`Increase ${label.toLowerCase()}`}
            isDisabled={value === range.max}
            onPress={() => stepBy(step)}
          />
        </View>
      </View>
      {hint ? <Hint style={styles.hint}>{hint}</Hint> : null}
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  label: {flexGrow: 1, flexShrink: 1},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  hint: {paddingTop: spacing.xs},
});

export default StepperField;
