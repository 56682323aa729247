import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadBatches} from '../../redux/actions/batchActions';
import {
  selectBatchLoadPhase,
  selectRunningBatch,
} from '../../redux/reducers/batchReducer';
import {selectUserId} from '../../redux/reducers/sessionReducer';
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
  const userId = useSelector(selectUserId);
  // A guest's typed set-up stays mounted while the batches load after sign-in.
  const [wasGuest] = useState(userId === null);
  const isSetupShown =
    userId === null ||
    loadPhase === 'ready' ||
    (wasGuest && loadPhase === 'loading');

  useEffect(() => {
    dispatch(loadBatches());
  }, [dispatch, userId]);

  if (batch !== null) {
    return <RunningBatch batch={batch} requestedProfileId={profileId} />;
  }
  return (
    <Screen>
      <Header title="Commission a street" />
      {isSetupShown ? (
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
