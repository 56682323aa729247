import {
  ControllerError,
  isLinkErrorCode,
} from '../../controller/controllerError';
import {advanceActivation} from '../../controller/firmware/imageActivation';
import {hasSunTimer} from '../../lighting/capabilities';
import {getErrorCode} from '../errorText';
import {selectControllerConfig} from '../reducers/configReducer';
import {
  clockSynced,
  connectionFailed,
  connectionOpened,
  connectionStarted,
  selectConnectionPhase,
  selectIsConnected,
} from '../reducers/connectionReducer';
import {selectDeviceById} from '../reducers/deviceReducer';
import {updateProgressed} from '../reducers/firmwareReducer';
import {updateDevice} from './deviceActions';
import {applySnapshot} from './snapshotActions';

// The bootloader swaps the slots before the controller advertises again.
const RECONNECT_TIMEOUT_MS = 90000;
// One follows the reset; the others recover from a link that dropped around it.
const MAX_RECONNECT_COUNT = 3;

/** As `runExclusive`, but never on the link to another device. */
export const runOnDevice =
  (deviceId, task) =>
  async (dispatch, getState, {connectionManager}) => {
    if (!selectIsConnected(getState(), deviceId)) {
      throw new ControllerError('disconnected', `${deviceId} is not connected`);
    }
    return connectionManager.runExclusive(task);
  };

const reconnectDevice =
  (deviceId) =>
  async (dispatch, getState, {connectionManager}) => {
    const getPhase = () => selectConnectionPhase(getState(), deviceId);
    if (getPhase() !== 'connected' && getPhase() !== 'lost') {
      throw new ControllerError('cancelled', 'The user took over the link');
    }
    const {serial} = selectDeviceById(getState(), deviceId);
    dispatch(connectionStarted(deviceId));
    try {
      const snapshot = await connectionManager.reconnect({
        timeoutMs: RECONNECT_TIMEOUT_MS,
      });
      const storageWrite = dispatch(applySnapshot(serial, snapshot));
      dispatch(connectionOpened());
      await storageWrite;
    } catch (error) {
      if (error.code !== 'cancelled' && getPhase() === 'connecting') {
        dispatch(connectionFailed(getErrorCode(error)));
      }
      throw error;
    }
  };

/**
 * Restarts, reconnects and confirms until the image state is final. Resolves to
 * `{isInstalled, hasRestarted}`; rejects if the outcome is still open.
 */
export const activateImage = (deviceId, imageHash) => async (dispatch) => {
  let hasRestarted = false;
  for (let reconnectCount = 0; ; reconnectCount += 1) {
    const result = await dispatch(
      runOnDevice(deviceId, (client) => advanceActivation(client, imageHash)),
    ).catch((error) =>
      isLinkErrorCode(error.code) ? null : Promise.reject(error),
    );
    if (result === 'confirmed' || result === 'inactive') {
      return {isInstalled: result === 'confirmed', hasRestarted};
    }
    if (reconnectCount === MAX_RECONNECT_COUNT) {
      const message = `The image state is open after ${reconnectCount} reconnects`;
      throw new ControllerError('timeout', message);
    }
    hasRestarted ||= result === 'restarting';
    dispatch(updateProgressed({deviceId, step: 'restart'}));
    await dispatch(reconnectDevice(deviceId));
    dispatch(updateProgressed({deviceId, step: 'confirm'}));
  }
};

/**
 * A reboot can lose the clock and, on old firmware, stop the sun timers. This
 * restores both. What fails stays visible as a device alert.
 */
export const restoreSchedule =
  (deviceId) =>
  async (dispatch, getState, {connectionManager}) => {
    const sendCommand = async (command) =>
      selectIsConnected(getState(), deviceId) &&
      command().then(
        () => true,
        () => false,
      );
    if (await sendCommand(connectionManager.syncClock)) {
      dispatch(clockSynced());
    }
    const config = selectControllerConfig(getState(), deviceId);
    if (config !== null && hasSunTimer(config)) {
      const isStarted = await sendCommand(connectionManager.startTimers);
      await dispatch(
        updateDevice(deviceId, {isStartTimersPending: !isStarted}),
      );
    }
  };
