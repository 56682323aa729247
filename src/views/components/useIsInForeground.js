import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribe = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

// iOS reports 'inactive' under a system prompt, while the app is still visible.
const getIsInForeground = () => AppState.currentState !== 'background';

export const useIsInForeground = () =>
  useSyncExternalStore(subscribe, getIsInForeground);
