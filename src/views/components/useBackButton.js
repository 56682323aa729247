import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Makes Android's back button call `onPress` instead of leaving the screen. */
export const useBackButton = (onPress) => {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
};
