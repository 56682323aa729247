import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// Android rejects an empty user name.
const USER_NAME = 'polelux';

const WRITE_OPTIONS = {
  // Readable if the screen locks during a job; never restored to another phone.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  // No biometric prompt, which gloves would defeat.
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** Non-empty strings in the Keychain or Keystore, one service per key. */
export const secureStorage = {
  getItem: async (key) => {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  setItem: async (key, value) => {
    const result = await setGenericPassword(USER_NAME, value, {
      ...WRITE_OPTIONS,
      service: key,
    });
    if (!result) {
      throw new Error(`The keychain did not store the value of key "${key}"`);
    }
  },

  removeItem: async (key) => {
    await resetGenericPassword({service: key});
  },
};
