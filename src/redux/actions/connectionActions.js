import {getDeviceId} from '../../controller/controllerCode';
import {ControllerError} from '../../controller/controllerError';
import {DEMO_KEY, DEMO_SERIAL} from '../../simulator/demoDevice';
import {getErrorCode} from '../errorText';
import {
  connectionClosed,
  connectionFailed,
  connectionLost,
  connectionOpened,
  connectionProgressed,
  connectionStarted,
  selectConnectedDeviceId,
  selectConnectionPhase,
} from '../reducers/connectionReducer';
import {statusReceived} from '../reducers/statusReducer';
import {finishPendingUpdate} from './firmwareActions';
import {requestPermission} from './permissionActions';
import {applySnapshot} from './snapshotActions';
import {persist} from './storageActions';

/** Rejects with a ControllerError unless the app may use Bluetooth. */
export const requireBluetoothPermission = () => async (dispatch) => {
  const status = await dispatch(requestPermission('bluetooth'));
  if (status !== 'granted') {
    throw new ControllerError(
      status === 'unavailable'
        ? 'bluetoothUnsupported'
        : 'bluetoothUnauthorized',
      `Bluetooth permission status is "${status}"`,
    );
  }
};

// Resolves to the `key` and `openTransport` for the controller with `serial`.
const prepareLink =
  (serial, labelKey) =>
  async (dispatch, getState, {storage, bleConnector, getDemoController}) => {
    if (serial === DEMO_SERIAL) {
      return {key: DEMO_KEY, openTransport: getDemoController().openTransport};
    }
    const key = labelKey ?? (await storage.controllerKeys.get(serial));
    if (key === null) {
      throw new ControllerError('keyMissing', `No key stored for ${serial}`);
    }
    await dispatch(requireBluetoothPermission());
    return {key, openTransport: bleConnector.openTransport};
  };

/**
 * Connects, reads the controller and adds it to the device list. `key` is the
 * label's key; without it the stored one is used. `onPermissionGranted` is
 * called when no permission prompt can follow. Resolves to `{errorCode}`, which
 * is null on success.
 */
export const connectDevice =
  ({serial, key, onPermissionGranted}) =>
  async (dispatch, getState, {connectionManager, storage}) => {
    const deviceId = getDeviceId(serial);
    const isPending = () =>
      selectConnectionPhase(getState(), deviceId) === 'connecting';
    connectionManager.disconnect();
    dispatch(connectionStarted(deviceId));
    try {
      const link = await dispatch(prepareLink(serial, key));
      if (!isPending()) {
        return {errorCode: 'cancelled'};
      }
      onPermissionGranted?.();
      const snapshot = await connectionManager.connect({
        serial,
        ...link,
        onProgress: (step) => dispatch(connectionProgressed(step)),
        onStatus: (status) => dispatch(statusReceived(status)),
        onLinkLost: () => dispatch(connectionLost()),
      });
      const storageWrites = [
        key && dispatch(persist(storage.controllerKeys.set(serial, key))),
        dispatch(applySnapshot(serial, snapshot)),
      ];
      dispatch(connectionOpened());
      await Promise.all(storageWrites);
      await dispatch(finishPendingUpdate(deviceId));
      return {errorCode: null};
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode !== 'cancelled' && isPending()) {
        dispatch(connectionFailed(errorCode));
      }
      return {errorCode};
    }
  };

/** Closes the link, or cancels the attempt to open it. */
export const disconnectDevice =
  () =>
  (dispatch, getState, {connectionManager}) => {
    dispatch(connectionClosed());
    return connectionManager.disconnect();
  };

/** Ends a pending or failed attempt to connect. An open link stays open. */
export const cancelConnection = () => (dispatch, getState) => {
  if (selectConnectedDeviceId(getState()) === null) {
    dispatch(disconnectDevice());
  }
};

export const setStatusPollingEnabled =
  (isEnabled) =>
  (dispatch, getState, {connectionManager}) =>
    connectionManager.setPollingEnabled(isEnabled);
