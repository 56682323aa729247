import {View} from 'react-native';

import {MAX_BAR_FONT_SCALE, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import {MaxFontScaleContext} from './MaxFontScaleContext';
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
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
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
