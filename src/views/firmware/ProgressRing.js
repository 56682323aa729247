import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useColors} from '../../assets/theme';

const SIZE = 168;
const COMPACT_SIZE = 148;
const COMPACT_WINDOW_HEIGHT = 640;
const STROKE_WIDTH = 12;

/** A ring filled to `percent`, around its children. */
const ProgressRing = ({percent, label, children}) => {
  const colors = useColors();
  const {height} = useWindowDimensions();
  const size = height < COMPACT_WINDOW_HEIGHT ? COMPACT_SIZE : SIZE;
  const centre = size / 2;
  const ringRadius = centre - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = {
    cx: centre,
    cy: centre,
    r: ringRadius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.ring, {width: size, height: size}]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceVariant} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});

export default ProgressRing;
