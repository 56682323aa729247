import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {detectUnfinishedUpdate} from '../../redux/actions/firmwareInstallActions';
import {selectIsConnected} from '../../redux/reducers/connectionReducer';
import {selectCurrentUpdate} from '../../redux/reducers/firmwareReducer';
import Content from '../components/Content';
import OpenUpdate from './OpenUpdate';
import UpdateOffer from './UpdateOffer';
import UpdateProgress from './UpdateProgress';

const FirmwareTab = ({device}) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const update = useSelector((state) => selectCurrentUpdate(state, device));
  const isConnected = useSelector((state) =>
    selectIsConnected(state, device.id),
  );

  // Without a link it only loads this phone's pending updates.
  useEffect(() => {
    dispatch(detectUnfinishedUpdate(device.id));
  }, [dispatch, device.id, isConnected]);

  switch (update?.phase) {
    case 'running':
      // The update screen covers this tab, and one rendering of progress is enough.
      return (
        <Content>{isFocused && <UpdateProgress update={update} />}</Content>
      );
    case 'pending':
    case 'unfinished':
      return <OpenUpdate device={device} update={update} />;
    default:
      return <UpdateOffer device={device} lastUpdate={update} />;
  }
};

export default FirmwareTab;
