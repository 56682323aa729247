import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE, spacing} from '../../assets/metrics';
import {clampToRange} from '../../lighting/capabilities';
import AppText from './AppText';
import FieldError from './FieldError';
import NumberInput from './NumberInput';
import SliderTrack, {THUMB_SIZE} from './SliderTrack';

/**
 * A slider whose value can also be typed. `onChange` receives the value at the
 * end of a drag, and `onDrag` each value during it. Typed values go to `onType`
 * or else `onChange`; `onTypingEnd` is called when the text field loses focus.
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
  onTypingEnd,
}) => {
  // The slider jumps if its `value` prop changes during a drag, so the prop
  // stays at `startValue` until the drag ends.
  const [drag, setDrag] = useState(null);
  const clampedValue =
    typeof value === 'number' ? clampToRange(value, range) : range.min;
  const thumbValue = drag?.value ?? clampedValue;

  const handleSlidingStart = () =>
    setDrag({startValue: clampedValue, value: clampedValue});

  const handleValueChange = (newValue) => {
    if (drag === null) {
      // A screen reader changes the value without starting a drag.
      onChange(newValue);
      return;
    }
    setDrag({...drag, value: newValue});
    onDrag?.(newValue);
  };

  const handleSlidingComplete = (newValue) => {
    setDrag(null);
    onChange(newValue);
  };

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <NumberInput
          label={label}
          value={drag?.value ?? value}
          unit={unit}
          isSigned={range.min < 0}
          isInvalid={Boolean(error)}
          onChange={onType}
          onEditingEnd={onTypingEnd}
        />
      </View>
      <View>
        <SliderTrack
          fraction={(thumbValue - range.min) / (range.max - range.min)}
          gradientColors={gradientColors}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuetext={`${thumbValue} ${unit}`}
          value={drag?.startValue ?? clampedValue}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onSlidingStart={handleSlidingStart}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  slider: {height: TOUCH_TARGET_SIZE},
});

export default SliderField;
