import {useDispatch, useSelector} from 'react-redux';

import {connectDevice} from '../../redux/actions/connectionActions';
import {finishPendingUpdate} from '../../redux/actions/firmwareActions';
import {selectConnectionPhase} from '../../redux/reducers/connectionReducer';
import Button from '../components/Button';

/** Finishes a pending update. Connecting does that by itself. */
const FinishUpdateButton = ({device}) => {
  const dispatch = useDispatch();
  const phase = useSelector((state) => selectConnectionPhase(state, device.id));
  return phase === 'connected' ? (
    <Button
      title="Finish update"
      onPress={() => dispatch(finishPendingUpdate(device.id))}
    />
  ) : (
    <Button
      title="Reconnect and finish"
      icon="bluetooth-connect"
      isBusy={phase === 'connecting'}
      onPress={() => dispatch(connectDevice({serial: device.serial}))}
    />
  );
};

export default FinishUpdateButton;
