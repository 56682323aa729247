import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {endLiveControl} from '../../redux/actions/commandActions';
import {useIsInForeground} from '../components/useIsInForeground';

/**
 * Returns the lamp to automatic when the user leaves the screen or the app, so
 * that a test never leaves a street dark.
 */
export const useOverrideRelease = () => {
  const dispatch = useDispatch();
  const isInForeground = useIsInForeground();

  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(endLiveControl());
      },
      [dispatch],
    ),
  );

  useEffect(() => {
    if (!isInForeground) {
      dispatch(endLiveControl());
    }
  }, [dispatch, isInForeground]);
};
