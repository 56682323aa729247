const {spawnSync} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const {startFirmwareServer} = require('./firmwareServer');
const {startProcess} = require('./processGroups');
const {seedEmulators} = require('./seed');
const {HOST, PORTS, PROJECT_ID} = require('./settings');

const READY_MESSAGE = 'All emulators ready';
const FUNCTION_LOAD_ERROR = 'Failed to load function definition';

const checkPrerequisites = () => {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
  if (spawnSync('firebase', ['--version']).status !== 0) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
};

/** Rejects with an explanation if another process listens on `port`. */
const checkPortIsFree = async (port) => {
  const server = net.createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `Port ${port} is not available (${error.code}). If "npm run dev" is running, stop it, or test against it with "npx jest".`,
    );
  }
  await once(server.close(), 'close');
};

/** The CLI's output is shown only on failure; all of it is in firebase-debug.log. */
const waitUntilReady = ({child, exitCode}) =>
  new Promise((resolve, reject) => {
    let output = '';
    const rejectWithOutput = () =>
      reject(new Error(`${output}\nThe Firebase emulators did not start.`));
    const handleOutput = (chunk) => {
      output += chunk;
      if (output.includes(FUNCTION_LOAD_ERROR)) {
        rejectWithOutput();
      } else if (output.includes(READY_MESSAGE)) {
        child.stdout.off('data', handleOutput);
        child.stderr.off('data', handleOutput);
        resolve();
      }
    };
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    exitCode.then(rejectWithOutput, reject);
  });

/**
 * Starts and seeds the emulators and the firmware file server. Resolves to
 * `{failure}`, a promise that rejects if the emulators exit.
 */
const startEmulators = async () => {
  checkPrerequisites();
  for (const port of Object.values(PORTS)) {
    await checkPortIsFree(port);
  }
  console.log('Starting the Firebase emulators...');
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      environment: {
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        // In seconds. The default of 10 is too short on a busy computer.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  await waitUntilReady(emulators);
  await startFirmwareServer();
  await seedEmulators();
  return {
    failure: emulators.exitCode.then((code) => {
      throw new Error(
        `The Firebase emulators exited with code ${code}. See firebase-debug.log.`,
      );
    }),
  };
};

module.exports = {checkPortIsFree, startEmulators};
