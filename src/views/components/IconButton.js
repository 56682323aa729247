import {TOUCH_TARGET_SIZE, radius} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({icon, label, color, isFilled, isDisabled, onPress}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: {backgroundColor: colors.surfaceVariant},
}));

export default IconButton;
