import {files, resetFileSystem} from '@dr.pogodin/react-native-fs';
import {tasks} from 'react-native-blob-util';

import {downloads} from '../../src/native/downloads';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../mocks/reactNativeFs'),
);
jest.mock('react-native-blob-util', () =>
  require('../../mocks/reactNativeBlobUtil'),
);

const FILE_NAME = 'luminaire-1.82.bin';

/** `errorCode` resolves to the rejection's code, or to null on success. */
const startDownload = (options) => {
  const errorCode = downloads
    .download({
      url: 'https://firmware.example/1.82.bin',
      fileName: FILE_NAME,
      maxBytes: 4,
      ...options,
    })
    .then(
      () => null,
      (error) => error.code,
    );
  return {errorCode, task: tasks.at(-1)};
};

const completeDownload = (bytes, response) => {
  const {errorCode, task} = startDownload();
  task.saveChunk(bytes);
  task.finishResponse(response);
  return errorCode;
};

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  tasks.length = 0;
});

afterEach(() => jest.useRealTimers());

test('a file of exactly maxBytes reads back equal', async () => {
  expect(await completeDownload([0, 255, 128, 1])).toBeNull();
  expect(await downloads.readFile(FILE_NAME)).toEqual(
    Uint8Array.of(0, 255, 128, 1),
  );
});

test('a finished download leaves one file and no timer', async () => {
  await completeDownload([1]);
  expect(files.size).toBe(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a second download replaces the file', async () => {
  await completeDownload([1]);
  await completeDownload([2]);
  expect(await downloads.readFile(FILE_NAME)).toEqual(Uint8Array.of(2));
});

test('a failed download keeps the earlier file', async () => {
  await completeDownload([1]);
  await completeDownload([2], {status: 500});
  expect(await downloads.readFile(FILE_NAME)).toEqual(Uint8Array.of(1));
});

test('a removed file reads as null', async () => {
  await completeDownload([1]);
  await downloads.removeFile(FILE_NAME);
  expect(await downloads.readFile(FILE_NAME)).toBeNull();
});

test.each([
  ['with', 4],
  ['without', -1],
])('progress is reported %s Content-Length', async (name, totalBytes) => {
  const onProgress = jest.fn();
  const {task} = startDownload({onProgress});
  await task.receiveChunk([1], totalBytes);
  await task.receiveChunk([2, 3], totalBytes);
  expect(onProgress.mock.calls).toEqual([[1], [3]]);
});

test.each(['http://firmware.example/1.bin', 'file:///1.bin', ''])(
  'the URL %j is refused without a request',
  async (url) => {
    expect(await startDownload({url}).errorCode).toBe('insecureUrl');
    expect(tasks).toEqual([]);
  },
);

test.each([
  ['httpStatus', [1], {status: 404}],
  ['insecureUrl', [1], {redirects: ['http://firmware.example/1.bin']}],
  ['tooLarge', [1, 2, 3, 4, 5], {}],
])('a response that fails with %s leaves no file', async (code, ...reply) => {
  expect(await completeDownload(...reply)).toBe(code);
  expect(files.size).toBe(0);
});

test.each([
  ['announced', [1], 5],
  ['unannounced', [1, 2, 3, 4, 5], -1],
])('an %s excess size cancels the request', async (name, ...chunk) => {
  const {errorCode, task} = startDownload();
  await task.receiveChunk(...chunk);
  expect(await errorCode).toBe('tooLarge');
  expect(files.size).toBe(0);
});

test('an interrupted transfer leaves no file', async () => {
  const {errorCode, task} = startDownload();
  await task.receiveChunk([1], 4);
  task.failRequest('Download interrupted.');
  expect(await errorCode).toBe('network');
  expect(files.size).toBe(0);
});

test('the request is cancelled 30 s after the last data', async () => {
  const {errorCode, task} = startDownload();
  jest.advanceTimersByTime(29000);
  await task.receiveChunk([1], 4);
  jest.advanceTimersByTime(29000);
  expect(task.cancel).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  expect(await errorCode).toBe('network');
});

test('an abort cancels the request and leaves no file', async () => {
  const abortController = new AbortController();
  const {errorCode, task} = startDownload({signal: abortController.signal});
  await task.receiveChunk([1], 4);
  abortController.abort();
  expect(await errorCode).toBe('cancelled');
  expect(files.size).toBe(0);
});

test('an already aborted signal starts no request', async () => {
  const abortController = new AbortController();
  abortController.abort();
  const {errorCode} = startDownload({signal: abortController.signal});
  expect(await errorCode).toBe('cancelled');
  expect(tasks).toEqual([]);
});
