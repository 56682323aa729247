import {explainError, getErrorCode} from '../errorText';
import {
  clockSynced,
  overrideChanged,
  selectConnectedDeviceId,
  selectOverride,
} from '../reducers/connectionReducer';
import {showNotice} from '../reducers/noticeReducer';
import {disconnectDevice} from './connectionActions';
import {updateDevice} from './deviceActions';

// Runs `command` on the open connection. Resolves to true if it was accepted.
const sendCommand =
  (failureTitle, command) =>
  async (dispatch, getState, {connectionManager}) => {
    try {
      await command(connectionManager);
      return true;
    } catch (error) {
      // A lost or closed link is shown by the connection state.
      if (selectConnectedDeviceId(getState()) !== null) {
        dispatch(
          showNotice({
            tone: 'error',
            title: failureTitle,
            description: explainError(getErrorCode(error)),
          }),
        );
      }
      return false;
    }
  };

/** `override` is `{level, cctK, fadeS}`. */
export const setOverride = (override) => (dispatch) => {
  dispatch(overrideChanged(override));
  return dispatch(
    sendCommand('The lamp did not change', (manager) =>
      manager.setOverride(override),
    ),
  );
};

export const clearOverride = () => async (dispatch, getState) => {
  const override = selectOverride(getState());
  const isAccepted = await dispatch(
    sendCommand('The lamp did not confirm automatic mode', (manager) =>
      manager.clearOverride(),
    ),
  );
  if (isAccepted && selectOverride(getState()) === override) {
    dispatch(overrideChanged(null));
  }
};

/** Ends an override for certain: if the command fails, the link is closed. */
export const endLiveControl = () => async (dispatch, getState) => {
  const override = selectOverride(getState());
  if (override === null) {
    return;
  }
  await dispatch(clearOverride());
  if (selectOverride(getState()) === override) {
    await dispatch(disconnectDevice());
  }
};

export const identifyLamp = () =>
  sendCommand('The lamp did not blink', (manager) => manager.identify());

export const syncClock = () => async (dispatch) => {
  const isAccepted = await dispatch(
    sendCommand('The clock was not set', (manager) => manager.syncClock()),
  );
  if (isAccepted) {
    dispatch(clockSynced());
    dispatch(showNotice({tone: 'success', title: 'Clock set'}));
  }
};

export const startSunTimers = (deviceId) => async (dispatch) => {
  const isAccepted = await dispatch(
    sendCommand('The sun timers did not start', (manager) =>
      manager.startTimers(),
    ),
  );
  if (isAccepted) {
    dispatch(showNotice({tone: 'success', title: 'Sun timers started'}));
    await dispatch(updateDevice(deviceId, {isStartTimersPending: false}));
  }
};
