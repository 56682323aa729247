import {View} from 'react-native';

import {radius, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';

/** One row's part of a card, so that a virtualised list looks like a RowGroup. */
const RowCell = ({index, count, children}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  cell: {backgroundColor: colors.surface, overflow: 'hidden'},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.divider,
  },
}));

export default RowCell;
