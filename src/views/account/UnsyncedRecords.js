import {useSelector} from 'react-redux';

import {selectUnsyncedRecords} from '../../redux/reducers/unsyncedRecords';
import Hint from '../components/Hint';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import SectionTitle from '../components/SectionTitle';
import {SYNC_BADGES} from './syncText';

const MAX_ROW_COUNT = 20;

const COLLECTIONS = {
  profiles: {icon: 'bookmark-outline', label: 'Profile'},
  installations: {icon: 'post-lamp', label: 'Installation'},
};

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
          const {icon, label} = COLLECTIONS[record.collectionName];
          return (
            <ListRow
              key={record.id}
              icon={icon}
              title={record.name}
              subtitle={record.isDeleted ? `${label}, deleted` : label}
              badge={SYNC_BADGES[record.syncState]}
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
