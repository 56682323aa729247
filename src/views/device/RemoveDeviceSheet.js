import {useDispatch} from 'react-redux';

import {removeDevice} from '../../redux/actions/deviceListActions';
import ConfirmSheet from '../components/ConfirmSheet';

const RemoveDeviceSheet = ({device, onClose}) => {
  const dispatch = useDispatch();

  const handleConfirm = () => {
    onClose();
    dispatch(removeDevice(device.id));
  };

  return (
    <ConfirmSheet
      title={`Remove “${device.name}”?`}
      message={
        device.isDemo
          ? 'The demo returns to its original settings.'
          : 'Its stored settings, unwritten edits, key, photo and location are deleted from this phone. The luminaire keeps working, and its history stays.'
      }
      confirmTitle="Remove"
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};

export default RemoveDeviceSheet;
