import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from './AppText';
import Hint from './Hint';
import Icon from './Icon';
import RowGroup from './RowGroup';

/** Shows the result of `listConfigChanges` as "before → after" rows. */
const ChangeList = ({changes}) => (
  <RowGroup>
    {changes.map(({sectionTitle, label, before, after}, index) => (
      <View
        key={index}
        accessible
        aria-label={`${sectionTitle}, ${label}: from ${before} to ${after}`}
        style={styles.row}
      >
        <Hint>
          {label === sectionTitle ? label : `${sectionTitle} · ${label}`}
        </Hint>
        <View style={styles.values}>
          <AppText color="textSecondary" style={styles.value}>
            {before}
          </AppText>
          <View style={styles.newValue}>
            <Icon name="arrow-right" size={18} color="textSecondary" />
            <AppText variant="value" style={styles.value}>
              {after}
            </AppText>
          </View>
        </View>
      </View>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  newValue: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: {flexShrink: 1},
});

export default ChangeList;
