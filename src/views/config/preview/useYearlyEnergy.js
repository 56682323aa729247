import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';

import {estimateYearlyEnergy} from '../../../lighting/energy';
import {useSite, useToday} from '../useSite';

const DEBOUNCE_MS = 300;

/**
 * The estimate for the coming year, or null while it is pending or `config` is
 * null. It takes longer than a frame, so it waits for a pause in the edits and
 * does not run while another screen covers this one.
 */
export const useYearlyEnergy = ({config, device, supply}) => {
  const isFocused = useIsFocused();
  const date = useToday();
  const site = useSite(device, date);
  const inputs = useMemo(
    () => ({config, info: device, site, date, supply}),
    [config, device, site, date, supply],
  );
  const [result, setResult] = useState(null);
  const isCurrent = result?.inputs === inputs;

  useEffect(() => {
    if (isCurrent || !isFocused || inputs.config === null) {
      return;
    }
    const timeout = setTimeout(
      () => setResult({inputs, estimate: estimateYearlyEnergy(inputs)}),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeout);
  }, [isCurrent, isFocused, inputs]);

  return isCurrent ? result.estimate : null;
};
