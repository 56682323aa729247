import {exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';
// Separators, control characters, what Windows reserves, and leading dots.
// eslint-disable-next-line no-control-regex
const UNSAFE_NAME_PATTERN = /[\\/:*?"<>|\u0000-\u001f]|^\.+|^$/g;

/** The path of `name` directly inside `directory`, whatever `name` contains. */
export const joinPath = (directory, name) =>
  `${directory}/${name.replace(UNSAFE_NAME_PATTERN, '_')}`;

export const convertPathToUri = (path) =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

// react-native-fs strips the scheme but does not decode percent escapes.
export const convertUriToPath = (uri) =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));

/** Removes a file or directory. Unlike `unlink`, accepts a missing one. */
export const removePath = async (path) => {
  if (await exists(path)) {
    await unlink(path);
  }
};

/** Moves a file. Unlike `moveFile` on iOS, accepts an existing destination. */
export const replaceFile = async (sourcePath, destinationPath) => {
  await removePath(destinationPath);
  await moveFile(sourcePath, destinationPath);
};
