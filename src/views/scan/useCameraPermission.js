import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  checkPermission,
  requestPermission,
} from '../../redux/actions/permissionActions';
import {useIsInForeground} from '../components/useIsInForeground';

/**
 * Asks for the camera once, and checks again on each return from Settings.
 * Returns the permission's status, or null until it is known.
 */
export const useCameraPermission = () => {
  const dispatch = useDispatch();
  const isInForeground = useIsInForeground();
  const hasRequestedRef = useRef(false);
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isInForeground) {
      const getStatus = hasRequestedRef.current
        ? checkPermission
        : requestPermission;
      hasRequestedRef.current = true;
      dispatch(getStatus('camera')).then(setStatus);
    }
  }, [dispatch, isInForeground]);

  return status;
};
