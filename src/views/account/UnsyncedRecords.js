import {useSelector} from 'react-redux';

import {joinParts} from '../../lighting/valueText';
import {selectUnsyncedRecords} from '../../redux/reducers/syncReducer';
import Hint from '../components/Hint';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import SectionTitle from '../components/SectionTitle';
import {SYNC_MARKS} from './syncText';

const MAX_ROW_COUNT = 20;

const COLLECTION_LABELS = {profiles: 'Profile', installations: 'Installation'};

const UnsyncedRecords = () => {
  const records = useSelector(selectUnsyncedRecords);
  if (records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>Only on this phone</SectionTitle>
      <RowGroup>
        {records.slice(0, MAX_ROW_COUNT).map((record) => {
          const {icon, tone, label} = SYNC_MARKS[record.syncState];
          return (
            <ListRow
              key={record.id}
              icon={icon}
              iconTone={tone}
              title={record.name}
              subtitle={joinParts(
                COLLECTION_LABELS[record.collectionName],
                record.isDeleted && 'Deleted',
                label,
              )}
            />
          );
        })}
      </RowGroup>
      {records.length > MAX_ROW_COUNT && (
        <Hint>And {records.length - MAX_ROW_COUNT} more.</Hint>
      )}
    </>
  );
};

export default UnsyncedRecords;
