import {useMemo} from 'react';

import {listConfigChanges} from '../../lighting/configChanges';
import {formatChangeCount} from '../../lighting/valueText';
import Banner from '../components/Banner';
import ChangeList from '../components/ChangeList';
import SectionTitle from '../components/SectionTitle';
import LocationPrompt from './LocationPrompt';
import WarningList from './WarningList';
import {useWarningCheck} from './useWarningCheck';

/**
 * What writing `adaptation` (the result of `adaptProfile`) does to a `device`
 * that holds `currentConfig`, for use inside a Content. Children are shown
 * below the problems and above the changes.
 */
const AdaptationPreview = ({device, currentConfig, adaptation, children}) => {
  const {config, isLocationMissing} = adaptation;
  const listWarnings = useWarningCheck(device, config);
  const warnings = useMemo(
    () => (isLocationMissing ? [] : listWarnings()),
    [isLocationMissing, listWarnings],
  );
  const changes = listConfigChanges(currentConfig, config);
  const limitations = adaptation.limitations.filter(
    ({code}) => code !== 'locationMissing',
  );

  return (
    <>
      {isLocationMissing && <LocationPrompt deviceId={device.id} />}
      {warnings.length > 0 && (
        <SectionTitle>Check before you write</SectionTitle>
      )}
      <WarningList warnings={warnings} />
      {limitations.length > 0 && (
        <SectionTitle>What this device cannot do</SectionTitle>
      )}
      {limitations.map(({code, message}) => (
        <Banner key={code} icon="cancel" message={message} />
      ))}
      {children}
      {changes.length === 0 ? (
        <Banner
          tone="neutral"
          title="No changes"
          message="The device already holds these settings."
        />
      ) : (
        <>
          <SectionTitle>{formatChangeCount(changes.length)}</SectionTitle>
          <ChangeList changes={changes} />
        </>
      )}
    </>
  );
};

export default AdaptationPreview;
