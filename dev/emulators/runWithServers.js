// Runs the Node script given by the arguments while the seeded emulators and
// the preview are up, and exits with its exit code.
const {startPreview} = require('../preview/previewServer');
const {runWithCleanup, startProcess} = require('./processGroups');
const {startEmulators} = require('./startEmulators');

runWithCleanup(async () => {
  const emulators = await startEmulators();
  const preview = await startPreview({output: 'ignore'});
  const script = startProcess(process.execPath, process.argv.slice(2), {
    stdio: 'inherit',
  });
  return Promise.race([script.exitCode, preview.failure, emulators.failure]);
});
