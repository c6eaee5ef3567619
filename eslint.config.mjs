import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];

const TIMER_GLOBALS = ['setTimeout', 'setInterval'].map((name) => ({
  name,
  message: 'JavaScript timers do not fire without an Activity. Use Clock.startTimer or Scheduler.',
}));

const HERMES_MESSAGE = 'Node and Chromium have this, but Hermes on Android is not known to.';

const BROWSER_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'WebAssembly',
  'window',
  'Worker',
].map((name) => ({ name, message: HERMES_MESSAGE }));

const BROWSER_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const BROWSER_METHODS = {
  AbortSignal: ['throwIfAborted'],
  Array: ['toSorted'],
  DateTimeFormat: ['formatRange'],
  Set: ['isDisjointFrom', 'isSubsetOf', 'isSupersetOf', 'symmetricDifference'],
  String: ['isWellFormed', 'toWellFormed'],
  Uint8Array: ['toBase64', 'toHex'],
};

const BROWSER_PROPERTIES = [
  ...Object.entries(BROWSER_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
  ...Object.values(BROWSER_METHODS).flatMap((methods) => methods.map((property) => ({ property }))),
  ...['difference', 'intersection', 'union'].map((property) => ({ property, allowObjects: ['z'] })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const BROWSER_SYNTAX = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"], MemberExpression[object.callee.property.name="matchAll"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    selector:
      'Property[key.name=/^(animation(Name|Duration)|backdropFilter|backgroundImage|grid(Auto|Column|Row|Template)\\w+|overflow[XY]|textOverflow|transition(Property|Duration)|whiteSpace|word(Break|Wrap))$/], Property[key.name="position"][value.value=/^(fixed|sticky)$/]',
    message: "Expo's types accept this style, but it works only in a browser.",
  },
];

const LOCAL_TIME_MESSAGE = 'Hermes caches the time zone. Use Clock and scheduler/local-time.';

export default defineConfig(
  globalIgnores(['android', '**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // tsc reports these, and the import plugin parses all of node_modules to repeat the check.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...TIMER_GLOBALS],
      'no-restricted-properties': ['error', ...BROWSER_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ...BROWSER_SYNTAX,
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Use Clock.getNowMs.',
        },
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length!=1]',
          message: LOCAL_TIME_MESSAGE,
        },
        {
          selector:
            'CallExpression[callee.property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$/]',
          message: LOCAL_TIME_MESSAGE,
        },
        {
          selector: 'MemberExpression[object.name="Platform"][property.name=/^(OS|select)$/]',
          message: 'Put platform differences behind an interface in src/platform.',
        },
      ],
    },
  },
  {
    // Design-system components run only under an Activity, and the picker library takes Date values.
    files: ['src/ui/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-syntax': ['error', ...BROWSER_SYNTAX],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [i18next.configs['flat/recommended']],
  },
  // A fake implements an asynchronous interface with values that it already holds.
  { files: ['dev/fake-platform/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  { files: TEST_FILES, extends: [configs.disableTypeChecked] },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
