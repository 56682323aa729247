import {Linking, Platform} from 'react-native';
import {
  answers,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  resetPermissions,
  statuses,
} from 'react-native-permissions';

import {permissions} from '../../src/native/permissions';

jest.mock('react-native-permissions', () =>
  require('../../mocks/reactNativePermissions'),
);

const {ANDROID, IOS} = PERMISSIONS;

const setPlatform = (os, version) => {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(resetPermissions);

describe('on Android 12', () => {
  beforeEach(() => setPlatform('android', 31));

  test('Bluetooth requests scan and connect, and no location', async () => {
    expect(await permissions.request('bluetooth')).toBe('granted');
    expect(requestMultiple).toHaveBeenCalledWith([
      ANDROID.BLUETOOTH_SCAN,
      ANDROID.BLUETOOTH_CONNECT,
    ]);
  });

  test('Bluetooth is blocked if one of its permissions is', async () => {
    answers.set(ANDROID.BLUETOOTH_CONNECT, 'blocked');
    expect(await permissions.request('bluetooth')).toBe('blocked');
  });

  test('an approximate-only answer grants location', async () => {
    answers.set(ANDROID.ACCESS_FINE_LOCATION, 'denied');
    expect(await permissions.request('location')).toBe('granted');
  });

  test('an approximate-only grant is not prompted for again', async () => {
    statuses.set(ANDROID.ACCESS_COARSE_LOCATION, 'granted');
    await permissions.request('location');
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test('concurrent requests each get their prompt', async () => {
    const results = await Promise.all([
      permissions.request('bluetooth'),
      permissions.request('location'),
    ]);
    expect(results).toEqual(['granted', 'granted']);
  });

  test('a rejected request does not block the next one', async () => {
    requestMultiple.mockRejectedValueOnce(new Error('E_INVALID_ACTIVITY'));
    await expect(permissions.request('camera')).rejects.toThrow('ACTIVITY');
    expect(await permissions.request('camera')).toBe('granted');
  });

  test('the Bluetooth settings open by intent', async () => {
    jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await permissions.openBluetoothSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.BLUETOOTH_SETTINGS',
    );
  });
});

test('on Android 11, Bluetooth requests fine location', async () => {
  setPlatform('android', 30);
  await permissions.request('bluetooth');
  expect(requestMultiple).toHaveBeenCalledWith([ANDROID.ACCESS_FINE_LOCATION]);
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios', '26.0'));

  test('check returns the status without a prompt', async () => {
    expect(await permissions.check('camera')).toBe('denied');
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test('a radio that is off is not reported as a permission failure', async () => {
    answers.set(IOS.BLUETOOTH, 'unavailable');
    expect(await permissions.request('bluetooth')).toBe('granted');
  });

  test('blocked Bluetooth stays blocked while the radio is off', async () => {
    statuses.set(IOS.BLUETOOTH, 'blocked');
    answers.set(IOS.BLUETOOTH, 'unavailable');
    expect(await permissions.request('bluetooth')).toBe('blocked');
  });

  test("the Bluetooth settings link opens the app's settings", async () => {
    await permissions.openBluetoothSettings();
    expect(openSettings).toHaveBeenCalledWith();
  });

  test('openAppSettings does not pass a press event on as the settings type', async () => {
    await permissions.openAppSettings({nativeEvent: {}});
    expect(openSettings).toHaveBeenLastCalledWith();
  });
});
