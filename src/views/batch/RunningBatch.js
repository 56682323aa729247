import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {keepScreenAwake} from '../../redux/actions/batchActions';
import {cancelPole} from '../../redux/actions/poleActions';
import {scanPole} from '../../redux/actions/poleScanActions';
import {selectPoleActivity} from '../../redux/reducers/batchReducer';
import Header from '../components/Header';
import LeaveWarning from '../components/LeaveWarning';
import Screen from '../components/Screen';
import CodeScanner from '../scan/CodeScanner';
import {useTorch} from '../scan/useTorch';
import ConfirmPoleSheet from './ConfirmPoleSheet';
import FinishBatchFooter from './FinishBatchFooter';
import NextNumberSheet from './NextNumberSheet';
import PoleList from './PoleList';
import PoleSheet from './PoleSheet';
import ResumeBatchSheet from './ResumeBatchSheet';

const CAMERA_HEIGHT_RATIO = 0.29;
const MIN_CAMERA_HEIGHT = 180;

// The number comes first, because a long street name is cut off.
const describeNextPole = ({streetName, nextPoleNumber}) =>
  streetName && `Next: ${nextPoleNumber ?? 'no number left'} · ${streetName}`;

/** `requestedProfileId` is the profile that the user came here to apply, or null. */
const RunningBatch = ({batch, requestedProfileId}) => {
  const dispatch = useDispatch();
  const {height} = useWindowDimensions();
  const {isTorchOn, torchAction} = useTorch();
  const activity = useSelector(selectPoleActivity);
  // `{type: 'pole', poleId}`, `{type: 'number' | 'finish' | 'resume'}` or null
  const [sheet, setSheet] = useState(
    [null, batch.profileId].includes(requestedProfileId)
      ? null
      : {type: 'resume'},
  );
  const isBusy = activity !== null;
  const closeSheet = () => setSheet(null);
  const openPole = useCallback(
    (poleId) => setSheet({type: 'pole', poleId}),
    [],
  );

  useFocusEffect(useCallback(() => dispatch(keepScreenAwake()), [dispatch]));
  useEffect(
    () => () => {
      dispatch(cancelPole());
    },
    [dispatch],
  );

  return (
    <Screen>
      <Header
        leading="close"
        title={`Apply “${batch.profileName}”`}
        subtitle={describeNextPole(batch)}
        actions={[torchAction]}
      />
      <View
        style={{
          height: Math.max(height * CAMERA_HEIGHT_RATIO, MIN_CAMERA_HEIGHT),
        }}
      >
        <CodeScanner
          isCompact
          isTorchOn={isTorchOn}
          isPaused={isBusy || sheet !== null}
          onScan={(code) => dispatch(scanPole(code))}
        />
      </View>
      <PoleList
        batch={batch}
        activity={activity}
        onOpenPole={openPole}
        onChangeNumber={() => setSheet({type: 'number'})}
      />
      <FinishBatchFooter
        batch={batch}
        isDisabled={isBusy}
        isConfirming={sheet?.type === 'finish'}
        onConfirmingChange={(isOpen) =>
          setSheet(isOpen ? {type: 'finish'} : null)
        }
      />
      {activity?.step === 'confirming' ? (
        <ConfirmPoleSheet batch={batch} poleId={activity.poleId} />
      ) : (
        sheet?.type === 'pole' && (
          <PoleSheet
            poleId={sheet.poleId}
            isBusy={isBusy}
            onClose={closeSheet}
          />
        )
      )}
      {sheet?.type === 'number' && (
        <NextNumberSheet batch={batch} onClose={closeSheet} />
      )}
      {sheet?.type === 'resume' && (
        <ResumeBatchSheet batch={batch} onClose={closeSheet} />
      )}
      <LeaveWarning
        isActive={isBusy}
        title="Stop work on this pole?"
        message="It will need attention. The batch stays open for you to continue."
        confirmTitle="Stop"
        cancelTitle="Keep going"
      />
    </Screen>
  );
};

export default RunningBatch;
