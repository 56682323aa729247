import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import DevicesScreen from '../devices/DevicesScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const MainTabs = () => (
  <Tab.Navigator
    screenOptions={{headerShown: false}}
    tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
  >
    <Tab.Screen name="Devices" component={DevicesScreen} />
  </Tab.Navigator>
);

export default MainTabs;
