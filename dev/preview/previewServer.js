const {once} = require('node:events');
const http = require('node:http');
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

// The first request for the page's script builds it, which takes up to minutes.
const buildBundle = async () => {
  await waitUntilServing();
  console.log('Building the preview...');
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, scriptPath] = html.match(/<script src="([^"]+)"/);
  // Unlike fetch, http.get has no timeout.
  const [response] = await once(
    http.get(new URL(scriptPath, PREVIEW_URL)),
    'response',
  );
  await once(response.resume(), 'end');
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
  await Promise.race([buildBundle(), failure]);
  return {failure};
};

module.exports = {startPreview};
