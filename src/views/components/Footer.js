import {View} from 'react-native';

import {spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import {useBottomInset} from './useBottomInset';

/** The bar that holds a screen's main action. `isPlain` suits a tab's screen. */
const Footer = ({isPlain = false, children}) => {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.footer,
        !isPlain && styles.raised,
        {paddingBottom: Math.max(spacing.md, bottomInset)},
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  raised: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));

export default Footer;
