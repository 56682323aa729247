import {useSelector} from 'react-redux';

import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import LocationForm from './LocationForm';

const LocationScreen = ({route}) => {
  const {deviceId} = route.params;
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  return (
    device && (
      <Screen>
        <Header title="Location" subtitle={device.name} />
        <LocationForm device={device} />
      </Screen>
    )
  );
};

export default LocationScreen;
