import {useIsFocused} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {formatDistance, formatLocation} from '../../lighting/location';
import {
  acceptLocationOffer,
  dismissLocationOffer,
} from '../../redux/actions/locationActions';
import {selectLocationOffer} from '../../redux/reducers/connectionReducer';
import Banner from '../components/Banner';
import ConfirmSheet from '../components/ConfirmSheet';

const LocationOffer = ({deviceId}) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const offer = useSelector((state) => selectLocationOffer(state, deviceId));
  if (offer === null || !isFocused) {
    return null;
  }

  const texts =
    offer.reason === 'moved'
      ? {
          title: 'Has this device moved?',
          message: `Its stored location is ${formatDistance(offer.distanceM)} from your phone. Sunrise and sunset are calculated from it.`,
          confirmTitle: 'Update location',
        }
      : {
          title: 'This device has no location',
          message:
            'Sunrise and sunset timers and the daylight gate need one. Use your phone’s position?',
          confirmTitle: 'Set location',
        };
  return (
    <ConfirmSheet
      {...texts}
      cancelTitle="Not now"
      onConfirm={() => dispatch(acceptLocationOffer())}
      onCancel={() => dispatch(dismissLocationOffer())}
    >
      <Banner
        tone="neutral"
        icon="crosshairs-gps"
        title={formatLocation(offer.fix)}
        message={`Phone position, accurate to ${formatDistance(offer.fix.accuracyM)}`}
      />
    </ConfirmSheet>
  );
};

export default LocationOffer;
