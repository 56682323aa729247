import {useDispatch} from 'react-redux';

import {finishBatch} from '../../redux/actions/batchActions';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import {summarizePoles} from './batchText';

/** Shown to a user who chose one profile while another's batch is unfinished. */
const ResumeBatchSheet = ({batch, onClose}) => {
  const dispatch = useDispatch();
  return (
    <Sheet
      title="Another batch is not finished"
      message={`It applies “${batch.profileName}”, not the profile that you just chose. So far: ${summarizePoles(batch.poles)}.`}
      // Closing it by accident would write the other profile.
      onClose={() => {}}
    >
      <Button
        title="Finish it and start a new one"
        variant="secondary"
        onPress={() => dispatch(finishBatch())}
      />
      <Button title={`Continue “${batch.profileName}”`} onPress={onClose} />
    </Sheet>
  );
};

export default ResumeBatchSheet;
