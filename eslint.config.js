const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/*.shots.*', '**/testing/**'];

/** Each folder of app/src, and the folders that it may import. */
const LAYERS = {
  navigation: ['screens', 'features', 'layouts', 'components', 'stores', 'domain', 'ports'],
  screens: ['features', 'layouts', 'components', 'stores', 'services', 'domain', 'ports'],
  features: ['layouts', 'components', 'stores', 'services', 'domain', 'ports'],
  layouts: ['components'],
  components: ['domain', 'ports'],
  stores: ['services', 'storage', 'domain', 'ports'],
  services: ['storage', 'domain', 'ports'],
  storage: ['domain', 'ports'],
  native: ['domain', 'ports'],
  domain: ['ports'],
  ports: [],
};

const src = (path) => `./app/src/${path}`;
const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: src(layer),
    from: Object.keys(LAYERS)
      .filter((other) => other !== layer && !allowed.includes(other))
      .map(src),
    message: `${layer}/ may import only: ${allowed.join(', ')}.`,
  })),
  ...readdirSync(`${__dirname}/app/src/screens`).map((area) => ({
    target: src(`screens/${area}`),
    from: src('screens'),
    except: [area],
    message: 'What two areas share belongs in components/ or features/.',
  })),
  {
    target: src('lib'),
    from: Object.keys(LAYERS).map(src),
    message: 'lib/ knows nothing of the app.',
  },
  {
    target: src('stores/*.store.ts'),
    from: src('stores/*.store.ts'),
    message: 'Stores are independent.',
  },
  {
    target: src('*.{ts,tsx}'),
    from: src('native/**'),
    message: 'Only entry points import native/.',
  },
  {
    target: ['./app', './server', './contract'],
    from: ['./dev', './e2e', './bench'],
    message: 'This code ships.',
  },
];

const DEVICE_MODULES = [
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-status-bar',
  '@notifee/*',
  '@kingstinct/*',
  '@react-native-community/*',
  'react-native-health-connect',
  'react-native-pdf',
  'react-native-quick-*',
  'react-native-view-shot',
  'node:*',
];

/** Node and Chromium have these, so no test would notice that a phone doesn't. */
const NOT_IN_HERMES = [
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...[
    'toSorted',
    'fromAsync',
    'withResolvers',
    'throwIfAborted',
    'toWellFormed',
    'isWellFormed',
    'isSubsetOf',
    'toArray',
    'formatRange',
  ].map((property) => ({ property })),
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'Locale', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((rule) => ({ ...rule, message: 'Hermes lacks it.' }));

module.exports = defineConfig([
  globalIgnores([
    'test-results',
    'screenshots',
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/public/sqlite',
    '**/uniwind-types.d.ts',
  ]),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      // Otherwise the search for cycles parses every dependency, even with `ignoreExternal`.
      'import/ignore': ['node_modules'],
    },
    rules: {
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: {
        project: ['tsconfig.json', 'server/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/native/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': [
        'error',
        'Buffer',
        'window',
        'document',
        'fetch',
        'crypto',
        '__DEV__',
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native', 'heroui-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the one part you need: the whole package bloats the bundle.',
          })),
          patterns: [{ group: DEVICE_MODULES, message: 'Reach the device through a port.' }],
        },
      ],
    },
  },
]);
