import {useDispatch, useSelector} from 'react-redux';

import {writeLocation} from '../../redux/actions/locationActions';
import {
  selectIsConnected,
  selectIsWriting,
} from '../../redux/reducers/connectionReducer';
import Banner from '../components/Banner';

const UnwrittenLocation = ({deviceId}) => {
  const dispatch = useDispatch();
  const isConnected = useSelector((state) =>
    selectIsConnected(state, deviceId),
  );
  const isWriting = useSelector(selectIsWriting);
  const writeAction = {
    title: isWriting ? 'Writing…' : 'Write location now',
    isDisabled: isWriting,
    onPress: () => dispatch(writeLocation(deviceId)),
  };
  return (
    <Banner
      icon="map-marker-alert-outline"
      title="Location not written yet"
      message="The controller gets it with the next write."
      actions={isConnected ? [writeAction] : []}
    />
  );
};

export default UnwrittenLocation;
