import {hasTunableWhite} from '../../lighting/capabilities';
import {joinParts} from '../../lighting/valueText';
import {SYNC_MARKS} from '../account/syncText';
import ListRow from '../components/ListRow';
import {formatRecentTime} from '../components/timeText';

const formatTimerCount = (count) =>
  count === 1 ? '1 timer' : `${count || 'No'} timers`;

const ProfileRow = ({profile, now, onPress}) => {
  const {name, config, updatedAt, isOwn, syncState} = profile;
  const syncMark = SYNC_MARKS[syncState];
  const ownerIcon = isOwn ? 'bookmark-outline' : 'account-multiple-outline';
  return (
    <ListRow
      icon={syncMark?.icon ?? ownerIcon}
      iconTone={syncMark?.tone}
      title={name}
      subtitle={joinParts(
        formatTimerCount(config.timers.length),
        config.sensor.enabled && 'sensor',
        hasTunableWhite(config) ? 'DT8' : config.output,
        syncMark?.label ?? formatRecentTime(updatedAt, now),
      )}
      onPress={onPress}
    />
  );
};

export default ProfileRow;
