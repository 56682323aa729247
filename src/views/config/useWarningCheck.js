import {useCallback} from 'react';

import {listConfigWarnings} from '../../lighting/configWarnings';
import {useServices} from '../ServicesContext';
import {useSite, useToday} from './useSite';

/**
 * Returns a function that lists the warnings for a valid `config`. It evaluates
 * a whole year, so call it on a press or memoise its result.
 */
export const useWarningCheck = (device, config) => {
  const {clock} = useServices();
  const site = useSite(device, useToday());
  return useCallback(
    () => listConfigWarnings({config, info: device, site, now: clock.now()}),
    [config, device, site, clock],
  );
};
