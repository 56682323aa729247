import {useCallback, useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {installRelease} from '../../redux/actions/firmwareInstallActions';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {selectUpdate} from '../../redux/reducers/firmwareReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import LeaveWarning from '../components/LeaveWarning';
import Screen from '../components/Screen';
import UpdateOutcome from './UpdateOutcome';
import UpdateProgress from './UpdateProgress';
import {useAbortSignal} from './useAbortSignal';

const CANCELLABLE_STEPS = ['download', 'upload'];

const CANCEL_WARNING = {
  title: 'Stop the update?',
  message: 'The controller keeps its current firmware.',
  confirmTitle: 'Stop and leave',
};

const RESTART_WARNING = {
  title: 'Leave before the update is confirmed?',
  message:
    'It goes on while you stay in range. Otherwise it needs a reconnect to finish.',
  confirmTitle: 'Leave',
};

/** Installs `route.params.release` from the moment that it opens. */
const FirmwareUpdateScreen = ({route}) => {
  const {deviceId, release} = route.params;
  const dispatch = useDispatch();
  const device = useSelector((state) => selectDeviceById(state, deviceId));
  const update = useSelector((state) => selectUpdate(state, deviceId));
  const {createSignal, abortTask} = useAbortSignal();

  const startUpdate = useCallback(() => {
    dispatch(installRelease({deviceId, release, signal: createSignal()}));
  }, [dispatch, deviceId, release, createSignal]);
  // Before the first paint, which would show the previous update's outcome.
  useLayoutEffect(startUpdate, [startUpdate]);

  if (device === null || update === null) {
    return null;
  }

  const isRunning = update.phase === 'running';
  const isCancellable = CANCELLABLE_STEPS.includes(update.step);
  return (
    <Screen>
      <Header title="Firmware update" subtitle={device.name} />
      {isRunning ? (
        <>
          <Content>
            <UpdateProgress update={update} release={release} />
          </Content>
          <Footer>
            <Button
              title="Cancel update"
              variant="secondary"
              isDisabled={!isCancellable}
              onPress={abortTask}
            />
          </Footer>
          <LeaveWarning
            isActive
            {...(isCancellable ? CANCEL_WARNING : RESTART_WARNING)}
            cancelTitle="Stay"
            onLeave={abortTask}
          />
        </>
      ) : (
        <UpdateOutcome device={device} update={update} onRetry={startUpdate} />
      )}
    </Screen>
  );
};

export default FirmwareUpdateScreen;
