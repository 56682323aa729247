import {useEffect, useReducer} from 'react';

import {MINUTE_MS} from '../../lighting/calendar';
import {useServices} from '../ServicesContext';

/** The phone's time, rounded down to the minute. Renders again each minute. */
export const useNow = () => {
  const {clock} = useServices();
  const [, forceRender] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(forceRender, MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  return Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
};
