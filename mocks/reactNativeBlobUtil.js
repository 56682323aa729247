// react-native-blob-util's download to a file. A test drives each task as the
// server would. As in the library, any HTTP status resolves and saves its body.
const {files} = require('./reactNativeFs');

const tasks = [];

const createTask = (path) => {
  let settle;
  let reportProgress;
  const task = new Promise((resolve, reject) => {
    settle = {resolve, reject};
  });
  task.progress = (listener) => {
    reportProgress = listener;
    return task;
  };
  task.cancel = jest.fn(() => settle.reject(new Error('canceled')));

  task.saveChunk = (bytes) =>
    files.set(
      path,
      Buffer.concat([files.get(path) ?? Buffer.alloc(0), Buffer.from(bytes)]),
    );
  // `totalBytes` is -1 without Content-Length; the library then reports 0 bytes.
  task.receiveChunk = (bytes, totalBytes) => {
    task.saveChunk(bytes);
    return reportProgress(
      totalBytes < 0 ? 0 : files.get(path).length,
      totalBytes,
    );
  };
  task.finishResponse = ({status = 200, redirects = []} = {}) =>
    settle.resolve({info: () => ({status, redirects})});
  task.failRequest = (message) => settle.reject(new Error(message));

  tasks.push(task);
  return task;
};

module.exports = {
  tasks,
  config: ({path}) => ({fetch: () => createTask(path)}),
};
