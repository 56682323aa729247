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

// Android remounts the app when it recreates its activity, for example for a new
// text size. The store owns the Bluetooth link, so it must outlive that.
const storesByServices = new WeakMap();

const getStore = (services) => {
  if (!storesByServices.has(services)) {
    storesByServices.set(services, createAppStore(services));
  }
  return storesByServices.get(services);
};

const App = ({services}) => {
  const [viewServices] = useState({
    ...services.components,
    clock: services.clock,
  });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={getStore(services)}>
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
