import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Makes VoiceOver read `text` when it changes. iOS has no `aria-live`. */
export const useAnnouncement = (text) => {
  useEffect(() => {
    if (Platform.OS === 'ios' && text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
