import {useMemo} from 'react';

import {checkBatchConfig} from '../../lighting/batchRules';
import {requestFix} from '../../redux/actions/locationActions';
import {useServices} from '../ServicesContext';
import Banner from '../components/Banner';
import {useThunkResult} from '../components/useThunkResult';
import WarningList from '../config/WarningList';
import {useSite, useToday} from '../config/useSite';

// Sun times hardly differ within the distance of a short drive.
const requestSiteFix = requestFix({maxAgeMs: 10 * 60 * 1000});
const NO_LOCATION = {lat: null, lon: null};

/** The checks before a write, for a whole batch at the phone's position. */
const ProfileWarnings = ({config}) => {
  const {clock} = useServices();
  const {phase, result, retry} = useThunkResult(requestSiteFix);
  const site = useSite(result?.fix ?? NO_LOCATION, useToday());
  const {warnings, isComplete} = useMemo(
    () => checkBatchConfig({config, site, now: clock.now()}),
    [config, site, clock],
  );
  const isLocating = phase === 'loading';

  return (
    <>
      <WarningList warnings={warnings} />
      {!isComplete && (
        <Banner
          tone="neutral"
          icon="crosshairs-gps"
          title={isLocating ? 'Finding your position' : 'No position'}
          message="The check for a dark street or a lamp that is on all day needs it, because this profile follows the sun."
          actions={isLocating ? [] : [{title: 'Try again', onPress: retry}]}
        />
      )}
    </>
  );
};

export default ProfileWarnings;
