import {useSelector} from 'react-redux';

import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import Screen from '../components/Screen';
import PhotoEditor from './PhotoEditor';

const PhotoScreen = ({route}) => {
  const {deviceId} = route.params;
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  return <Screen>{device && <PhotoEditor device={device} />}</Screen>;
};

export default PhotoScreen;
