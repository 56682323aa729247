import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {v4 as createUuid} from 'uuid';

import {clampToRange, getCctRange} from '../../../lighting/capabilities';
import {validateTimer} from '../../../lighting/configValidation';
import {createTimer} from '../../../lighting/defaultConfig';
import {getTimerLabel, summarizeTimer} from '../../../lighting/timerText';
import {deleteTimer, saveTimer} from '../../../redux/actions/draftActions';
import {getDeviceLocation} from '../../../redux/reducers/deviceReducer';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Content from '../../components/Content';
import FieldError from '../../components/FieldError';
import Footer from '../../components/Footer';
import Header from '../../components/Header';
import LeaveWarning from '../../components/LeaveWarning';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import LocationPrompt from '../LocationPrompt';
import {usePendingWrite} from '../usePendingWrite';
import TimerForm from './TimerForm';

const createTimerForLamp = (info) => {
  const timer = createTimer(createUuid());
  return {...timer, cctK: clampToRange(timer.cctK, getCctRange(info))};
};

/** Edits the timer at `timerIndex`, or a new one after the last. */
const TimerEditorScreen = ({navigation, route}) => {
  const {deviceId, timerIndex} = route.params;
  const dispatch = useDispatch();
  const {device, config} = usePendingWrite(deviceId);
  const [isNew] = useState(() => timerIndex >= config.timers.length);
  const [initialTimer] = useState(() =>
    isNew ? createTimerForLamp(device) : config.timers[timerIndex],
  );
  const [timer, setTimer] = useState(initialTimer);
  const [isSaveRefused, setIsSaveRefused] = useState(false);
  // 'location', 'delete' or null
  const [sheet, setSheet] = useState(null);
  const [isFinished, setIsFinished] = useState(false);

  // In an effect, so that the LeaveWarning is inactive by then.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  if (config === null) {
    return null;
  }

  const errors = validateTimer(timer, {
    config,
    info: device,
    location: getDeviceLocation(device),
  });
  const {mode: locationError, ...fieldErrors} = errors;
  const hasFieldError = Object.keys(fieldErrors).length > 0;

  const closeSheet = () => setSheet(null);

  const handleSave = () => {
    if (hasFieldError) {
      setIsSaveRefused(true);
    } else if (locationError) {
      setSheet('location');
    } else {
      dispatch(saveTimer(deviceId, timerIndex, timer));
      setIsFinished(true);
    }
  };

  const handleDelete = () => {
    closeSheet();
    dispatch(deleteTimer(deviceId, timerIndex));
    setIsFinished(true);
  };

  const label = getTimerLabel(timerIndex);
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete timer',
    isDisabled: isFinished,
    onPress: () => setSheet('delete'),
  };
  return (
    <Screen>
      <Header
        leading="close"
        title={isNew ? 'New timer' : label}
        actions={isNew ? [] : [deleteAction]}
      />
      <Content>
        <TimerForm
          device={device}
          config={config}
          timer={timer}
          errors={fieldErrors}
          onChange={setTimer}
        />
      </Content>
      <Footer>
        {isSaveRefused && hasFieldError && (
          <FieldError message="Correct the marked setting first" />
        )}
        <Button
          title="Save timer"
          isDisabled={isFinished}
          onPress={handleSave}
        />
      </Footer>
      <LeaveWarning isActive={!isFinished && !isEqual(timer, initialTimer)} />
      {sheet === 'location' && locationError && (
        <Sheet title="Timer not saved" onClose={closeSheet}>
          <LocationPrompt deviceId={deviceId} />
          <Button
            title="Keep editing"
            variant="secondary"
            onPress={closeSheet}
          />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${label}?`}
          message={summarizeTimer(initialTimer, config)}
          confirmTitle="Delete"
          isDestructive
          onConfirm={handleDelete}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
};

export default TimerEditorScreen;
