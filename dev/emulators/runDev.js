const {startPreview} = require('../preview/previewServer');
const {PREVIEW_URL} = require('../preview/settings');
const {TEST_LOGINS, TEST_OPERATOR_IDS} = require('../testLogins');
const {runWithCleanup} = require('./processGroups');
const {startEmulators} = require('./startEmulators');

const printInstructions = () => {
  console.log(`\nPolelux is running at ${PREVIEW_URL}\n\nTest logins:`);
  for (const [name, {email, password}] of Object.entries(TEST_LOGINS)) {
    const operatorId = TEST_OPERATOR_IDS[name];
    const role = operatorId === null ? 'no role' : `staff of ${operatorId}`;
    console.log(`  ${email.padEnd(28)}${password}  (${role})`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
};

runWithCleanup(async () => {
  const emulators = await startEmulators();
  const preview = await startPreview({output: 'inherit'});
  printInstructions();
  return Promise.race([preview.failure, emulators.failure]);
});
