import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {loadOlderBatches} from '../../redux/actions/batchActions';
import {
  selectBatches,
  selectHasOlderBatches,
} from '../../redux/reducers/batchReducer';
import Button from '../components/Button';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import SectionTitle from '../components/SectionTitle';
import {formatDateTime} from '../components/timeText';
import {getBatchTitle, summarizePoles} from './batchText';

/** For use inside a Content, while no batch is running. */
const FinishedBatchList = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const batches = useSelector(selectBatches);
  const hasOlderBatches = useSelector(selectHasOlderBatches);
  if (batches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>Finished batches</SectionTitle>
      <RowGroup>
        {batches.map((batch) => (
          <ListRow
            key={batch.id}
            icon="road-variant"
            title={getBatchTitle(batch)}
            subtitle={`${formatDateTime(batch.startedAt)}\n${summarizePoles(batch.poles)}`}
            onPress={() =>
              navigation.navigate('FinishedBatch', {batchId: batch.id})
            }
          />
        ))}
      </RowGroup>
      {hasOlderBatches && (
        <Button
          title="Show older batches"
          variant="secondary"
          onPress={() => dispatch(loadOlderBatches())}
        />
      )}
    </>
  );
};

export default FinishedBatchList;
