import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {removeDevice} from '../../redux/actions/deviceListActions';
import {selectInstallation} from '../../redux/reducers/installationReducer';
import ConfirmSheet from '../components/ConfirmSheet';
import SwitchField from '../components/SwitchField';

const RemoveDeviceSheet = ({device, onClose}) => {
  const dispatch = useDispatch();
  const isRecordOwner = useSelector(
    (state) => selectInstallation(state, device.id)?.isOwn === true,
  );
  const [shouldDeleteSharedRecord, setShouldDeleteSharedRecord] =
    useState(false);

  const handleConfirm = () => {
    onClose();
    dispatch(removeDevice(device.id, {shouldDeleteSharedRecord}));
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
    >
      {isRecordOwner && (
        <SwitchField
          label="Also delete the shared record"
          hint="Colleagues then no longer get its name and location."
          value={shouldDeleteSharedRecord}
          onChange={setShouldDeleteSharedRecord}
        />
      )}
    </ConfirmSheet>
  );
};

export default RemoveDeviceSheet;
