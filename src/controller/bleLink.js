import {fromByteArray, toByteArray} from 'base64-js';
import {
  getPacketSize,
  SMP_CHARACTERISTIC_UUID,
  SMP_SERVICE_UUID,
} from './bleConstants';
import {rejectOnAbort, rejectOnTimeout} from './cancellation';
import {ControllerError} from './controllerError';

const REQUESTED_MTU = 517;
const HIGH_CONNECTION_PRIORITY = 1;
const LINK_TIMEOUT_MS = 7000;
const WRITE_TIMEOUT_MS = 3000;
const DISCONNECT_TIMEOUT_MS = 2000;

/** Also cancels a pending connection. Never rejects: the link may be down. */
const disconnectDevice = (bleManager, deviceId) =>
  rejectOnTimeout(
    bleManager.cancelDeviceConnection(deviceId),
    DISCONNECT_TIMEOUT_MS,
    'cancelDeviceConnection',
  ).catch(() => {});

const createTransport = (bleManager, {id: deviceId, mtu}) => {
  let subscriptions = [];
  let disconnection = null;

  const subscribe = ({onPacket, onClose}) => {
    const handleClose = (cause) => {
      // Removing the monitor reports an error too.
      if (disconnection === null) {
        onClose(cause);
      }
    };
    subscriptions = [
      // Registered only now, as Android also fires it for a failed connection.
      // Its error is always null there, so it says nothing about the cause.
      bleManager.onDeviceDisconnected(deviceId, handleClose),
      bleManager.onStateChange((state) => {
        if (state !== 'PoweredOn') {
          handleClose(new Error(`Adapter state is ${state}`));
        }
      }, true),
      bleManager.monitorCharacteristicForDevice(
        deviceId,
        SMP_SERVICE_UUID,
        SMP_CHARACTERISTIC_UUID,
        (error, characteristic) =>
          error
            ? handleClose(error)
            : onPacket(toByteArray(characteristic.value ?? '')),
      ),
    ];
  };

  // On iOS a write without response can stay pending for ever.
  const write = (packet) =>
    rejectOnTimeout(
      bleManager.writeCharacteristicWithoutResponseForDevice(
        deviceId,
        SMP_SERVICE_UUID,
        SMP_CHARACTERISTIC_UUID,
        fromByteArray(packet),
      ),
      WRITE_TIMEOUT_MS,
      'writeCharacteristicWithoutResponseForDevice',
    );

  const close = () => {
    disconnection ??= disconnectDevice(bleManager, deviceId);
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    return disconnection;
  };

  return {packetSize: getPacketSize(mtu), subscribe, write, close};
};

const connectAndDiscover = async (bleManager, deviceId) => {
  await bleManager.connectToDevice(deviceId, {requestMTU: REQUESTED_MTU});
  // Shortens Android's connection interval. The link also works without it.
  await bleManager
    .requestConnectionPriorityForDevice(deviceId, HIGH_CONNECTION_PRIORITY)
    .catch(() => {});
  // On iOS only the device returned by discovery has the negotiated MTU.
  return bleManager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
};

/** Makes one connection attempt, and resolves to a transport for smpClient. */
export const openBleLink = async ({bleManager, deviceId, signal}) => {
  const discovery = connectAndDiscover(bleManager, deviceId);
  try {
    const device = await rejectOnTimeout(
      rejectOnAbort(discovery, signal),
      LINK_TIMEOUT_MS,
      'connectToDevice',
    );
    const serviceUuids = device.serviceUUIDs.map((uuid) => uuid.toLowerCase());
    if (!serviceUuids.includes(SMP_SERVICE_UUID)) {
      throw new ControllerError(
        'unsupportedController',
        `Device ${deviceId} has no SMP service`,
      );
    }
    return createTransport(bleManager, device);
  } catch (error) {
    await disconnectDevice(bleManager, deviceId);
    // On Android connectToDevice awaits another call before it connects, so an
    // early cancellation can miss it.
    discovery.then(
      () => disconnectDevice(bleManager, deviceId),
      () => {},
    );
    throw error;
  }
};
