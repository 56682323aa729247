// Packages that ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  'expo',
  '@expo',
  '@noble',
  '@reduxjs',
  'cborg',
  'immer',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'suncalc',
  'uuid',
  'yocto-queue',
];

const baseProject = {
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  // cborg exports only an "import" condition, which Jest does not resolve.
  moduleNameMapper: {'^cborg$': '<rootDir>/node_modules/cborg/cborg.js'},
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

const reactNativeProject = {
  ...baseProject,
  preset: 'jest-expo/ios',
  transform: {'\\.mjs$': 'babel-jest'},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/mocks/screenSetup.js',
  ],
};

const matchTests = (...directories) =>
  directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`);

// Tests that depend on local time expect this zone, which has daylight saving.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  testTimeout: 240000,
  projects: [
    {
      ...baseProject,
      displayName: 'unit',
      testMatch: matchTests(
        '__tests__/lighting',
        '__tests__/controller',
        '__tests__/simulator',
        '__tests__/storage',
        '__tests__/reports',
        '__tests__/redux',
      ),
    },
    {
      ...reactNativeProject,
      displayName: 'screens',
      setupFilesAfterEnv: ['<rootDir>/mocks/screenTimers.js'],
      testMatch: matchTests('__tests__/acceptance', '__tests__/views'),
    },
    {
      ...reactNativeProject,
      displayName: 'native',
      testMatch: matchTests('__tests__/native'),
    },
    {
      ...baseProject,
      displayName: 'emulators',
      testMatch: matchTests('__tests__/firebase', '__tests__/functions'),
    },
    {
      ...baseProject,
      displayName: 'browser',
      testMatch: matchTests('e2e'),
    },
  ],
};
