import {StyleSheet, View} from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  TOUCH_TARGET_SIZE,
  spacing,
} from '../../assets/metrics';
import AppText from './AppText';
import FieldError from './FieldError';
import Hint from './Hint';
import IconButton from './IconButton';
import Touchable from './Touchable';

/**
 * A large time or offset between two step buttons. `onStep` receives -1 or 1.
 * A press on the figure calls `onEdit`, which lets the user set it exactly.
 */
const FigureStepper = ({
  label,
  figure,
  caption,
  stepText,
  error,
  onStep,
  onEdit,
}) => (
  <View>
    <View style={styles.row}>
      <IconButton
        isFilled
        icon="minus"
        label={`${stepText} earlier`}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={`${label}: ${figure}`}
        accessibilityHint="Sets it exactly"
        onPress={() => onEdit()}
        style={styles.figure}
      >
        <AppText
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {figure}
        </AppText>
      </Touchable>
      <IconButton
        isFilled
        icon="plus"
        label={`${stepText} later`}
        onPress={() => onStep(1)}
      />
    </View>
    <View aria-live="polite">
      <Hint style={styles.caption}>{caption}</Hint>
    </View>
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  figure: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: {paddingTop: spacing.xs, textAlign: 'center'},
});

export default FigureStepper;
