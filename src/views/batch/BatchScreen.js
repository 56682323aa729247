import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadBatches} from '../../redux/actions/batchActions';
import {
  selectBatchLoadPhase,
  selectRunningBatch,
} from '../../redux/reducers/batchReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Header from '../components/Header';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import BatchSetup from './BatchSetup';
import RunningBatch from './RunningBatch';

const BatchScreen = ({route}) => {
  const profileId = route.params?.profileId ?? null;
  const dispatch = useDispatch();
  const loadPhase = useSelector(selectBatchLoadPhase);
  const batch = useSelector(selectRunningBatch);
  const isStaff = useSelector(selectIsStaff);

  useEffect(() => {
    dispatch(loadBatches());
  }, [dispatch]);

  if (loadPhase === 'ready' && isStaff && batch !== null) {
    return <RunningBatch batch={batch} requestedProfileId={profileId} />;
  }
  return (
    <Screen>
      <Header title="Commission a street" />
      {loadPhase === 'ready' ? (
        <BatchSetup initialProfileId={profileId} />
      ) : (
        <PendingContent
          phase={loadPhase}
          subject="your batches"
          onRetry={() => dispatch(loadBatches())}
        />
      )}
    </Screen>
  );
};

export default BatchScreen;
