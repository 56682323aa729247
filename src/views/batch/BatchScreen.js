import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadBatches} from '../../redux/actions/batchActions';
import {
  selectBatchLoadPhase,
  selectRunningBatch,
} from '../../redux/reducers/batchReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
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
      {loadPhase === 'ready' && <BatchSetup initialProfileId={profileId} />}
      {loadPhase === 'loading' && (
        <Content>
          <StateView isLoading message="Opening your batches" />
        </Content>
      )}
      {loadPhase === 'failed' && (
        <>
          <Content>
            <StateView
              icon="database-alert-outline"
              tone="error"
              title="Your batches could not be read"
              message="Nothing was deleted. Check that the phone has free storage space."
            />
          </Content>
          <Footer>
            <Button title="Try again" onPress={() => dispatch(loadBatches())} />
          </Footer>
        </>
      )}
    </Screen>
  );
};

export default BatchScreen;
