import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

import {darkColors, lightColors} from './colors';

const IsDarkContext = createContext(false);

/** Follows the phone's theme, with one subscription for the whole app. */
export const ThemeProvider = ({children}) => (
  <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>
);

export const useColors = () =>
  useContext(IsDarkContext) ? darkColors : lightColors;

/** Builds a style sheet for each theme and returns a hook that selects one. */
export const createStyleHook = (buildStyles) => {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return () => (useContext(IsDarkContext) ? darkStyles : lightStyles);
};

/** The colour names and icon of each message tone. */
export const TONES = {
  neutral: {
    color: 'text',
    background: 'surfaceVariant',
    icon: 'information-outline',
  },
  success: {
    color: 'success',
    background: 'successBackground',
    icon: 'check-circle',
  },
  warning: {color: 'warning', background: 'warningBackground', icon: 'alert'},
  error: {color: 'error', background: 'errorBackground', icon: 'alert-circle'},
};
