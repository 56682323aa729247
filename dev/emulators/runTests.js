const {runWithCleanup, startProcess} = require('./processGroups');
const {startEmulators} = require('./startEmulators');

runWithCleanup(async () => {
  const emulators = await startEmulators();
  const jestProcess = startProcess(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    {stdio: 'inherit'},
  );
  return Promise.race([jestProcess.exitCode, emulators.failure]);
});
