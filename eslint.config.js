const eslint = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const { readdirSync } = require('node:fs');

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['features', 'components', 'domain', 'theme', 'i18n', 'utils'],
  store: ['features', 'domain', 'i18n', 'utils'],
  features: ['components', 'domain', 'theme', 'i18n', 'utils', 'assets'],
  database: ['domain', 'utils'],
  components: ['theme', 'i18n', 'utils'],
  domain: ['utils'],
  services: ['utils'],
  i18n: ['utils'],
  theme: [],
  utils: [],
};

/** A feature may import only those listed before it, so features cannot form a cycle. */
const FEATURE_ORDER = [
  'core',
  'backup',
  'customField',
  'pairing',
  'replacement',
  'sheet',
  'task',
  'runSheet',
  'prize',
  'accounts',
  'message',
  'car',
  'competition',
  'settings',
  'group',
  'participant',
  'roster',
  'reception',
  'hub',
];

const featureZones = readdirSync(`${__dirname}/src/features`).map(feature => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [
    feature,
    ...FEATURE_ORDER.filter((_name, index) => index < FEATURE_ORDER.indexOf(feature)),
  ].map(name => `./${name}`),
  message: 'A feature imports only those before it in FEATURE_ORDER.',
}));

const importZones = [
  ...featureZones,
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowed].map(name => `./${name}`),
  })),
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './scripts'] },
  { target: './index.js', from: './src', except: ['./services'] },
  { target: './App.js', from: './src/services' },
  { target: './dev', from: './src', except: ['./database', './assets'] },
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  'react-native-change-icon',
  'react-native-html-to-pdf',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-share',
];

const NETWORK_MESSAGE = 'The app makes no network call.';
const HERMES_MESSAGE = 'Hermes lacks this API. Node has it, so Jest would hide the crash.';
const SERVICE_MESSAGE = 'Only src/services/ touches the device. Use useServices().';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const networkGlobals = NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE }));
const networkProperties = NETWORK_GLOBALS.map(property => ({ property, message: NETWORK_MESSAGE }));

const nodeOnlyGlobals = ['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(name => ({
  name,
  message: HERMES_MESSAGE,
}));
const nodeOnlyProperties = [
  ...['toSorted', 'formatRange', 'formatToParts'].map(property => ({ property })),
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/', 'vendor/'] },
  eslint.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...networkGlobals, ...nodeOnlyGlobals],
      'no-restricted-properties': ['error', ...networkProperties, ...nodeOnlyProperties],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'Property[key.name=/^(fontSize|borderRadius|(row|column)?[gG]ap|(margin|padding)[A-Za-z]*)$/] > Literal[value>0]:not([id.name="typography"] *)',
          message: 'Use a value from src/theme/tokens.js.',
        },
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'maxLength interrupts Japanese and Chinese composition. Validate in the schema.',
        },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...DEVICE_LIBRARIES.map(name => ({ name, message: SERVICE_MESSAGE })),
        ...['es-toolkit', 'es-toolkit/object'].map(name => ({
          name,
          message:
            'This entry point is large and uses APIs that Hermes lacks. Import es-toolkit/array, /math or /object/<name>.',
        })),
        { name: 'react-native', importNames: ['Linking', 'Share'], message: SERVICE_MESSAGE },
      ],
    },
  },
  {
    // React Native reads file: and content: URLs through its request API, without the network.
    files: ['src/services/readLocalFile.js'],
    rules: { 'no-restricted-globals': ['error', ...nodeOnlyGlobals] },
  },
  { files: ['src/services/logError.js'], rules: { 'no-console': 'off' } },
  {
    files: ['dev/**', 'scripts/**', 'test/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.es2021 } },
  },
  {
    files: ['dev/**', 'test/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
];
