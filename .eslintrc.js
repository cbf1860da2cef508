const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const toSourcePaths = names => names.map(name => `./src/${name}`);
const VIEW_LAYERS = toSourcePaths(['screens', 'navigation', 'components']);
const STATE_LAYERS = toSourcePaths(['features', 'storage', 'sync', 'runtime']);

const screensDirectory = path.join(__dirname, 'src/screens');
const screenAreas = fs.existsSync(screensDirectory) ? fs.readdirSync(screensDirectory) : [];

const LAYER_ZONES = [
  {
    target: './src/models',
    from: [...VIEW_LAYERS, ...STATE_LAYERS, ...toSourcePaths(['hooks', 'context'])],
    message: 'Models are pure rules. Imports point one way: screens, features, models.',
  },
  {
    target: STATE_LAYERS,
    from: VIEW_LAYERS,
    message: 'Imports point one way: screens, features, models.',
  },
  {
    target: toSourcePaths(['components', 'hooks', 'context', 'services', 'theme', 'utils']),
    from: './src/screens',
    message: 'Shared code cannot depend on a screen.',
  },
  ...screenAreas.map(area => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
    message: 'Screen areas do not import each other. Move shared parts to src/components.',
  })),
  {
    target: ['./src/*', './src/!(services)/**/*', './src/services/api', './dev', './e2e'],
    from: './src/services/native',
    message: 'Only index.js imports the native adapters. Use the Services interface.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './e2e'],
    message: 'Code that ships cannot import development code.',
  },
];

const restrictGlobals = (names, message) => names.map(name => ({name, message}));
const restrictProperties = (object, properties, message) =>
  properties.map(property => ({object, property, message}));

// Node and Chromium have all of these, so no test would notice that the phone lacks them.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const PHONE_GLOBALS = [
  ...restrictGlobals(
    ['structuredClone', 'TextDecoder', 'Buffer', 'crypto', 'Iterator'],
    HERMES_MESSAGE,
  ),
  ...restrictGlobals(
    ['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'indexedDB'],
    'This exists only in a browser.',
  ),
];
const PHONE_PROPERTIES = [
  {property: 'toSorted', message: HERMES_MESSAGE},
  {property: 'formatToParts', message: 'Hermes on iOS lacks it for Intl.NumberFormat.'},
  ...restrictProperties('Object', ['groupBy'], HERMES_MESSAGE),
  ...restrictProperties('Map', ['groupBy'], HERMES_MESSAGE),
  ...restrictProperties('Array', ['fromAsync'], HERMES_MESSAGE),
  ...restrictProperties(
    'Intl',
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    HERMES_MESSAGE,
  ),
];
const PHONE_SYNTAX = [
  {
    selector:
      "Property[key.name='notation'][value.value='compact'], Property[key.name='signDisplay']",
    message: 'Hermes on iOS does not support this Intl.NumberFormat option.',
  },
  {
    selector:
      'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
      "[callee.object.callee.object.name!='Object']" +
      '[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|toArray)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector:
      "BinaryExpression[left.property.name='OS'][right.value='web'], " +
      "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'The app has no browser-only branch. Hand in a stand-in from dev/.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ScrollView|FlashList)$/]' +
      ":not(:has(JSXAttribute[name.name='keyboardShouldPersistTaps'], JSXSpreadAttribute))",
    message:
      'Set keyboardShouldPersistTaps="handled". Otherwise the first tap only closes the keyboard, ' +
      'even in a sheet that the list renders.',
  },
  {
    selector: "JSXOpeningElement[name.name='Rect'] > JSXAttribute[value.value=/%$/]",
    message: 'Android keeps the first size of a percentage shape. Use the units of a viewBox.',
  },
  {
    selector: "Property[key.name='freezeOnBlur'], ImportSpecifier[imported.name='enableFreeze']",
    message: 'React retries frozen tabs without end once their Redux state changes.',
  },
];
const PHONE_IMPORTS = {
  paths: [
    'react-dom',
    'react-native-web',
    {
      name: 'react-native',
      importNames: ['KeyboardAvoidingView'],
      message: 'It ignores a keyboard that is already open. Use Screen, Sheet or KeyboardSafeArea.',
    },
  ],
  patterns: [
    {
      group: ['xlsx', '**/workbook'],
      message: 'xlsx is slow to evaluate. Load models/export/workbook with import() on first use.',
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['*.gen.ts', '/android', '/ios', '/build', '/server', '/test-results'],
  reportUnusedDisableDirectives: true,
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'import/no-duplicates': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'no-warning-comments': 'error',
    'no-restricted-properties': [
      'error',
      ...restrictProperties('jest', ['mock', 'doMock'], 'Hand in a stand-in from dev/ instead.'),
      ...restrictProperties('test', ['only', 'fixme'], 'Every test runs.'),
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', destructuredArrayIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['src/**', 'dev/**', 'e2e/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {'import/no-restricted-paths': ['error', {basePath: __dirname, zones: LAYER_ZONES}]},
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': ['error', ...PHONE_GLOBALS],
        'no-restricted-imports': ['error', PHONE_IMPORTS],
        'no-restricted-properties': ['error', ...PHONE_PROPERTIES],
        'no-restricted-syntax': ['error', ...PHONE_SYNTAX],
      },
    },
    {
      files: ['src/models/export/workbook.ts'],
      rules: {'no-restricted-imports': ['error', {paths: PHONE_IMPORTS.paths}]},
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {selector: 'Program', message: 'src/ has no web file. Hand in a stand-in from dev/.'},
        ],
      },
    },
    {files: ['./*.js'], env: {node: true}},
  ],
};
