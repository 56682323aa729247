import {fromByteArray, toByteArray} from 'base64-js';
import {SMP_SERVICE_UUID} from '../src/controller/bleConstants';
import {OPERATIONS} from '../src/controller/smpFrame';
import {createBleError, createStateError} from './fakeBleError';
import {FakeBleLink} from './FakeBleLink';
import {FakeBleScan} from './FakeBleScan';
import {FAULTS} from './linkFaults';

export {FAULTS};

const DEFAULT_MTU = 23;
const GATT_ERROR = 133;

const subscribe = (listeners, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

/**
 * The part of react-native-ble-plx's BleManager that the app uses, with the
 * faults of both platforms, in front of simulated controllers.
 */
export class FakeBleManager {
  /** `{serial, operation: 'read'|'write', group, command}` of each request. */
  requestLog = [];
  scan = new FakeBleScan(() => this.#listAdvertisingDevices());

  #peripherals;
  #state = 'PoweredOn';
  #isStateKnown = false;
  #areLocationServicesOn = true;
  #mtu = 247;
  #fault = null;
  #connectCount = 0;
  #stateListeners = new Set();

  constructor({controllers}) {
    this.#peripherals = controllers.map((controller, index) => ({
      id: `peripheral-${index}`,
      controller,
      isInRange: true,
      rssi: -55 - 6 * (index % 7),
      link: null,
      pendingConnect: null,
      disconnectListeners: new Set(),
    }));
  }

  // Controls for tests and the preview.

  setState = (state) => {
    this.#state = state;
    if (state !== 'PoweredOn') {
      this.scan.stop();
      this.dropLinks();
    }
    [...this.#stateListeners].forEach((listener) => listener(state));
  };

  setLocationServicesOn = (isOn) => {
    this.#areLocationServicesOn = isOn;
  };

  setInRange = (serial, isInRange) => {
    const peripheral = this.#findBySerial(serial);
    peripheral.isInRange = isInRange;
    if (isInRange) {
      peripheral.pendingConnect?.resolve();
    } else {
      this.#dropLink(peripheral);
    }
    this.scan.reportDevices();
  };

  setRssi = (serial, rssi) => {
    this.#findBySerial(serial).rssi = rssi;
    this.scan.reportDevices();
  };

  /** Applies from the next connection. */
  setMtu = (mtu) => {
    this.#mtu = mtu;
  };

  setFault = (name) => {
    if (name !== null && !(name in FAULTS)) {
      throw new RangeError(`Fault "${name}" is not a key of FAULTS`);
    }
    this.#fault = name;
  };

  dropLinks = () =>
    this.#peripherals.forEach((peripheral) => this.#dropLink(peripheral));

  countLinks = () => this.#peripherals.filter(({link}) => link !== null).length;

  countListeners = () =>
    this.#peripherals.reduce(
      (count, {link, disconnectListeners}) =>
        count + disconnectListeners.size + (link?.monitors.size ?? 0),
      this.#stateListeners.size,
    );

  // BleManager's interface.

  onStateChange(listener, emitCurrentState) {
    const subscription = subscribe(this.#stateListeners, listener);
    const emitState = (state) =>
      this.#stateListeners.has(listener) && listener(state);
    if (emitCurrentState) {
      Promise.resolve().then(() => {
        if (!this.#isStateKnown) {
          this.#isStateKnown = true;
          emitState('Unknown');
        }
        emitState(this.#state);
      });
    }
    return subscription;
  }

  async startDeviceScan(serviceUuids, options, listener) {
    let startError = null;
    if (this.#state !== 'PoweredOn') {
      startError = createStateError(this.#state);
    } else if (!this.#areLocationServicesOn) {
      startError = createBleError('LocationServicesDisabled');
    }
    this.scan.start(listener, startError);
  }

  async stopDeviceScan() {
    this.scan.stop();
  }

  async connectToDevice(id, {requestMTU = DEFAULT_MTU}) {
    const peripheral = this.#findById(id);
    if (this.#state !== 'PoweredOn') {
      throw createStateError(this.#state);
    }
    if (!peripheral.isInRange) {
      await new Promise((resolve, reject) => {
        peripheral.pendingConnect = {resolve, reject};
      }).finally(() => {
        peripheral.pendingConnect = null;
      });
    }
    if (this.#fault === 'gatt133' && this.#connectCount++ % 2 === 0) {
      peripheral.disconnectListeners.forEach((listener) =>
        listener(null, {id}),
      );
      throw createBleError('DeviceDisconnected', GATT_ERROR);
    }
    peripheral.link = await this.#openLink(peripheral, requestMTU);
    // A controller that is swapping its firmware takes seconds to answer.
    if (!peripheral.isInRange || this.#state !== 'PoweredOn') {
      this.#dropLink(peripheral);
      throw createBleError('DeviceDisconnected');
    }
    return {id, mtu: DEFAULT_MTU};
  }

  async requestConnectionPriorityForDevice(id) {
    this.#getLink(id);
    return {id, mtu: DEFAULT_MTU};
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    const link = this.#getLink(id);
    link.isDiscovered = true;
    return {id, mtu: link.mtu, serviceUUIDs: [SMP_SERVICE_UUID]};
  }

  async cancelDeviceConnection(id) {
    const peripheral = this.#findById(id);
    if (peripheral.pendingConnect !== null) {
      peripheral.pendingConnect.reject(createBleError('OperationCancelled'));
    } else {
      this.#getLink(id);
      this.#dropLink(peripheral);
    }
    return {id};
  }

  onDeviceDisconnected(id, listener) {
    return subscribe(this.#findById(id).disconnectListeners, listener);
  }

  monitorCharacteristicForDevice(
    id,
    serviceUuid,
    characteristicUuid,
    listener,
  ) {
    const monitors = this.#findById(id).link?.monitors;
    if (monitors === undefined) {
      const error = createBleError('DeviceNotConnected');
      Promise.resolve().then(() => listener(error, null));
    }
    monitors?.add(listener);
    return {
      remove: () =>
        monitors?.delete(listener) &&
        listener(createBleError('OperationCancelled'), null),
    };
  }

  async writeCharacteristicWithoutResponseForDevice(
    id,
    serviceUuid,
    characteristicUuid,
    base64Value,
  ) {
    const link = this.#getLink(id);
    if (!link.isDiscovered) {
      throw createBleError('ServicesNotDiscovered');
    }
    if (this.#fault === 'hangingWrites') {
      await new Promise(() => {});
    }
    link.receivePacket(toByteArray(base64Value));
  }

  #findById(id) {
    return this.#peripherals.find((peripheral) => peripheral.id === id);
  }

  #findBySerial(serial) {
    return this.#peripherals.find(
      ({controller}) => controller.serial === serial,
    );
  }

  #getLink(id) {
    const {link} = this.#findById(id);
    if (link === null) {
      throw createBleError('DeviceNotConnected');
    }
    return link;
  }

  #listAdvertisingDevices() {
    return this.#peripherals
      .filter(({isInRange, link}) => isInRange && link === null)
      .map(({id, controller, rssi}) => ({
        id,
        name: 'Zephyr',
        localName: controller.serial,
        rssi,
        mtu: DEFAULT_MTU,
      }));
  }

  async #openLink(peripheral, requestedMtu) {
    const {serial} = peripheral.controller;
    const link = new FakeBleLink({
      transport: await peripheral.controller.openTransport(),
      mtu: Math.min(requestedMtu, this.#mtu),
      getFault: () => this.#fault,
      onRequest: ({operation, group, command}) =>
        this.requestLog.push({
          serial,
          operation: operation === OPERATIONS.read ? 'read' : 'write',
          group,
          command,
        }),
      onNotify: (packet) =>
        link.monitors.forEach((listener) =>
          listener(null, {value: fromByteArray(packet)}),
        ),
      onDrop: () => peripheral.link === link && this.#dropLink(peripheral),
      // The watchdog resets firmware that crashes, and MCUboot reverts it.
      onCrash: () => peripheral.controller.controls.cyclePower(),
    });
    return link;
  }

  #dropLink(peripheral) {
    const {id, link, disconnectListeners} = peripheral;
    if (link === null) {
      return;
    }
    peripheral.link = null;
    link.close();
    const monitors = [...link.monitors];
    link.monitors.clear();
    monitors.forEach((listener) =>
      listener(createBleError('DeviceDisconnected'), null),
    );
    [...disconnectListeners].forEach((listener) => listener(null, {id}));
  }
}
