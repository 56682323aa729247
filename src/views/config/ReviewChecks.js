import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import Banner from '../components/Banner';
import SectionTitle from '../components/SectionTitle';
import ErrorRows from './ErrorRows';
import WarningList from './WarningList';
import {usePendingWrite} from './usePendingWrite';
import {useWarningCheck} from './useWarningCheck';

/**
 * The errors of the next write or, if it has none, its warnings. A section
 * replaces this screen, so that an edit does not recompute the warnings.
 */
const ReviewChecks = ({deviceId}) => {
  const navigation = useNavigation();
  const {device, config, errors} = usePendingWrite(deviceId);
  const listWarnings = useWarningCheck(device, config);
  const isValid = errors.length === 0;
  const warnings = useMemo(
    () => (isValid ? listWarnings() : []),
    [isValid, listWarnings],
  );

  if (!isValid) {
    return (
      <>
        <SectionTitle>Correct first</SectionTitle>
        <ErrorRows
          errors={errors}
          onOpenSection={(sectionKey) =>
            navigation.replace('ConfigSection', {deviceId, sectionKey})
          }
        />
      </>
    );
  }
  return warnings.length === 0 ? (
    <Banner tone="success" message="No warnings for the coming year." />
  ) : (
    <WarningList warnings={warnings} />
  );
};

export default ReviewChecks;
