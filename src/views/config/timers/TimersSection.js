import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {useSelector} from 'react-redux';

import {describeTimer, getTimerLabel} from '../../../lighting/timerText';
import {joinParts} from '../../../lighting/valueText';
import {selectControllerConfig} from '../../../redux/reducers/configReducer';
import FieldError from '../../components/FieldError';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StateView from '../../components/StateView';
import LocationPrompt from '../LocationPrompt';
import NightPreview from '../preview/NightPreview';
import {EDITED_BADGE, INVALID_BADGE} from '../rowBadges';

const MODE_ICONS = {
  weekday: 'clock-outline',
  date: 'calendar-outline',
  sunrise: 'weather-sunset-up',
  sunset: 'weather-sunset-down',
};

const TimersSection = ({device, config, errors, getFieldProps}) => {
  const navigation = useNavigation();
  const deviceId = device.id;
  const controllerConfig = useSelector((state) =>
    selectControllerConfig(state, deviceId),
  );
  if (config.timers.length === 0) {
    return (
      <StateView
        icon="clock-plus-outline"
        title="No timers yet"
        message="The lamp stays at its start level. Add a timer to dim or switch it during the night."
      />
    );
  }

  const getBadge = (timer, index) => {
    if (errors.some(({path}) => path.startsWith(`timers.${index}.`))) {
      return INVALID_BADGE;
    }
    const isWritten = controllerConfig.timers.some((other) =>
      isEqual(other, timer),
    );
    return isWritten ? null : EDITED_BADGE;
  };
  const isLocationMissing = errors.some(
    ({section, code}) => section === 'timers' && code === 'locationMissing',
  );

  return (
    <>
      {isLocationMissing && <LocationPrompt deviceId={deviceId} />}
      <FieldError message={getFieldProps('timers').error} />
      <NightPreview deviceId={deviceId} />
      <RowGroup>
        {config.timers.map((timer, timerIndex) => {
          const {title, detail} = describeTimer(timer, config);
          return (
            <ListRow
              key={timerIndex}
              icon={timer.enabled ? MODE_ICONS[timer.mode] : 'pause'}
              title={title}
              subtitle={joinParts(getTimerLabel(timerIndex), detail)}
              badge={getBadge(timer, timerIndex)}
              onPress={() =>
                navigation.navigate('TimerEditor', {deviceId, timerIndex})
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
};

export default TimersSection;
