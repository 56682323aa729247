import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';

import {useColors} from '../../assets/theme';
import {useReducedMotion} from '../components/useReducedMotion';
import ConnectingScreen from '../device/ConnectingScreen';
import DeviceScreen from '../device/DeviceScreen';
import EnterCodeScreen from '../scan/EnterCodeScreen';
import ScanScreen from '../scan/ScanScreen';
import MainTabs from './MainTabs';

const Stack = createStackNavigator();

const RootNavigator = () => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // The back swipe would take over drags that start on a slider at 0 %.
          gestureEnabled: false,
          cardStyle: {flex: 1},
        }}
      >
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        <Stack.Screen name="Connecting" component={ConnectingScreen} />
        <Stack.Screen name="Device" component={DeviceScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
