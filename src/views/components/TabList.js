import {Platform, View} from 'react-native';

// iOS has no tab role; it announces the children of a tab bar as tabs.
const ROLE = Platform.select({ios: 'tabbar', default: 'tablist'});

const TabList = (viewProps) => <View accessibilityRole={ROLE} {...viewProps} />;

export default TabList;
