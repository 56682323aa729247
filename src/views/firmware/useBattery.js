import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {readBattery} from '../../redux/actions/firmwareInstallActions';
import {selectBattery} from '../../redux/reducers/firmwareReducer';

const READ_INTERVAL_MS = 5000;

/** Returns the phone's `{levelPct}`, kept current, or null before the first read. */
export const useBattery = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const updateLevel = () => dispatch(readBattery());
    updateLevel();
    const interval = setInterval(updateLevel, READ_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch]);
  return useSelector(selectBattery);
};
