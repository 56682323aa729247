import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import AccountScreen from '../account/AccountScreen';
import DemoScreen from '../demo/DemoScreen';
import DevicesScreen from '../devices/DevicesScreen';
import ProfilesScreen from '../profiles/ProfilesScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const MainTabs = () => (
  <Tab.Navigator
    screenOptions={{headerShown: false}}
    tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
  >
    <Tab.Screen name="Devices" component={DevicesScreen} />
    <Tab.Screen name="Profiles" component={ProfilesScreen} />
    <Tab.Screen name="Demo" component={DemoScreen} />
    <Tab.Screen name="Account" component={AccountScreen} />
  </Tab.Navigator>
);

export default MainTabs;
