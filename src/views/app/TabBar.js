import {View} from 'react-native';

import {MAX_BAR_FONT_SCALE, radius, spacing} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import TabList from '../components/TabList';
import Touchable from '../components/Touchable';
import ConnectionBar from './ConnectionBar';

const TAB_ICONS = {
  Devices: 'post-lamp',
  Profiles: 'bookmark-multiple-outline',
  Demo: 'flask-outline',
  Account: 'account-circle-outline',
};

const TabBar = ({state, navigation, insets}) => {
  const styles = useStyles();
  return (
    <View>
      <ConnectionBar />
      <TabList style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map(({key, name}, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={TAB_ICONS[name]} color={color} />
              </View>
              <AppText
                variant="caption"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  pill: {
    paddingHorizontal: 18,
    paddingVertical: 3,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  selectedPill: {backgroundColor: colors.warningBackground},
}));

export default TabBar;
