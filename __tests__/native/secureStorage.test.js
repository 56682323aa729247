import {setGenericPassword} from 'react-native-keychain';

import {secureStorage} from '../../src/native/secureStorage';

// Like the library: one entry per service, and `false` for a missing one.
jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ...jest.requireActual(
      '../../node_modules/react-native-keychain/src/enums.ts',
    ),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      if (!username || !password) {
        throw new Error('E_INVALID_PARAMETERS');
      }
      credentialsByService.set(service, {username, password});
      return {service};
    }),
    getGenericPassword: async ({service}) =>
      credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({service}) => {
      credentialsByService.delete(service);
      return true;
    },
  };
});

test('each key has its own value', async () => {
  await secureStorage.setItem('firebase:authUser:key:[DEFAULT]', 'token');
  await secureStorage.setItem('controllerKey/1', 'key');
  expect(await secureStorage.getItem('firebase:authUser:key:[DEFAULT]')).toBe(
    'token',
  );
  expect(await secureStorage.getItem('controllerKey/1')).toBe('key');
});

test('a removed key reads as null', async () => {
  await secureStorage.setItem('removed', 'value');
  await secureStorage.removeItem('removed');
  expect(await secureStorage.getItem('removed')).toBeNull();
});

test('a value stays on this phone and needs no biometric prompt', async () => {
  await secureStorage.setItem('key', 'value');
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a write that resolves to false rejects', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(secureStorage.setItem('key', 'value')).rejects.toThrow(
    'did not store',
  );
});
