const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const STOP_TIMEOUT_MS = 20000;

const runningChildren = new Set();

/**
 * Starts a command in its own process group, so that it is stopped together with
 * its descendants and receives each signal once. `exitCode` is a promise.
 */
const startProcess = (command, args, {stdio, environment}) => {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    detached: true,
    env: {...process.env, ...environment},
    stdio,
  });
  runningChildren.add(child);
  const exitCode = once(child, 'exit')
    .then(([code]) => code ?? 1)
    .finally(() => runningChildren.delete(child));
  return {child, exitCode};
};

const signalGroup = (child, signal) => {
  try {
    process.kill(-child.pid, signal);
  } catch (error) {
    // ESRCH: the group has already exited.
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
};

const stopProcess = async (child) => {
  const timer = setTimeout(
    () => signalGroup(child, 'SIGKILL'),
    STOP_TIMEOUT_MS,
  );
  signalGroup(child, 'SIGINT');
  await once(child, 'exit');
  clearTimeout(timer);
};

/**
 * Runs `task` until it resolves to an exit code, rejects, or a termination signal
 * arrives. Then stops every started process and exits.
 */
const runWithCleanup = async (task) => {
  const interruption = new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) =>
      process.on(signal, () => resolve(130)),
    ),
  );
  const exitCode = await Promise.race([task(), interruption]).catch((error) => {
    console.error(error.message);
    return 1;
  });
  await Promise.all([...runningChildren].map(stopProcess));
  process.exit(exitCode);
};

module.exports = {runWithCleanup, startProcess};
