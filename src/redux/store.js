import {configureStore} from '@reduxjs/toolkit';

import {reportCorruptRecord} from './actions/storageActions';
import {createThunkServices} from './createThunkServices';
import batchReducer from './reducers/batchReducer';
import configReducer from './reducers/configReducer';
import connectionReducer from './reducers/connectionReducer';
import deviceReducer from './reducers/deviceReducer';
import firmwareReducer from './reducers/firmwareReducer';
import historyReducer from './reducers/historyReducer';
import installationReducer from './reducers/installationReducer';
import nearbyReducer from './reducers/nearbyReducer';
import noticeReducer from './reducers/noticeReducer';
import profileReducer from './reducers/profileReducer';
import sessionReducer from './reducers/sessionReducer';
import startupReducer from './reducers/startupReducer';
import statusReducer from './reducers/statusReducer';
import storageAlertReducer from './reducers/storageAlertReducer';
import syncReducer from './reducers/syncReducer';
import writeFailureReducer from './reducers/writeFailureReducer';

const reducer = {
  startup: startupReducer,
  notice: noticeReducer,
  storageAlert: storageAlertReducer,
  devices: deviceReducer,
  configs: configReducer,
  connection: connectionReducer,
  writeFailures: writeFailureReducer,
  status: statusReducer,
  session: sessionReducer,
  profiles: profileReducer,
  installations: installationReducer,
  sync: syncReducer,
  firmware: firmwareReducer,
  history: historyReducer,
  batch: batchReducer,
  nearby: nearbyReducer,
};

export const createAppStore = (services) => {
  const extraArgument = createThunkServices(services, {
    onCorruptRecord: () => store.dispatch(reportCorruptRecord()),
  });
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks traverse the whole state at every action, which stalls a
        // debug build with thousands of devices.
        immutableCheck: false,
        serializableCheck: {ignoreState: true, warnAfter: Infinity},
      }),
  });
  return store;
};
