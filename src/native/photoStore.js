import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
} from '@dr.pogodin/react-native-fs';
import {v7 as createSortableUuid} from 'uuid';

import {
  convertPathToUri,
  convertUriToPath,
  joinPath,
  removePath,
} from './files';

// Android's backup rules name this directory.
const PHOTOS_DIRECTORY = `${DocumentDirectoryPath}/photos`;

const isPng = (path) => path.toLowerCase().endsWith('.png');

/** The device's photo paths, oldest first. An interrupted `put` leaves two. */
const listPhotoPaths = async (deviceId) => {
  const directory = joinPath(PHOTOS_DIRECTORY, deviceId);
  const fileNames = (await exists(directory)) ? await readdir(directory) : [];
  return fileNames.sort().map((fileName) => joinPath(directory, fileName));
};

const findPhotoPath = async (deviceId) =>
  (await listPhotoPaths(deviceId)).pop() ?? null;

/** One photo per device, in the app's files. */
export const photoStore = {
  /**
   * Copies the file at `localUri` and resolves to a URL that identifies the
   * copy. The URL holds no path, because iOS moves the app's directory at each
   * update. On a rejection the earlier photo is still stored.
   */
  put: async (deviceId, localUri) => {
    const directory = joinPath(PHOTOS_DIRECTORY, deviceId);
    // A new name for each photo also bypasses expo-image's cache.
    const fileName = `${createSortableUuid()}.${isPng(localUri) ? 'png' : 'jpg'}`;
    const partialPath = joinPath(CachesDirectoryPath, fileName);
    const earlierPaths = await listPhotoPaths(deviceId);
    try {
      await copyFile(convertUriToPath(localUri), partialPath);
      await mkdir(directory);
      await moveFile(partialPath, joinPath(directory, fileName));
    } finally {
      await removePath(partialPath);
    }
    await Promise.all(earlierPaths.map(removePath));
    return `polelux-photo://${deviceId}/${fileName}`;
  },

  /** Resolves to a displayable URI that must not be stored, or to null. */
  get: async (deviceId) => {
    const path = await findPhotoPath(deviceId);
    return path && convertPathToUri(path);
  },

  readDataUri: async (deviceId) => {
    const path = await findPhotoPath(deviceId);
    if (path === null) {
      return null;
    }
    const mimeType = isPng(path) ? 'image/png' : 'image/jpeg';
    return `data:${mimeType};base64,${await readFile(path, 'base64')}`;
  },

  remove: (deviceId) => removePath(joinPath(PHOTOS_DIRECTORY, deviceId)),
};
