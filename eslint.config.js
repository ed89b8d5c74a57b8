const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Lowest layer first. A layer imports only from the layers before it. */
const LAYERS = [
  ['scoring'],
  ['services'],
  ['store'],
  ['constants', 'utils', 'contexts'],
  ['hooks'],
  ['components'],
  ['app'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(index + 1).flat()),
  message: 'Imports point one way; see docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'wear/android', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './wear', './test'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/scoring/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', '../*'] }],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
]);
