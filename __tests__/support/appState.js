import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {advanceTime} from './renderApp';

/** Moves the app to 'background' or 'active', as React Native reports it. */
export const setAppState = async (state) => {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(state)),
  );
  await advanceTime(100);
};
