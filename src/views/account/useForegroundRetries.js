import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  retryPendingPhotos,
  selectHasPendingPhotos,
} from '../../redux/actions/photoActions';
import {requestSync} from '../../redux/actions/syncActions';
import {useIsInForeground} from '../components/useIsInForeground';

const PHOTO_RETRY_INTERVAL_MS = 30000;

/**
 * Syncs and retries pending photos whenever the app enters the foreground, and
 * keeps retrying the photos while it stays there. Call it once, at the root.
 */
export const useForegroundRetries = () => {
  const dispatch = useDispatch();
  const isInForeground = useIsInForeground();
  const hasPendingPhotos = useSelector(selectHasPendingPhotos);

  useEffect(() => {
    if (isInForeground) {
      dispatch(requestSync());
      dispatch(retryPendingPhotos());
    }
  }, [dispatch, isInForeground]);

  useEffect(() => {
    if (isInForeground && hasPendingPhotos) {
      const interval = setInterval(
        () => dispatch(retryPendingPhotos()),
        PHOTO_RETRY_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }
  }, [dispatch, isInForeground, hasPendingPhotos]);
};
