import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {writeEdits} from '../../redux/actions/draftActions';
import {selectHasDraftConflict} from '../../redux/reducers/configReducer';
import {
  selectIsConnected,
  selectIsWriting,
} from '../../redux/reducers/connectionReducer';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import Sheet from '../components/Sheet';
import ErrorRows from './ErrorRows';
import WarningList from './WarningList';
import {usePendingWrite} from './usePendingWrite';
import {useWarningCheck} from './useWarningCheck';

/**
 * "Write to device". A press first shows the errors or the warnings in a sheet,
 * unless the screen already lists them (`areChecksShown`).
 */
const WriteButton = ({deviceId, areChecksShown = false, onSaved, style}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {device, config, errors} = usePendingWrite(deviceId);
  const listWarnings = useWarningCheck(device, config);
  const isWriting = useSelector(selectIsWriting);
  const canWrite = useSelector(
    (state) =>
      selectIsConnected(state, deviceId) &&
      !selectHasDraftConflict(state, deviceId),
  );
  const [isErrorSheetOpen, setIsErrorSheetOpen] = useState(false);
  const [warnings, setWarnings] = useState([]);

  const startWrite = async () => {
    setWarnings([]);
    const {isSaved} = await dispatch(writeEdits(deviceId));
    if (isSaved) {
      onSaved?.();
    }
  };

  const handlePress = () => {
    if (errors.length > 0) {
      setIsErrorSheetOpen(true);
      return;
    }
    const unseenWarnings = areChecksShown ? [] : listWarnings();
    if (unseenWarnings.length > 0) {
      setWarnings(unseenWarnings);
    } else {
      startWrite();
    }
  };

  const closeErrorSheet = () => setIsErrorSheetOpen(false);

  const openSection = (sectionKey) => {
    closeErrorSheet();
    navigation.navigate('ConfigSection', {deviceId, sectionKey});
  };

  return (
    <>
      <Button
        title="Write to device"
        icon="bluetooth-transfer"
        isDisabled={!canWrite || (areChecksShown && errors.length > 0)}
        isBusy={canWrite && isWriting}
        onPress={handlePress}
        style={style}
      />
      {isErrorSheetOpen && (
        <Sheet
          title="Correct these settings first"
          message="Nothing has been written."
          onClose={closeErrorSheet}
        >
          <ErrorRows errors={errors} onOpenSection={openSection} />
          <Button title="Close" variant="secondary" onPress={closeErrorSheet} />
        </Sheet>
      )}
      {warnings.length > 0 && (
        <ConfirmSheet
          title="Check before you write"
          confirmTitle="Write anyway"
          cancelTitle="Keep editing"
          onConfirm={startWrite}
          onCancel={() => setWarnings([])}
        >
          <WarningList warnings={warnings} />
        </ConfirmSheet>
      )}
    </>
  );
};

export default WriteButton;
