const reactNativeConfig = require('@react-native/eslint-config/flat');

const FRAMEWORK_PACKAGES = [
  'react',
  'react-native*',
  '@react-native*/*',
  'expo*',
  'react-redux',
  '@reduxjs/*',
  'firebase',
  'firebase/*',
];

// The directories that each directory of src/ may import, besides itself.
const ALLOWED_IMPORTS = {
  assets: [],
  lighting: [],
  controller: ['lighting'],
  simulator: ['controller', 'lighting'],
  reports: ['lighting'],
  storage: ['lighting'],
  firebase: ['lighting'],
  native: [],
  redux: [
    'controller',
    'simulator',
    'storage',
    'firebase',
    'reports',
    'lighting',
  ],
  views: ['assets', 'redux', 'controller', 'lighting'],
};
const FRAMEWORK_FREE_LAYERS = [
  'lighting',
  'controller',
  'simulator',
  'reports',
];

const restrictImports = (files, directories, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./|\\./src/)+(${directories.join('|')})/`,
            message: 'See "Import direction" in docs/architecture.md.',
          },
          {
            regex: '^(\\.\\.?/)+dev/',
            message: 'The release must build without dev/.',
          },
          ...packages.map((name) => ({
            regex: `^${name.replaceAll('*', '.*')}$`,
            message: 'This directory must run in plain Node.',
          })),
        ],
      },
    ],
  },
});

const layerRules = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) =>
  restrictImports(
    [`src/${layer}/**`],
    Object.keys(ALLOWED_IMPORTS).filter(
      (other) => other !== layer && !allowed.includes(other),
    ),
    FRAMEWORK_FREE_LAYERS.includes(layer) ? FRAMEWORK_PACKAGES : [],
  ),
);

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', '**/.expo/', '**/node_modules/']},
  ...reactNativeConfig,
  {
    languageOptions: {
      globals: {
        Buffer: 'readonly',
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
        performance: 'readonly',
        structuredClone: 'readonly',
      },
    },
    rules: {
      curly: 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    // Wire formats and colours are defined in bits.
    files: ['{src,__tests__}/{controller,simulator}/**', '{dev,benchmarks}/**'],
    rules: {'no-bitwise': 'off'},
  },
  {
    files: ['mocks/**', 'e2e/**'],
    languageOptions: {
      globals: Object.fromEntries(
        [
          'jest',
          'expect',
          'beforeAll',
          'afterAll',
          'beforeEach',
          'afterEach',
        ].map((name) => [name, 'readonly']),
      ),
    },
  },
  ...layerRules,
  restrictImports(['App.js'], ['native']),
  restrictImports(['index.js'], ['views']),
];
