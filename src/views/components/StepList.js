import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE, spacing} from '../../assets/metrics';
import {useColors} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import RowGroup from './RowGroup';

const STEP_STATES = {
  done: {icon: 'check-circle', color: 'success', description: 'done'},
  current: {color: 'text', description: 'in progress'},
  waiting: {
    icon: 'circle-outline',
    color: 'textSecondary',
    description: 'waiting',
  },
};

const getStepState = (index, currentIndex) => {
  if (index === currentIndex) {
    return STEP_STATES.current;
  }
  return index < currentIndex ? STEP_STATES.done : STEP_STATES.waiting;
};

/** The progress of a procedure through `steps`, a list of `{key, label}`. */
const StepList = ({steps, currentKey}) => {
  const colors = useColors();
  const currentIndex = steps.findIndex(({key}) => key === currentKey);
  return (
    <RowGroup>
      {steps.map(({key, label}, index) => {
        const {icon, color, description} = getStepState(index, currentIndex);
        return (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${description}`}
            style={styles.row}
          >
            <View style={styles.indicator}>
              {icon ? (
                <Icon name={icon} color={color} />
              ) : (
                <ActivityIndicator color={colors.selected} />
              )}
            </View>
            <AppText variant="label" color={color} style={styles.label}>
              {label}
            </AppText>
          </View>
        );
      })}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  indicator: {width: 24, alignItems: 'center'},
  label: {flex: 1},
});

export default StepList;
