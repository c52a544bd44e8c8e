const DEV_AND_TEST = { group: ['**/dev/**', '**/test/**'], message: 'Shipped code cannot import dev/ or test/.' };
const PLATFORM = { group: ['**/platform/*'], message: 'Only index.js imports adapters; use services.platform.' };
const ALL_ICONS = { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' };
const REDUX_PACKAGES = ['@reduxjs/toolkit', 'react-redux'];
const REACT_PACKAGES = ['react', 'react-native'];

const UI_LAYERS = ['screens', 'components', 'hooks'];
const STATE_LAYERS = ['store', 'actions', 'slices'];

/** Returns an override that bans imports of `bannedLayers` and `bannedPackages` in the `layers` of src/. */
function restrictImports(layers, bannedLayers, bannedPackages = []) {
  const layerPatterns = bannedLayers.map(layer => ({
    group: [`../**/${layer}/**`],
    message: 'Imports point one way; see docs/architecture.md.',
  }));
  return {
    files: layers.map(layer => `src/${layer}/**`),
    excludedFiles: ['*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ALL_ICONS, ...bannedPackages], patterns: [DEV_AND_TEST, PLATFORM, ...layerPatterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { performance: 'readonly' },
  ignorePatterns: ['android/', 'ios/', 'server/', '/screenshots/', 'test-results/', 'build/', '*.d.ts'],
  rules: {
    curly: ['error', 'multi-line'],
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    'prefer-const': 'error',
  },
  overrides: [
    restrictImports(['**'], []),
    restrictImports(['components', 'hooks'], ['screens']),
    restrictImports(['actions'], UI_LAYERS),
    restrictImports(['slices'], [...UI_LAYERS, 'actions']),
    restrictImports(['api'], [...UI_LAYERS, ...STATE_LAYERS], REDUX_PACKAGES),
    restrictImports(['wallet'], [...UI_LAYERS, ...STATE_LAYERS, 'api'], [...REDUX_PACKAGES, ...REACT_PACKAGES]),
    restrictImports(
      ['ethereum', 'utils'],
      [...UI_LAYERS, ...STATE_LAYERS, 'api', 'wallet'],
      [...REDUX_PACKAGES, ...REACT_PACKAGES],
    ),
    {
      // APIs that browsers have and Hermes or React Native lacks or implements incorrectly.
      files: ['src/**', './index.js'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'structuredClone',
          'TextDecoder',
          'URL',
          'URLSearchParams',
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ],
      },
    },
    { files: ['dev/**', 'test/**', '*.test.js', './*.js'], env: { node: true } },
    { files: ['dev/preview/**', 'dev/console/**', 'test/e2e/**', 'test/screenshots/**'], env: { browser: true } },
    {
      // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
      files: ['test/e2e/**', 'test/screenshots/**'],
      rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
