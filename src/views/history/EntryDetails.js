import {useNavigation} from '@react-navigation/native';

import Banner from '../components/Banner';
import FactRow from '../components/FactRow';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import {formatDateTime} from '../components/timeText';
import WrittenSettings from './WrittenSettings';
import {describeEntry} from './entryText';

const EntryDetails = ({entry}) => {
  const navigation = useNavigation();
  const {action, result} = describeEntry(entry);
  const isReplacement = entry.type === 'replacement';
  const facts = [
    {label: 'Action', value: !isReplacement && action},
    {label: 'Profile', value: entry.profileName},
    {label: 'When', value: formatDateTime(entry.time)},
    {label: 'Who', value: entry.userEmail ?? 'Guest'},
    {label: 'Serial', value: entry.serial},
    {label: 'Replaces', value: entry.replacedSerial},
    {label: 'Firmware', value: entry.firmware},
  ].filter(({value}) => value);

  const renderHistoryLink = (title, deviceId, serial) => (
    <ListRow
      icon="history"
      title={title}
      subtitle={serial}
      onPress={() => navigation.push('History', {deviceId, serial})}
    />
  );

  return (
    <>
      <Banner
        tone={result.tone}
        title={result.title}
        message={result.message}
      />
      <RowGroup>
        {facts.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
      {isReplacement && (
        <RowGroup>
          {renderHistoryLink(
            'Old controller’s history',
            entry.replacedDeviceId,
            entry.replacedSerial,
          )}
          {renderHistoryLink(
            'New controller’s history',
            entry.deviceId,
            entry.serial,
          )}
        </RowGroup>
      )}
      {entry.type === 'write' && <WrittenSettings entry={entry} />}
    </>
  );
};

export default EntryDetails;
