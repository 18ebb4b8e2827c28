const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const tseslint = require('typescript-eslint');
const noDirectoryCycle = require('./scripts/noDirectoryCycle');
const noMutableReadInRender = require('./scripts/noMutableReadInRender');

const UPPER_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'stores'];
const LOWER_LAYERS = ['storage', 'api', 'platform', 'theme', 'utils', 'types'];
const FEATURES = readdirSync(path.join(__dirname, 'src')).filter(
  (directory) => !UPPER_LAYERS.includes(directory) && !LOWER_LAYERS.includes(directory),
);
const LAYERS = [...UPPER_LAYERS.map((name) => [name]), FEATURES, ...LOWER_LAYERS.map((name) => [name])];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const APP_PATHS = ['./index.ts', './App.tsx', './src', './modules'];
const SERVER_PATHS = ['./functions', './media-server'];

const SERVER_LAYERS = [['features', 'cli'], ['data'], ['engines']].map((layer) =>
  layer.map((directory) => `./functions/src/${directory}`),
);

/** `layers` lists groups of paths from the highest to the lowest. */
const createLayerZones = (layers) =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports must point to a lower layer (docs/architecture.md).',
  }));

const importZones = [
  ...createLayerZones(LAYERS.map(toSourcePaths)),
  ...createLayerZones(SERVER_LAYERS),
  {
    target: ['./App.tsx', './dev', ...toSourcePaths(['navigation', 'screens'])],
    from: './src/components',
    except: ['./index.ts'],
    message: 'Import shared components from the index of src/components.',
  },
  {
    target: ['./App.tsx', ...toSourcePaths(LAYERS.flat().filter((name) => name !== 'platform'))],
    from: './src/platform',
    message: 'Only entry points import src/platform; take the adapter from AppDependencies.',
  },
  { target: './domain', from: [...APP_PATHS, ...SERVER_PATHS] },
  { target: APP_PATHS, from: SERVER_PATHS },
  { target: SERVER_PATHS, from: APP_PATHS },
  { target: [...APP_PATHS, ...SERVER_PATHS, './domain'], from: ['./dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
];

const HERMES_MESSAGE = 'Unavailable on Hermes.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    plugins: {
      cuemark: {
        rules: { 'no-directory-cycle': noDirectoryCycle, 'no-mutable-read-in-render': noMutableReadInRender },
      },
    },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
    },
  },
  {
    // These rules concern Metro's inlining of variables, which does not apply to Node code.
    files: ['{functions,media-server,scripts,test,bench}/**', 'dev/scripts/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,domain,functions,media-server,modules,dev}/**/*.{ts,tsx}', 'index.ts', 'App.tsx'],
    languageOptions: {
      parser: tseslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'cuemark/no-mutable-read-in-render': 'error',
    },
  },
  {
    files: ['functions/src/**/*.ts'],
    rules: { 'cuemark/no-directory-cycle': ['error', path.join(__dirname, 'functions/src')] },
  },
  {
    files: ['functions/src/{engines,cli}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(firebase|@google-cloud/)', message: 'Engines import no Firebase module.' }],
        },
      ],
    },
  },
  {
    files: ['{src,domain}/**/*.{ts,tsx}'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'WebAssembly',
          'CompressionStream',
          'DecompressionStream',
          'Worker',
          'process',
          'document',
          'window',
          'localStorage',
        ].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'crypto', property: 'subtle', message: HERMES_MESSAGE },
        ...[
          'Segmenter',
          'RelativeTimeFormat',
          'ListFormat',
          'PluralRules',
          'DisplayNames',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: [...FEATURES, 'services', 'storage', 'api']
      .map((directory) => `src/${directory}/**`)
      .concat('domain/**/*.ts'),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react$|react-native|@react-native|expo|@expo)',
              message: 'Feature logic imports neither React nor Expo; inject an adapter.',
            },
          ],
        },
      ],
    },
  },
]);
