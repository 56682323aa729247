const {setTimeout: sleep} = require('node:timers/promises');
const {TEST_LOGINS, TEST_OPERATOR_IDS} = require('../testLogins');
const {runWithCleanup, startProcess} = require('./processGroups');
const {checkPortIsFree, startEmulators} = require('./startEmulators');

const PREVIEW_PORT = 8081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 500;

const isPreviewReady = () =>
  fetch(PREVIEW_URL).then(
    (response) => response.ok,
    () => false,
  );

const printInstructionsWhenReady = async () => {
  while (!(await isPreviewReady())) {
    await sleep(POLL_INTERVAL_MS);
  }
  console.log(`\nPolelux is running at ${PREVIEW_URL}\n\nTest logins:`);
  for (const [name, {email, password}] of Object.entries(TEST_LOGINS)) {
    const operatorId = TEST_OPERATOR_IDS[name];
    const role = operatorId === null ? 'no role' : `staff of ${operatorId}`;
    console.log(`  ${email.padEnd(24)}${password}  (${role})`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
};

runWithCleanup(async () => {
  await checkPortIsFree(PREVIEW_PORT);
  const emulators = await startEmulators();
  const preview = startProcess('npm', ['run', 'preview'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  printInstructionsWhenReady();
  return Promise.race([preview.exitCode, emulators.failure]);
});
