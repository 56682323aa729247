import {useMemo, useState} from 'react';

import {listConfigChanges} from '../../lighting/configChanges';
import {listConfigWarnings} from '../../lighting/configWarnings';
import {createSite} from '../../lighting/site';
import {describeError} from '../../redux/errorText';
import {getDeviceLocation} from '../../redux/reducers/deviceReducer';
import {useServices} from '../ServicesContext';
import Banner from './Banner';
import ChangeList from './ChangeList';
import SectionTitle from './SectionTitle';

const LOCATION_MISSING_TEXT = describeError('locationMissing');

const listWarnings = ({adaptation, device, clock}) =>
  adaptation.isLocationMissing
    ? []
    : listConfigWarnings({
        config: adaptation.config,
        info: device,
        site: createSite({location: getDeviceLocation(device), clock}),
        now: clock.now(),
      });

/**
 * What writing `adaptation` (the result of `adaptProfile`) does to a `device`
 * that holds `currentConfig`, for use inside a Content. With the asynchronous
 * `onUsePhonePosition`, a missing location can be set from here.
 */
const AdaptationPreview = ({
  device,
  currentConfig,
  adaptation,
  onUsePhonePosition,
}) => {
  const {clock} = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const warnings = useMemo(
    () => listWarnings({adaptation, device, clock}),
    [adaptation, device, clock],
  );
  const changes = listConfigChanges(currentConfig, adaptation.config);
  const limitations = adaptation.limitations.filter(
    ({code}) => code !== 'locationMissing',
  );

  const locationAction = {
    title: isLocating ? 'Finding position…' : 'Use phone position',
    isDisabled: isLocating,
    onPress: async () => {
      setIsLocating(true);
      await onUsePhonePosition();
      setIsLocating(false);
    },
  };

  return (
    <>
      {adaptation.isLocationMissing && (
        <Banner
          tone="error"
          icon="map-marker-off-outline"
          title={LOCATION_MISSING_TEXT.title}
          message={LOCATION_MISSING_TEXT.advice}
          actions={onUsePhonePosition ? [locationAction] : []}
        />
      )}
      {limitations.length > 0 && (
        <SectionTitle>What this device cannot do</SectionTitle>
      )}
      {limitations.map(({code, message}) => (
        <Banner key={code} icon="cancel" message={message} />
      ))}
      {warnings.length > 0 && <SectionTitle>Check before writing</SectionTitle>}
      {warnings.map(({message}, index) => (
        <Banner key={index} message={message} />
      ))}
      {changes.length === 0 ? (
        <Banner
          tone="neutral"
          title="No changes"
          message="The device already holds these settings."
        />
      ) : (
        <>
          <SectionTitle>
            {changes.length === 1 ? '1 change' : `${changes.length} changes`}
          </SectionTitle>
          <ChangeList changes={changes} />
        </>
      )}
    </>
  );
};

export default AdaptationPreview;
