const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'domain',
  'utils',
  'constants',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const TOOLING_FILES = [...TOOLING_DIRECTORIES.map((name) => `${name}/**`), '**/__tests__/**'];
const NODE_FILES = ['*.config.js', 'plugins/**', ...TOOLING_FILES];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: 'components', from: ['store', 'services'] },
  { target: [...LAYERS, 'App.js', 'index.js'], from: TOOLING_DIRECTORIES },
];

// Node has these, so no test would notice that Hermes does not.
const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'toReversed', 'toSpliced', 'throwIfAborted'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
];

module.exports = defineConfig([
  { ignores: ['dist/', 'screenshots/', 'test-results/', '**/.expo/'] },
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] } },
  {
    ignores: NODE_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['domain/*.js', 'utils/*.js', 'services/recallClient.js', 'services/openFda.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  { files: NODE_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
