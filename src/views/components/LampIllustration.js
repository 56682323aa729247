import {StyleSheet, useWindowDimensions} from 'react-native';

import {radius} from '../../assets/metrics';
import LampDrawing from './LampDrawing';
import NightSky from './NightSky';

const MAX_SIZE = 220;

/** The round lamp picture of empty and waiting states. */
const LampIllustration = ({outputPct = 85}) => {
  const size = Math.min(MAX_SIZE, useWindowDimensions().height / 4);
  return (
    <NightSky style={[styles.circle, {width: size, height: size}]}>
      <LampDrawing outputPct={outputPct} cctK={2700} size={size * 0.8} />
    </NightSky>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.pill,
  },
});

export default LampIllustration;
