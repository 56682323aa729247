import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_BAR_FONT_SCALE, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import {useIsTextLarge} from './useIsTextLarge';

const LEADING_BUTTONS = {
  back: {icon: 'arrow-left', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
};

/**
 * `leading` is 'back', 'close' or 'none'. `actions` is a list of
 * `{icon, label, onPress}`. Children are shown below the title, on its colour.
 */
const Header = ({
  title,
  subtitle,
  leading = 'back',
  actions = [],
  children,
}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const leadingButton = LEADING_BUTTONS[leading];
  return (
    <View style={[styles.header, {paddingTop: top}]}>
      <View style={styles.bar}>
        {leadingButton && (
          <IconButton
            {...leadingButton}
            color="onHeader"
            onPress={navigation.goBack}
          />
        )}
        <View style={[styles.titles, !leadingButton && styles.indentedTitles]}>
          <AppText
            role="heading"
            variant={isTextLarge ? 'heading' : 'title'}
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="secondary"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} color="onHeader" />
        ))}
      </View>
      {children}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  header: {backgroundColor: colors.header},
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  titles: {flex: 1, paddingHorizontal: spacing.xs},
  indentedTitles: {paddingLeft: spacing.md},
}));

export default Header;
