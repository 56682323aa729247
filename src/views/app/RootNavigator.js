import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';

import {useColors} from '../../assets/theme';
import {accountScreens} from '../account/accountScreens';
import {useForegroundRetries} from '../account/useForegroundRetries';
import {batchScreens} from '../batch/batchScreens';
import {useReducedMotion} from '../components/useReducedMotion';
import {configScreens} from '../config/configScreens';
import {demoScreens} from '../demo/demoScreens';
import ConnectingScreen from '../device/ConnectingScreen';
import DeviceScreen from '../device/DeviceScreen';
import {exportScreens} from '../export/exportScreens';
import {firmwareScreens} from '../firmware/firmwareScreens';
import {historyScreens} from '../history/historyScreens';
import {nearbyScreens} from '../nearby/nearbyScreens';
import {overviewScreens} from '../overview/overviewScreens';
import {profilesScreens} from '../profiles/profilesScreens';
import {replaceScreens} from '../replace/replaceScreens';
import EnterCodeScreen from '../scan/EnterCodeScreen';
import ScanScreen from '../scan/ScanScreen';
import MainTabs from './MainTabs';

const SCREENS = {
  Main: MainTabs,
  Scan: ScanScreen,
  EnterCode: EnterCodeScreen,
  Connecting: ConnectingScreen,
  Device: DeviceScreen,
  ...accountScreens,
  ...batchScreens,
  ...configScreens,
  ...demoScreens,
  ...exportScreens,
  ...firmwareScreens,
  ...historyScreens,
  ...nearbyScreens,
  ...overviewScreens,
  ...profilesScreens,
  ...replaceScreens,
};

const Stack = createStackNavigator();

const RootNavigator = () => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  useForegroundRetries();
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
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
