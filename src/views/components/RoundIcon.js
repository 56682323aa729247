import {StyleSheet, View} from 'react-native';

import {radius} from '../../assets/metrics';
import {TONES, useColors} from '../../assets/theme';
import Icon from './Icon';

const RoundIcon = ({name, tone = 'neutral', size = 44}) => {
  const colors = useColors();
  const {color, background} = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default RoundIcon;
