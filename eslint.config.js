const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory imports only from the directories after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'stores', 'live', 'api', 'utils', 'constants'];
const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];
const NODE_FILES = ['*.config.js', 'dev/*.config.js', 'dev/start.js', 'scripts/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports follow the order ${LAYERS.join(' > ')}.`,
}));

const boundaryZones = [
  { target: LAYERS, from: 'services', message: 'Only the entries import services/. Use useDependencies().' },
  {
    target: [...LAYERS, 'services', 'index.js'],
    from: ['dev', 'test', 'e2e', 'scripts', 'server'],
    message: 'The release bundle must not depend on development tooling or on the server.',
  },
];

// Metro bundles every module that a package's root re-exports.
const barrelImports = ['date-fns', 'date-fns-tz', '@expo/vector-icons', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    message: `Import from a subpath of ${name}, so that the bundle omits the rest.`,
  }),
);

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'api/generated/',
    'dev/public/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...boundaryZones] },
      ],
    },
  },
  {
    ignores: [...TEST_FILES, ...NODE_FILES],
    rules: { 'no-restricted-imports': ['error', ...barrelImports] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ['dev/**', 'scripts/**', 'e2e/**'], rules: { 'no-console': 'off' } },
  // A Playwright fixture calls a parameter named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
