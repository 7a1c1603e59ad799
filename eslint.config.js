const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PURE_DIRECTORIES = [
  'src/tape',
  'src/entitlement',
  'src/sharing',
  'src/tracklist',
  'src/matching',
  'src/artwork',
  'src/jcard',
];

/** A layer may import only from itself and from the layers after it. */
const LAYERS = [
  ['src/startup'],
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/actions'],
  ['src/stores'],
  ['src/streaming', 'src/storage'],
  ['src/services'],
  PURE_DIRECTORIES,
  ['src/theme', 'src/i18n', 'constants', 'src/utils'],
];

const PRODUCT_PATHS = ['index.ts', 'app', 'constants', 'src', 'modules', 'plugins'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'This import runs against the dependency direction in docs/architecture.md.',
  })),
  {
    target: LAYERS.flat(),
    from: ['src/device', 'modules'],
    message: 'Only the entry points import device services. Use Services.',
  },
  {
    target: 'src/device',
    from: LAYERS.slice(0, -3).flat(),
    message: 'Device services import only service types and the layers below them.',
  },
  {
    target: PRODUCT_PATHS,
    from: ['dev', 'tests', 'benchmarks'],
    message: 'Product code must not import development code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];
const MISSING_HERMES_GLOBALS = ['crypto', 'Buffer', 'Iterator'];
const MISSING_HERMES_SYNTAX = [
  // The regular expression `v` flag.
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as `map.values().filter(…)`.
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'ios', 'android', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
    },
  },
  {
    files: ['index.ts', '{app,constants,src,modules,dev}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/scripts/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: [...PURE_DIRECTORIES, 'constants', 'src/utils'].map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|nativewind|zustand|i18next)',
              message: 'Pure directories run in plain Node and take labels as arguments.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
