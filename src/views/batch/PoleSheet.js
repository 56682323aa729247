import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_NOTE_LENGTH} from '../../lighting/batchRules';
import {formatDistance, formatLocation} from '../../lighting/location';
import {removePole, skipPole} from '../../redux/actions/batchActions';
import {retryPole} from '../../redux/actions/poleScanActions';
import {describePoleError} from '../../redux/poleErrorText';
import {selectPoleById} from '../../redux/reducers/batchReducer';
import MenuSheet from '../components/MenuSheet';
import TextPromptSheet from '../components/TextPromptSheet';

const describeResult = ({result, errorCode, note}) => {
  const {title, advice} = describePoleError(errorCode);
  return {
    pending: 'In progress.',
    saved: 'Read back and matched.',
    failed: `${title}. ${advice}`,
    skipped: `Skipped: ${note}`,
  }[result];
};

const describeFix = (fix) =>
  fix === null
    ? 'No position'
    : `${formatLocation(fix)} ± ${formatDistance(fix.accuracyM)}`;

const PoleSheet = ({poleId, isBusy, onClose}) => {
  const dispatch = useDispatch();
  const pole = useSelector((state) => selectPoleById(state, poleId));
  const [isSkipping, setIsSkipping] = useState(false);
  const isSaved = pole.result === 'saved';

  const closeAndDispatch = (action) => {
    onClose();
    dispatch(action);
  };

  if (isSkipping) {
    return (
      <TextPromptSheet
        title={`Skip ${pole.name}`}
        message="The note goes into the report."
        label="Note"
        initialText={pole.note ?? ''}
        maxLength={MAX_NOTE_LENGTH}
        submitTitle="Skip pole"
        onSubmit={(note) => closeAndDispatch(skipPole(poleId, note))}
        onCancel={onClose}
      />
    );
  }

  const items = [
    !isSaved && {
      icon: 'refresh',
      label: 'Retry',
      onPress: () => closeAndDispatch(retryPole(poleId)),
    },
    pole.fix === null && {
      icon: 'crosshairs-gps',
      label: 'I am at this pole: add position and write',
      onPress: () => closeAndDispatch(retryPole(poleId, {shouldLocate: true})),
    },
    !isSaved && {
      icon: 'note-edit-outline',
      label: pole.result === 'skipped' ? 'Edit the note' : 'Skip with a note',
      onPress: () => setIsSkipping(true),
    },
    !pole.hasConnected && {
      icon: 'trash-can-outline',
      label: 'Remove: scanned by mistake',
      isDestructive: true,
      onPress: () => closeAndDispatch(removePole(poleId)),
    },
  ];
  return (
    <MenuSheet
      title={pole.name}
      message={[describeResult(pole), pole.serial, describeFix(pole.fix)].join(
        '\n',
      )}
      items={items
        .filter(Boolean)
        .map((item) => ({...item, isDisabled: isBusy}))}
      onClose={onClose}
    />
  );
};

export default PoleSheet;
