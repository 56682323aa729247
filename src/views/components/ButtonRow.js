import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';

/** Buttons side by side. They stack when their titles do not fit. */
const ButtonRow = ({children}) => (
  <View style={styles.row}>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, maxWidth: '100%'},
});

export default ButtonRow;
