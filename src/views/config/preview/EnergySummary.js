import {View} from 'react-native';

import {TOUCH_TARGET_SIZE, spacing} from '../../../assets/metrics';
import {createStyleHook} from '../../../assets/theme';
import AppText from '../../components/AppText';
import Hint from '../../components/Hint';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';

const SUPPLY_TEXTS = {
  alwaysOn: 'Supply always on',
  switchedAtDusk: 'Supply switched at dusk',
};

/** The yearly estimate, as the button that expands the preview's options. */
const EnergySummary = ({estimate, supply, isExpanded, onToggle}) => {
  const styles = useStyles();
  const energyText =
    estimate === null
      ? 'Estimating energy…'
      : `About ${Math.round(estimate.kWh)} kWh a year`;
  return (
    <Touchable
      aria-label={`${energyText}, ${SUPPLY_TEXTS[supply]}, preview options`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="secondaryLabel">{energyText}</AppText>
        <Hint>{SUPPLY_TEXTS[supply]}</Hint>
      </View>
      <Icon name="calendar-outline" size={20} color="textSecondary" />
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        color="textSecondary"
      />
    </Touchable>
  );
};

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  texts: {flex: 1},
}));

export default EnergySummary;
