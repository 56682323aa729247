import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {memo} from 'react';

import {joinParts} from '../../lighting/valueText';
import ListRow from '../components/ListRow';
import {describeEntry} from './entryText';

const PROBLEM_ICONS = {warning: 'alert', error: 'alert-circle'};

const HistoryRow = ({entry, isDeviceNamed}) => {
  const navigation = useNavigation();
  const {icon, action, result} = describeEntry(entry);
  const outcome = joinParts(moment(entry.time).format('HH:mm'), result.label);
  return (
    <ListRow
      icon={PROBLEM_ICONS[result.tone] ?? icon}
      iconTone={result.tone}
      title={isDeviceNamed ? entry.deviceName : action}
      subtitle={isDeviceNamed ? `${action}\n${outcome}` : outcome}
      onPress={() => navigation.push('HistoryEntry', {entryId: entry.id})}
    />
  );
};

export default memo(HistoryRow);
