import {MAX_BAR_FONT_SCALE, TOUCH_TARGET_SIZE} from '../../assets/metrics';
import {createStyleHook} from '../../assets/theme';
import AppText from '../components/AppText';
import TabList from '../components/TabList';
import Touchable from '../components/Touchable';

const DeviceTabBar = ({tabs, selectedTab, onSelect}) => {
  const styles = useStyles();
  return (
    <TabList style={styles.bar}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <AppText
            variant="secondaryLabel"
            color={tab === selectedTab ? 'onHeader' : 'onHeaderSecondary'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {tab}
          </AppText>
        </Touchable>
      ))}
    </TabList>
  );
};

const useStyles = createStyleHook((colors) => ({
  bar: {flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: colors.accent},
  label: {fontSize: 15},
}));

export default DeviceTabBar;
