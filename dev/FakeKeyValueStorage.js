/** The part of AsyncStorage's interface that the app uses, in memory. */
export class FakeKeyValueStorage {
  entries = new Map();
  /** The key of each successful `setItem` and `removeItem`, in call order. */
  writtenKeys = [];

  #isFailing = false;

  /** While `isFailing`, writes reject as on a full disk. Reads still work. */
  setFailing = (isFailing) => {
    this.#isFailing = isFailing;
  };

  getItem = async (key) => this.entries.get(key) ?? null;

  multiGet = async (keys) =>
    keys.map((key) => [key, this.entries.get(key) ?? null]);

  getAllKeys = async () => [...this.entries.keys()];

  setItem = async (key, value) => {
    if (typeof value !== 'string') {
      throw new TypeError(`The value for key "${key}" is not a string`);
    }
    this.#recordWrite(key);
    this.entries.set(key, value);
  };

  removeItem = async (key) => {
    this.#recordWrite(key);
    this.entries.delete(key);
  };

  #recordWrite(key) {
    if (this.#isFailing) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.writtenKeys.push(key);
  }
}
