import {useEffect, useId, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import {getLightColor} from '../../assets/lightColor';
import {useColors} from '../../assets/theme';
import {useReducedMotion} from './useReducedMotion';

const VIEW_BOX = '0 0 170 170';
// Bridges the interval between two status polls during a fade.
const TRANSITION_MS = 300;

// The eye sees low outputs as brighter than they are.
const getOpacity = (outputPct) => (outputPct / 100) ** 0.7;

/** A street lamp whose light has the given output and colour temperature. */
const LampDrawing = ({outputPct, cctK, size}) => {
  const colors = useColors();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(getOpacity(outputPct)));
  const lightColor = getLightColor(cctK);

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: getOpacity(outputPct),
      duration: isMotionReduced ? 0 : TRANSITION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, outputPct, isMotionReduced]);

  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity}]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={lightColor} stopOpacity={0.9} />
              <Stop offset="1" stopColor={lightColor} stopOpacity={0.12} />
            </LinearGradient>
          </Defs>
          <Path d="M71 24h28l64 132H7z" fill={`url(#${gradientId})`} />
          <Ellipse
            cx={85}
            cy={156}
            rx={80}
            ry={7}
            fill={lightColor}
            fillOpacity={0.45}
          />
          <Rect x={70} y={18} width={30} height={7} rx={3} fill={lightColor} />
        </Svg>
      </Animated.View>
      <Svg
        width={size}
        height={size}
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M100 15h22q22 0 22 22v119"
          stroke={colors.pole}
          strokeWidth={5}
          strokeLinecap="round"
          fill="none"
        />
        <Rect
          x={63}
          y={9}
          width={44}
          height={12}
          rx={6}
          fill={colors.lampHousing}
        />
      </Svg>
    </View>
  );
};

export default LampDrawing;
