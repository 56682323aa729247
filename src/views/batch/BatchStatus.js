import {useDispatch, useSelector} from 'react-redux';

import {MAX_POLE_COUNT} from '../../lighting/batchRules';
import {cancelPole} from '../../redux/actions/poleActions';
import {
  selectBatchOutcome,
  selectPoleById,
} from '../../redux/reducers/batchReducer';
import Banner from '../components/Banner';
import PoleFailureBanner from './PoleFailureBanner';

const STEPS = {
  connecting: {icon: 'bluetooth-connect', message: 'Connecting. Stay here.'},
  locating: {icon: 'crosshairs-gps', message: 'Finding your position.'},
  confirming: {icon: 'help-circle-outline', message: 'Waiting for you.'},
  writing: {icon: 'progress-upload', message: 'Writing and reading back.'},
};

const CANCELLABLE_STEPS = ['connecting', 'locating'];

const REFUSALS = {
  demo: {
    title: 'The demo cannot join a batch',
    message: 'Scan a real controller’s label.',
  },
  full: {
    title: `This batch has ${MAX_POLE_COUNT} poles`,
    message: 'Finish it and start another.',
  },
};

/** What is happening, or how the last scan ended. */
const BatchStatus = ({activity, hasPoles}) => {
  const dispatch = useDispatch();
  const outcome = useSelector(selectBatchOutcome);
  const pole = useSelector((state) =>
    selectPoleById(state, (activity ?? outcome)?.poleId),
  );

  if (activity !== null) {
    const cancel = {title: 'Cancel', onPress: () => dispatch(cancelPole())};
    return (
      <Banner
        {...STEPS[activity.step]}
        tone="neutral"
        title={pole.name}
        actions={CANCELLABLE_STEPS.includes(activity.step) ? [cancel] : []}
      />
    );
  }
  if (outcome?.type in REFUSALS) {
    return <Banner {...REFUSALS[outcome.type]} />;
  }
  if (outcome?.type === 'duplicate') {
    return (
      <Banner
        title={`${pole.name} is already saved`}
        message="Nothing was changed. Scan the next one."
      />
    );
  }
  if (pole?.result === 'failed') {
    return <PoleFailureBanner pole={pole} />;
  }
  if (pole?.result === 'saved') {
    return (
      <Banner
        tone="success"
        title={`${pole.name} saved`}
        message={
          pole.fix === null
            ? 'Read back and matched, but it has no position.'
            : 'Read back and matched. Scan the next one.'
        }
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="qrcode-scan"
      title={hasPoles ? 'Scan the next pole' : 'Scan the first pole'}
      message="Stay at the pole until the phone vibrates."
    />
  );
};

export default BatchStatus;
