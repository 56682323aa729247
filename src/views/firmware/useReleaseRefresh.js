import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {refreshReleases} from '../../redux/actions/firmwareReleaseActions';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import {selectIsOnline} from '../../redux/reducers/syncReducer';

/** Refreshes the release list on mount, on sign-in and when the network changes. */
export const useReleaseRefresh = () => {
  const dispatch = useDispatch();
  const isStaff = useSelector(selectIsStaff);
  const isOnline = useSelector(selectIsOnline);
  useEffect(() => {
    dispatch(refreshReleases());
  }, [dispatch, isStaff, isOnline]);
};
