import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';

import {CodedError} from './codedError';
import {joinPath, removePath, replaceFile} from './files';

// Not the cache directory: a downloaded file must still be there without signal.
const DOWNLOADS_DIRECTORY = `${DocumentDirectoryPath}/downloads`;
const IDLE_TIMEOUT_MS = 30000;

const checkUrl = (url) => {
  if (!/^https:\/\//i.test(url)) {
    throw new CodedError('insecureUrl', 'The download URL does not use HTTPS');
  }
};

const createCancelledError = () =>
  new CodedError('cancelled', 'The download was cancelled');

const createTooLargeError = (maxBytes) =>
  new CodedError('tooLarge', `The file exceeds maxBytes (${maxBytes})`);

const getFileSize = async (path) =>
  (await exists(path)) ? (await stat(path)).size : 0;

/** Saves the response body at `path`, whatever its status. Resolves to the response's info. */
const fetchToFile = async ({url, path, maxBytes, onProgress, signal}) => {
  const task = ReactNativeBlobUtil.config({path}).fetch('GET', url);
  let cancelReason = null;
  let idleTimer;

  const cancelTask = (reason) => {
    cancelReason ??= reason;
    task.cancel();
  };
  const handleAbort = () => cancelTask(createCancelledError());
  // On Android the library sets no read timeout for a download to a file.
  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(
      () =>
        cancelTask(
          new CodedError('network', `No data for ${IDLE_TIMEOUT_MS} ms`),
        ),
      IDLE_TIMEOUT_MS,
    );
  };

  task.progress(async (reportedBytes, totalBytes) => {
    restartIdleTimer();
    // Without Content-Length, totalBytes is -1 and reportedBytes stays 0.
    const receivedBytes =
      totalBytes < 0 ? await getFileSize(path) : reportedBytes;
    if (Math.max(receivedBytes, totalBytes) > maxBytes) {
      cancelTask(createTooLargeError(maxBytes));
    } else {
      onProgress?.(receivedBytes);
    }
  });
  signal?.addEventListener('abort', handleAbort);
  restartIdleTimer();

  try {
    return (await task).info();
  } catch (error) {
    throw cancelReason ?? new CodedError('network', error.message);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', handleAbort);
  }
};

export const downloads = {
  /**
   * Stores the file under `fileName`, only once it is complete. Rejects with the
   * code 'insecureUrl', 'httpStatus', 'tooLarge', 'network' or 'cancelled'.
   */
  download: async ({url, fileName, maxBytes, onProgress, signal}) => {
    checkUrl(url);
    if (signal?.aborted) {
      throw createCancelledError();
    }
    const path = joinPath(CachesDirectoryPath, `${createUuid()}.part`);
    try {
      const {status, redirects = []} = await fetchToFile({
        url,
        path,
        maxBytes,
        onProgress,
        signal,
      });
      redirects.forEach(checkUrl);
      if (status !== 200) {
        throw new CodedError('httpStatus', `HTTP status ${status}`);
      }
      // A short download can finish before its first progress event.
      if ((await getFileSize(path)) > maxBytes) {
        throw createTooLargeError(maxBytes);
      }
      await mkdir(DOWNLOADS_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
      await replaceFile(path, joinPath(DOWNLOADS_DIRECTORY, fileName));
    } finally {
      await removePath(path);
    }
  },

  /** Resolves to a Uint8Array, or to null if there is no such file. */
  readFile: async (fileName) => {
    const path = joinPath(DOWNLOADS_DIRECTORY, fileName);
    return (await exists(path))
      ? toByteArray(await readFile(path, 'base64'))
      : null;
  },

  removeFile: (fileName) => removePath(joinPath(DOWNLOADS_DIRECTORY, fileName)),
};
