import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {formatDistance} from '../../lighting/location';
import {
  describeMissingFix,
  requestFix,
} from '../../redux/actions/locationActions';
import {openAppSettings} from '../../redux/actions/permissionActions';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import Hint from '../components/Hint';

// An older fix may be from the previous pole.
const MAX_AGE_MS = 5000;
// About the distance between two poles.
const POOR_ACCURACY_M = 30;

/** Requests a fix for `onFix`. `fix` is the one that the form holds, or null. */
const PhonePositionCard = ({fix, isDisabled, onFix}) => {
  const dispatch = useDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(null);

  const handlePress = async () => {
    setFailure(null);
    setIsLocating(true);
    const result = await dispatch(requestFix({maxAgeMs: MAX_AGE_MS}));
    setIsLocating(false);
    if (result.fix === null) {
      setFailure({...describeMissingFix(result.isDenied), ...result});
    } else {
      onFix(result.fix);
    }
  };

  const settingsAction = {
    title: 'Open Settings',
    onPress: () => dispatch(openAppSettings()),
  };
  const isPoorFix = fix !== null && fix.accuracyM > POOR_ACCURACY_M;

  return (
    <Card>
      <Button
        title="Use phone position"
        icon="crosshairs-gps"
        variant="secondary"
        isDisabled={isDisabled}
        isBusy={isLocating}
        onPress={handlePress}
      />
      {failure !== null && (
        <Banner
          tone="error"
          icon="crosshairs-off"
          title={failure.title}
          message={failure.description}
          actions={failure.isDenied ? [settingsAction] : []}
        />
      )}
      {failure === null && fix === null && (
        <Hint>Stand at the foot of the pole.</Hint>
      )}
      {failure === null && fix !== null && (
        <Banner
          tone={isPoorFix ? 'warning' : 'success'}
          title={`Accurate to ${formatDistance(fix.accuracyM)}`}
          message={
            isPoorFix &&
            'Too rough to tell poles apart. Step into the open and try again.'
          }
        />
      )}
    </Card>
  );
};

export default PhonePositionCard;
