import {Platform, Vibration} from 'react-native';

// Android alternates pause and pulse, in ms. iOS lists the delay before each
// pulse, and its pulses always last 400 ms.
const SUCCESS_PATTERNS = {android: [0, 250], ios: [0]};
const FAILURE_PATTERNS = {
  android: [0, 400, 250, 400, 250, 400],
  ios: [0, 650, 650],
};

const playPattern = (patternByPlatform) => {
  // iOS ignores a pattern while an earlier one is playing.
  Vibration.cancel();
  Vibration.vibrate(patternByPlatform[Platform.OS]);
};

/**
 * One pulse for success and three for failure. These use the full-strength
 * vibration, because the system's feedback taps are too weak for gloves.
 */
export const haptics = {
  signalSuccess: () => playPattern(SUCCESS_PATTERNS),
  signalFailure: () => playPattern(FAILURE_PATTERNS),
};
