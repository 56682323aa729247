import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {searchNearby} from '../../redux/actions/nearbyActions';
import {useIsInForeground} from '../components/useIsInForeground';

/** Searches while the screen is visible. Returns a function that restarts. */
export const useNearbySearch = () => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [restartCount, setRestartCount] = useState(0);
  // Android's permission prompt sends the app to the background, so prompting
  // on each return would never end.
  const canPromptRef = useRef(true);

  useEffect(() => {
    if (isFocused && isInForeground) {
      const canPrompt = canPromptRef.current;
      canPromptRef.current = false;
      return dispatch(searchNearby({canPrompt}));
    }
  }, [dispatch, isFocused, isInForeground, restartCount]);

  return () => {
    canPromptRef.current = true;
    setRestartCount(restartCount + 1);
  };
};
