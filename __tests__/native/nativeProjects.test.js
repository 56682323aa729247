import fs from 'node:fs';
import path from 'node:path';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const readText = (filePath) => fs.readFileSync(filePath, 'utf8');

const listPermissionTags = (manifestPath) =>
  readText(manifestPath).match(/<uses-permission[^>]*>/g) ?? [];

const getPermissionName = (tag) => tag.match(/android:name="([^"]*)"/)[1];

const listLibraryManifestPaths = () =>
  Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map((directory) =>
      path.join(directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));

test('Android declares exactly the documented permissions', () => {
  const names = listPermissionTags(MANIFEST_PATH)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => getPermissionName(tag).replace('android.permission.', ''));
  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test("each permission in a library's manifest is declared or removed", () => {
  const libraryNames = listLibraryManifestPaths()
    .flatMap(listPermissionTags)
    .map(getPermissionName);
  const reviewedNames =
    listPermissionTags(MANIFEST_PATH).map(getPermissionName);
  expect(libraryNames).toContain('android.permission.WAKE_LOCK');
  expect(reviewedNames).toEqual(expect.arrayContaining(libraryNames));
});

test('iOS has exactly the documented usage texts', () => {
  expect(
    readText('ios/Polelux/Info.plist').match(/\w+UsageDescription/g),
  ).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
