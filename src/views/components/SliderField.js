import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import {clampToRange} from '../../lighting/capabilities';
import AppText from './AppText';
import DragSlider from './DragSlider';
import FieldError from './FieldError';
import NumberInput from './NumberInput';
import {useIsTextLarge} from './useIsTextLarge';

/**
 * A slider whose value can also be typed. `onChange` receives the value at the
 * end of a drag, and `onDrag` each value during it. Typed values go to `onType`
 * or else `onChange`; `onSubmit` and `onBlur` are the text field's.
 */
const SliderField = ({
  label,
  value,
  unit,
  range,
  step = 1,
  gradientColors,
  error,
  onChange,
  onDrag,
  onType = onChange,
  onSubmit,
  onBlur,
}) => {
  // The slider jumps if its `value` prop changes during a drag, so the prop
  // stays at `startValue` until the drag ends.
  const [drag, setDrag] = useState(null);
  const isTextLarge = useIsTextLarge();
  const clampedValue =
    typeof value === 'number' ? clampToRange(value, range) : range.min;

  const handleSlidingStart = () =>
    setDrag({startValue: clampedValue, value: clampedValue});

  const handleValueChange = (newValue) => {
    setDrag((currentDrag) => currentDrag && {...currentDrag, value: newValue});
    onDrag?.(newValue);
  };

  const handleSlidingComplete = (newValue) => {
    setDrag(null);
    onChange(newValue);
  };

  return (
    <View>
      <View style={[styles.heading, isTextLarge && styles.wrappedHeading]}>
        <AppText
          variant="label"
          style={isTextLarge ? styles.wrappedLabel : styles.label}
        >
          {label}
        </AppText>
        <NumberInput
          label={label}
          value={drag?.value ?? value}
          unit={unit}
          isSigned={range.min < 0}
          isInvalid={Boolean(error)}
          onChange={onType}
          onSubmit={onSubmit}
          onBlur={onBlur}
        />
      </View>
      <DragSlider
        label={label}
        unit={unit}
        range={range}
        step={step}
        gradientColors={gradientColors}
        thumbValue={drag?.value ?? clampedValue}
        value={drag?.startValue ?? clampedValue}
        onAdjust={onChange}
        onSlidingStart={handleSlidingStart}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
      />
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappedHeading: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  label: {flex: 1},
  wrappedLabel: {flexGrow: 1, flexShrink: 1},
});

export default SliderField;
