// Each layer may import only the layers that follow it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'providers'],
  ['redux'],
  ['services'],
  ['translations'],
  ['domain'],
  ['constants'],
];

const INJECTED_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-documents/picker',
  'react-native-date-picker',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-localize',
  'react-native-restart',
  'react-native-share',
];

const FRAMEWORK_LIBRARIES = [
  'react',
  'react-native',
  'react-redux',
  '@reduxjs/toolkit',
];

const TEST_FILES = ['**/*.test.js', 'tests/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const GLOBALS_MISSING_IN_HERMES = ['structuredClone', 'TextDecoder', 'crypto'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const COMMON_IMPORT_PATTERNS = [
  {group: ['**/dev/**'], message: 'App code must not import dev/.'},
  {
    group: ['moment/locale/*'],
    message: 'A moment locale changes the digits of stored dates.',
  },
];

function createImportRule(higherLayers, libraries) {
  const layerPatterns = higherLayers.map(layer => ({
    // Route names are shared by the navigators and the screens.
    group: [`@${layer}/*`, `../**/${layer}/*`, '!@navigation/routes'],
    message: `src/${layer} is a higher layer. See docs/architecture.md.`,
  }));
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: libraries,
        patterns: [...COMMON_IMPORT_PATTERNS, ...layerPatterns],
      },
    ],
  };
}

const layerOverrides = LAYERS.flatMap((layers, layerIndex) =>
  layers.map(layer => ({
    files: [`src/${layer}/**`],
    excludedFiles: TEST_FILES,
    rules: createImportRule(LAYERS.slice(0, layerIndex).flat(), [
      ...INJECTED_LIBRARIES,
      ...(layer === 'domain' ? FRAMEWORK_LIBRARIES : []),
    ]),
  })),
);

module.exports = {
  root: true,
  env: {es2022: true},
  parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
  plugins: ['import', 'react-native'],
  extends: [
    'eslint:recommended',
    'plugin:react/recommended',
    'plugin:react/jsx-runtime',
    'plugin:react-hooks/recommended',
  ],
  ignorePatterns: ['android/', 'ios/', 'build/', '!.*.js'],
  settings: {react: {version: 'detect'}},
  globals: {
    atob: 'readonly',
    btoa: 'readonly',
    clearTimeout: 'readonly',
    console: 'readonly',
    Intl: 'readonly',
    performance: 'readonly',
    setTimeout: 'readonly',
  },
  rules: {
    curly: 'error',
    eqeqeq: 'error',
    'import/no-duplicates': 'error',
    'no-nested-ternary': 'error',
    'no-shadow': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'prefer-const': 'error',
    'react/prop-types': 'off',
  },
  overrides: [
    {
      files: ['src/**', 'App.js', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({
            name,
            message: 'The app makes no network request.',
          })),
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE},
          {object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE},
          {property: 'formatRange', message: HERMES_MESSAGE},
        ],
      },
    },
    {files: ['index.js'], rules: createImportRule([], [])},
    {files: ['App.js'], rules: createImportRule([], INJECTED_LIBRARIES)},
    ...layerOverrides,
    {files: TEST_FILES, env: {jest: true, node: true}},
    {
      files: ['dev/**', 'tests/browser/**', 'tests/screenshots/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['.*.js', '*.config.js', 'benchmarks/**', 'scripts/**'],
      env: {node: true},
    },
  ],
};
