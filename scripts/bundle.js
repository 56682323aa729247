// Builds both release bundles with the commands that Gradle and Xcode run, and
// compiles them to Hermes bytecode in build/<platform>/. Needs no platform SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 5.5e6;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const formatSize = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production'},
    stdio: 'inherit',
  });

const getHermescPath = () =>
  path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );

const buildBundle = (platform) => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
  ]);
  // -output-source-map moves the debug information out of the bytecode.
  runCommand(getHermescPath(), [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath],
    bundlePath,
  ]);

  return {
    platform,
    bytecodeBytes: fs.statSync(bytecodePath).size,
    sources: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
  };
};

/** `sources` are a source map's paths: absolute, or from the project root. */
const listBundleErrors = ({platform, bytecodeBytes, sources}) => {
  const projectPaths = sources.map((source) =>
    source.replace(ROOT_DIRECTORY, '').replaceAll('\\', '/').replace(/^\//, ''),
  );
  const errors = projectPaths
    .filter((projectPath) => projectPath.startsWith('dev/'))
    .map((projectPath) => `${platform}: the bundle contains ${projectPath}`);
  // Otherwise a change in the path format would disable the check above.
  if (!projectPaths.includes('index.js')) {
    errors.push(`${platform}: the source map does not list index.js`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(
      `${platform}: ${bytecodeBytes} bytes of bytecode exceed the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
  return errors;
};

if (require.main === module) {
  const bundles = PLATFORMS.map(buildBundle);
  for (const {platform, bytecodeBytes} of bundles) {
    console.log(`${platform} bytecode: ${formatSize(bytecodeBytes)}`);
  }
  const errors = bundles.flatMap(listBundleErrors);
  errors.forEach((error) => console.error(error));
  process.exitCode = errors.length > 0 ? 1 : 0;
}

module.exports = {listBundleErrors};
