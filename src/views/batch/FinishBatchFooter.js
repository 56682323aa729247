import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {countPoles} from '../../lighting/batchRules';
import {finishBatch} from '../../redux/actions/batchActions';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import Footer from '../components/Footer';
import {summarizePoles} from './batchText';

/** Finishing cannot be undone and the button is under the thumb, so it asks. */
const FinishBatchFooter = ({
  batch,
  isDisabled,
  isConfirming,
  onConfirmingChange,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {id: batchId, poles} = batch;

  const handleFinish = () => {
    dispatch(finishBatch());
    navigation.reset({
      routes: [
        ...navigation.getState().routes.slice(0, -1),
        {name: 'FinishedBatch', params: {batchId}},
        {name: 'Export', params: {batchId}},
      ],
    });
  };

  if (poles.length === 0) {
    return (
      <Footer>
        <Button
          title="Cancel this batch"
          variant="secondary"
          onPress={() => dispatch(finishBatch())}
        />
      </Footer>
    );
  }
  const consequence =
    countPoles(poles, 'failed') > 0
      ? 'Poles that need attention are reported as not saved, and cannot be retried in this batch.'
      : 'No more poles can be added to it.';
  return (
    <Footer>
      <Button
        title="Finish and share report"
        isDisabled={isDisabled}
        onPress={() => onConfirmingChange(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Finish this batch?"
          message={`${summarizePoles(poles)}. ${consequence}`}
          confirmTitle="Finish"
          cancelTitle="Keep going"
          onConfirm={handleFinish}
          onCancel={() => onConfirmingChange(false)}
        />
      )}
    </Footer>
  );
};

export default FinishBatchFooter;
