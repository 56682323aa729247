import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  files,
  resetFileSystem,
} from '@dr.pogodin/react-native-fs';

import {photoStore} from '../../src/native/photoStore';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../mocks/reactNativeFs'),
);

const createPickedFile = (fileName, content) => {
  files.set(`/picked files/${fileName}`, Buffer.from(content));
  return `file:///picked%20files/${fileName}`;
};

const listPaths = (directory) =>
  [...files.keys()].filter((path) => path.startsWith(directory));

const readPhoto = async (deviceId) =>
  files
    .get(decodeURI(await photoStore.get(deviceId)).replace('file://', ''))
    .toString();

beforeEach(resetFileSystem);

test('a device without a photo gives null', async () => {
  expect(await photoStore.get('a')).toBeNull();
  expect(await photoStore.readDataUri('a')).toBeNull();
});

test("the photo outlives the picker's temporary file", async () => {
  await photoStore.put('a', createPickedFile('1.jpg', 'first'));
  files.delete('/picked files/1.jpg');
  expect(await readPhoto('a')).toBe('first');
});

test("the URL does not contain the app's directory", async () => {
  const url = await photoStore.put('a', createPickedFile('1.jpg', 'first'));
  expect(url).toMatch(/^polelux-photo:\/\/a\/[0-9a-f-]{36}\.jpg$/);
});

test('a replacement has a new URL and a new display URI', async () => {
  const firstUrl = await photoStore.put('a', createPickedFile('1.jpg', '1'));
  const firstUri = await photoStore.get('a');
  const secondUrl = await photoStore.put('a', createPickedFile('2.jpg', '2'));
  expect(secondUrl).not.toBe(firstUrl);
  expect(await photoStore.get('a')).not.toBe(firstUri);
});

test('a replacement deletes the earlier file', async () => {
  await photoStore.put('a', createPickedFile('1.jpg', 'first'));
  await photoStore.put('a', createPickedFile('2.jpg', 'second'));
  expect(await readPhoto('a')).toBe('second');
  expect(listPaths(DocumentDirectoryPath)).toHaveLength(1);
});

test('a copy that fails midway keeps the earlier photo and leaves no file', async () => {
  await photoStore.put('a', createPickedFile('1.jpg', 'first'));
  copyFile.mockImplementationOnce(async (sourcePath, destinationPath) => {
    files.set(destinationPath, Buffer.from('sec'));
    throw new Error('ENOSPC');
  });
  await expect(
    photoStore.put('a', createPickedFile('2.jpg', 'second')),
  ).rejects.toThrow('ENOSPC');
  expect(await readPhoto('a')).toBe('first');
  expect(listPaths(CachesDirectoryPath)).toEqual([]);
});

test("a photo copied to another device survives the first's removal", async () => {
  await photoStore.put('a', createPickedFile('1.jpg', 'first'));
  await photoStore.put('b', await photoStore.get('a'));
  await photoStore.remove('a');
  expect(await photoStore.get('a')).toBeNull();
  expect(await readPhoto('b')).toBe('first');
});

test('removing a missing photo resolves', async () => {
  await expect(photoStore.remove('a')).resolves.toBeUndefined();
});

test.each([
  ['1.jpg', 'data:image/jpeg;base64,YWJj'],
  ['1.PNG', 'data:image/png;base64,YWJj'],
])('%s is read as %s', async (fileName, expected) => {
  await photoStore.put('a', createPickedFile(fileName, 'abc'));
  expect(await photoStore.readDataUri('a')).toBe(expected);
});
