import Slider from '@react-native-community/slider';
import {Platform, StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE} from '../../assets/metrics';
import {clampToRange} from '../../lighting/capabilities';
import SliderTrack, {THUMB_SIZE} from './SliderTrack';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEP_COUNT = 20;

/**
 * A drawn track at `thumbValue` over an invisible native slider, which receives
 * the other props. Screen readers adjust it through `onAdjust`.
 */
const DragSlider = ({
  label,
  unit,
  range,
  step,
  thumbValue,
  gradientColors,
  onAdjust,
  ...sliderProps
}) => {
  const span = range.max - range.min;

  const handleAccessibilityAction = ({nativeEvent: {actionName}}) => {
    const distance = step * Math.ceil(span / step / ACCESSIBILITY_STEP_COUNT);
    const delta = actionName === 'increment' ? distance : -distance;
    onAdjust(clampToRange(thumbValue + delta, range));
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${thumbValue} ${unit}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <SliderTrack
        fraction={(thumbValue - range.min) / span}
        gradientColors={gradientColors}
      />
      <View aria-hidden style={styles.container}>
        <Slider
          testID={`${label} slider`}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
          {...sliderProps}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {height: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  // The library gives `style` to a wrapper only, and Android's SeekBar is about
  // 18 dp high, so scaling is the only way to enlarge its touch target.
  slider: Platform.select({ios: {}, default: {transform: [{scaleY: 2.6}]}}),
});

export default DragSlider;
