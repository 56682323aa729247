const getStorageKey = (serial) => `controllerKey.${serial}`;

/** Label keys by serial. They are stored nowhere but in secure storage. */
export const createControllerKeyStorage = (secureStorage) => ({
  get: (serial) => secureStorage.getItem(getStorageKey(serial)),
  set: (serial, key) => secureStorage.setItem(getStorageKey(serial), key),
  remove: (serial) => secureStorage.removeItem(getStorageKey(serial)),
});
