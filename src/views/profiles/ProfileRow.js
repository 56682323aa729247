import {hasTunableWhite} from '../../lighting/capabilities';
import {joinParts} from '../../lighting/valueText';
import {SYNC_BADGES} from '../account/syncText';
import ListRow from '../components/ListRow';
import {formatRecentTime} from '../components/timeText';

const formatTimerCount = (count) =>
  count === 1 ? '1 timer' : `${count || 'No'} timers`;

const ProfileRow = ({profile, now, onPress}) => {
  const {name, config, updatedAt, isOwn, syncState} = profile;
  return (
    <ListRow
      icon={isOwn ? 'bookmark-outline' : 'account-multiple-outline'}
      iconTone={isOwn ? 'warning' : 'neutral'}
      title={name}
      subtitle={joinParts(
        formatTimerCount(config.timers.length),
        config.sensor.enabled && 'sensor',
        hasTunableWhite(config) ? 'DT8' : config.output,
        formatRecentTime(updatedAt, now),
      )}
      badge={SYNC_BADGES[syncState]}
      onPress={onPress}
    />
  );
};

export default ProfileRow;
