const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}', 'dev/browser/{scenes,flows}/**'];

// A layer imports only from layers listed after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['operations', 'api', 'demo', 'services'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) => ({
    target: `./src/${directory}`,
    // Every layer may read the route types.
    from: [
      'App.*',
      'navigation/!(routes.ts)',
      ...LAYERS.slice(0, layerIndex)
        .flat()
        .map((name) => `${name}/**`),
    ].map((path) => `./src/${path}`),
  })),
);

const boundaryZones = [
  { target: ['./src', './index.ts'], from: './dev' },
  { target: ['./src/!(services)/**', './src/App.tsx'], from: './src/services/native' },
  { target: './src/domain', from: ['./src/theme', './src/i18n', './node_modules'] },
];

const hermesRestrictions = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
    property,
    message: 'Not supported on Hermes. Copy the array first.',
  })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property, message: 'Not supported on Hermes.' }),
  ),
  ...['Object', 'Map'].map((object) => ({
    object,
    property: 'groupBy',
    message: 'Not supported on Hermes.',
  })),
  { property: 'formatToParts', message: 'Not implemented by Hermes on iOS.' },
  { property: 'localeCompare', message: 'Too slow on Hermes. Compare precomputed sort keys.' },
];

const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*)$/]',
  message: 'Colour literals belong in src/theme.',
};
const textLiterals = [
  'JSXText[value=/[A-Za-z]/]',
  'JSXAttribute[name.name=/^(label|title|placeholder|accessibilityLabel|accessibilityHint)$/] > Literal',
].map((selector) => ({ selector, message: 'User-visible text belongs in src/i18n.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'no-restricted-syntax': ['error', colorLiteral, ...textLiterals],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
]);
