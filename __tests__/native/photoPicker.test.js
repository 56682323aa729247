import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {
  PERMISSIONS,
  requestMultiple,
  resetPermissions,
  statuses,
} from 'react-native-permissions';

import {photoPicker} from '../../src/native/photoPicker';

jest.mock('react-native-permissions', () =>
  require('../../mocks/reactNativePermissions'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO_RESPONSE = {assets: [{uri: 'file:///tmp/1.jpg'}]};

beforeEach(() => {
  resetPermissions();
  launchCamera.mockReset().mockResolvedValue(PHOTO_RESPONSE);
  launchImageLibrary.mockReset().mockResolvedValue(PHOTO_RESPONSE);
});

test('takePhoto returns a scaled-down photo', async () => {
  expect(await photoPicker.takePhoto()).toBe('file:///tmp/1.jpg');
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 1280, maxHeight: 1280}),
  );
});

test.each([
  ['blocked', 'permissionDenied'],
  ['unavailable', 'unavailable'],
])('the camera status %s rejects with %s', async (status, code) => {
  statuses.set(PERMISSIONS.IOS.CAMERA, status);
  await expect(photoPicker.takePhoto()).rejects.toMatchObject({code});
  expect(launchCamera).not.toHaveBeenCalled();
});

test('choosePhoto requests no permission', async () => {
  expect(await photoPicker.choosePhoto()).toBe('file:///tmp/1.jpg');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a cancel gives null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await photoPicker.choosePhoto()).toBeNull();
});

test.each([
  [{errorCode: 'permission'}, 'permissionDenied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others', errorMessage: 'Activity error'}, 'unavailable'],
  [{assets: []}, 'unavailable'],
])('the response %j rejects with %s', async (response, code) => {
  launchCamera.mockResolvedValue(response);
  await expect(photoPicker.takePhoto()).rejects.toMatchObject({code});
});
