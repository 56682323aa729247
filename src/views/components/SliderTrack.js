import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {radius} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';

export const THUMB_SIZE = 32;
const TRACK_HEIGHT = 12;

/**
 * The drawing of a slider at `fraction` (0 to 1). The native slider can draw
 * neither a thick track nor `gradientColors`.
 */
const SliderTrack = ({fraction, gradientColors}) => {
  const styles = useStyles();
  const gradientId = useId();
  const percentage = `${fraction * 100}%`;
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        {gradientColors ? (
          <Svg width="100%" height={TRACK_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                {gradientColors.map((color, index) => (
                  <Stop
                    key={index}
                    offset={index / (gradientColors.length - 1)}
                    stopColor={color}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        ) : (
          <View style={[styles.fill, {width: percentage}]} />
        )}
      </View>
      <View style={styles.thumbRange}>
        <View style={[styles.thumb, {left: percentage}]} />
      </View>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  fill: {height: TRACK_HEIGHT, backgroundColor: colors.accent},
  thumbRange: {position: 'absolute', left: 0, right: THUMB_SIZE},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
  },
}));

export default SliderTrack;
