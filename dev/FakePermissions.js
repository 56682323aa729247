/** Every permission is granted until `setStatus` changes it. */
export class FakePermissions {
  /** The names passed to `request`, in call order. */
  requestedNames = [];
  /** 'app' or 'bluetooth' for each settings screen that was opened. */
  openedSettings = [];

  #statuses = {camera: 'granted', bluetooth: 'granted', location: 'granted'};

  setStatus = (name, status) => {
    this.#statuses[name] = status;
  };

  check = async (name) => this.#statuses[name];

  request = async (name) => {
    this.requestedNames.push(name);
    return this.#statuses[name];
  };

  openAppSettings = async () => {
    this.openedSettings.push('app');
  };

  openBluetoothSettings = async () => {
    this.openedSettings.push('bluetooth');
  };
}
