// @dr.pogodin/react-native-fs in memory, with the stricter platform's behaviour:
// no overwrite on copy or move, no implicit parent directory, no unlink of a
// missing path, and no percent-decoding.
const path = require('node:path');

const CachesDirectoryPath = '/app container/Caches';
const DocumentDirectoryPath = '/app container/Documents';

const files = new Map();
const directories = new Set();

const resetFileSystem = () => {
  files.clear();
  directories.clear();
  directories.add(CachesDirectoryPath).add(DocumentDirectoryPath);
};

const getFile = (filePath) => {
  if (!files.has(filePath)) {
    throw new Error(`ENOENT: ${filePath}`);
  }
  return files.get(filePath);
};

const setFile = (filePath, bytes) => {
  if (!directories.has(path.dirname(filePath))) {
    throw new Error(`ENOENT: ${path.dirname(filePath)}`);
  }
  files.set(filePath, bytes);
};

const exists = async (entryPath) =>
  files.has(entryPath) || directories.has(entryPath);

const copyFile = async (sourcePath, destinationPath) => {
  if (files.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  setFile(destinationPath, getFile(sourcePath));
};

module.exports = {
  files,
  resetFileSystem,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  copyFile: jest.fn(copyFile),
  moveFile: async (sourcePath, destinationPath) => {
    await copyFile(sourcePath, destinationPath);
    files.delete(sourcePath);
  },
  mkdir: async (directory) => {
    directories.add(directory);
  },
  readdir: async (directory) => {
    if (!directories.has(directory)) {
      throw new Error(`ENOENT: ${directory}`);
    }
    return [...files.keys()]
      .filter((filePath) => path.dirname(filePath) === directory)
      .map((filePath) => path.basename(filePath));
  },
  readFile: async (filePath, encoding) => getFile(filePath).toString(encoding),
  writeFile: async (filePath, text, encoding) =>
    setFile(filePath, Buffer.from(text, encoding)),
  stat: async (filePath) => ({size: getFile(filePath).length}),
  unlink: async (entryPath) => {
    if (!(await exists(entryPath))) {
      throw new Error(`ENOENT: ${entryPath}`);
    }
    directories.delete(entryPath);
    for (const filePath of files.keys()) {
      if (filePath === entryPath || filePath.startsWith(`${entryPath}/`)) {
        files.delete(filePath);
      }
    }
  },
};
