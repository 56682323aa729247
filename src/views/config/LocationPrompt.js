import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {setLocationFromPhone} from '../../redux/actions/locationActions';
import {describeError} from '../../redux/errorText';
import Banner from '../components/Banner';

const LocationPrompt = ({deviceId, tone = 'error'}) => {
  const dispatch = useDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const {title, advice} = describeError('locationMissing');

  const handlePress = async () => {
    setIsLocating(true);
    await dispatch(setLocationFromPhone(deviceId));
    setIsLocating(false);
  };

  return (
    <Banner
      tone={tone}
      icon="map-marker-off-outline"
      title={title}
      message={advice}
      actions={[
        {
          title: isLocating ? 'Finding your position…' : 'Use phone position',
          isDisabled: isLocating,
          onPress: handlePress,
        },
      ]}
    />
  );
};

export default LocationPrompt;
