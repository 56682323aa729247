import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useColors} from '../../assets/theme';

const CORNERS_PATH =
  'M2 25V10q0-8 8-8h15M75 2h15q8 0 8 8v15M98 75v15q0 8-8 8H75M25 98H10q-8 0-8-8V75';

const CameraBrackets = () => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          stroke={colors.onHeader}
          strokeWidth={2.4}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({frame: {width: '62%', height: '62%'}});

export default CameraBrackets;
