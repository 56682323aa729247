import {useEffect, useReducer} from 'react';

import {useServices} from '../ServicesContext';

const MINUTE_MS = 60000;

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
