import {StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE, spacing} from '../../assets/metrics';
import AppText from './AppText';

/** A read-only label and value, for a RowGroup. */
const FactRow = ({label, value}) => (
  <View accessible style={styles.row}>
    <AppText color="textSecondary">{label}</AppText>
    <AppText variant="label" style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: {flexShrink: 1, maxWidth: '100%'},
});

export default FactRow;
