const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Imports run down these lists only, which also rules out cycles between topics. */
const FEATURES = [
  'shell', 'library', 'settings', 'backup', 'import', 'editor', 'chart', 'fingerings', 'playlists', 'sounds', 'dock',
  'recordings', 'export', 'share', 'player', 'measure-grid', 'practice', 'style-prefs', 'packs', 'songs', 'preferences',
];
const LAYERS = [
  'app', ...FEATURES.map((topic) => `features/${topic}`), 'components', 'hooks', 'constants',
  'lib/state', 'lib/device', 'lib/formats', 'lib/sampler', 'lib/band', 'lib/music',
].map((folder) => `./src/${folder}`);

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'checks/**'];
const JEST_GLOBALS = ['jest', 'test', 'it', 'describe', 'expect', 'beforeEach', 'afterEach', 'beforeAll', 'afterAll'];
const readOnly = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist/', 'assets/bank/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  {
    rules: {
      quotes: ['error', 'single', { avoidEscape: true }],
      // TypeScript checks these, and the plugin would parse every imported package to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })) },
      ],
    },
  },
  {
    files: ['src/lib/{music,band,sampler,formats}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'tamagui', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use seededRandom.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: readOnly(['__dirname', 'Buffer']) } },
  { files: TESTS, languageOptions: { globals: readOnly(JEST_GLOBALS) } },
]);
