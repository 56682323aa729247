import {FakeKeyValueStorage} from './FakeKeyValueStorage';

const KEY_PREFIX = 'fakeKeychain/';

/** A keychain without encryption. `backingStorage` has AsyncStorage's interface. */
export class FakeSecureStorage {
  constructor({backingStorage = new FakeKeyValueStorage()} = {}) {
    this.backingStorage = backingStorage;
  }

  getItem = (key) => this.backingStorage.getItem(KEY_PREFIX + key);

  setItem = (key, value) =>
    this.backingStorage.setItem(KEY_PREFIX + key, value);

  removeItem = (key) => this.backingStorage.removeItem(KEY_PREFIX + key);
}
