const {setTimeout: sleep} = require('node:timers/promises');
const {startProcess} = require('../emulators/processGroups');
const {checkPortIsFree} = require('../emulators/startEmulators');
const {PREVIEW_PORT, PREVIEW_URL} = require('./settings');

const POLL_INTERVAL_MS = 500;

const waitUntilServing = async () => {
  const isServing = () =>
    fetch(PREVIEW_URL).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isServing())) {
    await sleep(POLL_INTERVAL_MS);
  }
};

/**
 * Starts Expo's web server for dev/. `output` is 'inherit' or 'ignore'. Resolves
 * to `{failure}`, a promise that rejects if the server exits.
 */
const startPreview = async ({output}) => {
  await checkPortIsFree(PREVIEW_PORT);
  const {exitCode} = startProcess(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      ...['start', 'dev', '--web', '--offline', '--port', `${PREVIEW_PORT}`],
    ],
    {
      stdio: ['ignore', output, 'inherit'],
      // Headless mode stops Expo from downloading its DevTools.
      environment: {BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1'},
    },
  );
  const failure = exitCode.then((code) => {
    throw new Error(`The preview server exited with code ${code}.`);
  });
  await Promise.race([waitUntilServing(), failure]);
  return {failure};
};

module.exports = {startPreview};
