import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useColors} from '../../assets/theme';

/** A view with the dark gradient that lamp drawings stand on. */
const NightSky = ({style, children}) => {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View style={[styles.sky, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.nightTop} />
              <Stop offset="1" stopColor={colors.nightBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  sky: {overflow: 'hidden'},
});

export default NightSky;
