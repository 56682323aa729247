import moment from 'moment';
import {useDispatch, useSelector} from 'react-redux';

import {startSunTimers, syncClock} from '../../redux/actions/commandActions';
import {describeError} from '../../redux/errorText';
import {
  selectClockErrorMs,
  selectIsClockWrong,
  selectIsConnected,
  selectIsWriting,
  selectNeedsAppUpdate,
} from '../../redux/reducers/connectionReducer';
import Banner from '../components/Banner';

const describeClockError = (clockErrorMs) =>
  clockErrorMs === null
    ? 'The controller’s clock is not set'
    : `The controller’s clock is off by ${moment.duration(clockErrorMs).humanize()}`;

/** Problems that keep a device from following its settings, each with its fix. */
const DeviceAlerts = ({device}) => {
  const dispatch = useDispatch();
  const {id} = device;
  const isConnected = useSelector((state) => selectIsConnected(state, id));
  const isWriting = useSelector(selectIsWriting);
  const needsAppUpdate = useSelector((state) =>
    selectNeedsAppUpdate(state, id),
  );
  const clockErrorMs = useSelector(selectClockErrorMs);
  const isClockWrong = useSelector(selectIsClockWrong);
  const areSunTimersStopped = device.isStartTimersPending && !isWriting;
  const appUpdateText = describeError('unsupportedConfigVersion');

  return (
    <>
      {needsAppUpdate && (
        <Banner title={appUpdateText.title} message={appUpdateText.advice} />
      )}
      {isConnected && isClockWrong && (
        <Banner
          icon="clock-alert-outline"
          title={describeClockError(clockErrorMs)}
          message="Its timers will not switch on time."
          actions={[{title: 'Set clock', onPress: () => dispatch(syncClock())}]}
        />
      )}
      {areSunTimersStopped && (
        <Banner
          tone="error"
          title="Sun timers have not started"
          message={`This firmware needs a start command after each write.${isConnected ? '' : ' Reconnect before you leave.'}`}
          actions={[
            {
              title: 'Start timers',
              isDisabled: !isConnected,
              onPress: () => dispatch(startSunTimers(id)),
            },
          ]}
        />
      )}
    </>
  );
};

export default DeviceAlerts;
