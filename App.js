import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ThemeProvider} from './src/assets/theme';
import {createAppStore} from './src/redux/store';
import {ServicesContext} from './src/views/ServicesContext';
import ErrorBoundary from './src/views/app/ErrorBoundary';
import NoticeHost from './src/views/app/NoticeHost';
import RootNavigator from './src/views/app/RootNavigator';
import StartupGate from './src/views/app/StartupGate';
import StorageAlert from './src/views/app/StorageAlert';
import OverlayHost from './src/views/components/OverlayHost';

const App = ({services}) => {
  const [store] = useState(() => createAppStore(services));
  const [viewServices] = useState({
    ...services.components,
    clock: services.clock,
  });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <ServicesContext value={viewServices}>
            <ThemeProvider>
              <StatusBar barStyle="light-content" />
              <StartupGate>
                <ErrorBoundary>
                  <OverlayHost>
                    <RootNavigator />
                    <StorageAlert />
                  </OverlayHost>
                </ErrorBoundary>
              </StartupGate>
              <NoticeHost />
            </ThemeProvider>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
