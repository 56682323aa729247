import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {POLE_NUMBER_RANGE} from '../../lighting/poleNumbering';
import {setNextPoleNumber} from '../../redux/actions/batchActions';
import ConfirmSheet from '../components/ConfirmSheet';
import StepperField from '../components/StepperField';

const NextNumberSheet = ({batch, onClose}) => {
  const dispatch = useDispatch();
  const [poleNumber, setPoleNumber] = useState(batch.nextPoleNumber ?? '');
  const [error, setError] = useState(null);

  const handleChange = (value) => {
    setPoleNumber(value);
    setError(null);
  };

  const handleConfirm = () => {
    const refusal = dispatch(setNextPoleNumber(poleNumber));
    setError(refusal);
    if (refusal === null) {
      onClose();
    }
  };

  return (
    <ConfirmSheet
      title="Next pole number"
      message={`The next scan in ${batch.streetName} gets this number, and counting goes on from there.`}
      confirmTitle="Use this number"
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <StepperField
        label="Number"
        value={poleNumber}
        range={POLE_NUMBER_RANGE}
        error={error}
        onChange={handleChange}
      />
    </ConfirmSheet>
  );
};

export default NextNumberSheet;
