import {useSelector} from 'react-redux';

import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import ListRow from '../components/ListRow';
import {getDeviceIcon} from '../components/deviceIcon';
import {describeIdentity} from '../components/deviceText';
import {useOpenDevice} from '../device/useOpenDevice';

const SIGNAL_BADGES = [
  {label: 'Weak', icon: 'signal-cellular-1', tone: 'warning'},
  {label: 'Fair', icon: 'signal-cellular-2', tone: 'neutral'},
  {label: 'Strong', icon: 'signal-cellular-3', tone: 'success'},
];

const NearbyRow = ({controller: {id, serial, signalLevel}, onRequestKey}) => {
  const openDevice = useOpenDevice();
  const device = useSelector((state) => selectDeviceById(state, id));
  const badge = SIGNAL_BADGES[signalLevel];
  return device === null ? (
    <ListRow
      icon="key-outline"
      iconTone="warning"
      title={serial}
      subtitle="Needs its key"
      badge={badge}
      onPress={() => onRequestKey(serial)}
    />
  ) : (
    <ListRow
      icon={getDeviceIcon(device)}
      title={device.name}
      subtitle={describeIdentity(device)}
      badge={badge}
      onPress={() => openDevice({serial})}
    />
  );
};

export default NearbyRow;
