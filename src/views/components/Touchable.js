import {Pressable, StyleSheet} from 'react-native';

import {DISABLED_OPACITY, PRESSED_OPACITY} from '../../assets/metrics';

/** A Pressable with the app's pressed and disabled appearance. */
const Touchable = ({role = 'button', isDisabled, style, ...pressableProps}) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});

export default Touchable;
