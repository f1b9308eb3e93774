const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const PRODUCTION_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NODE_COMPATIBLE_FILES = [
  'src/{api,csv,database,matching,photos,printing,scanning,sync}/**/*.ts',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])';
const WEB_BRANCH_SELECTOR = 'BinaryExpression[left.property.name="OS"][right.value="web"]';
const INJECTION_MESSAGE =
  'Pass development and browser behaviour in from dev/ through AppServices.';

module.exports = defineConfig([
  globalIgnores([
    'server',
    'ios',
    'android',
    'dev/public',
    '**/dist',
    '**/.expo',
    '**/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      // TypeScript reports these, and bench/ resolves packages that `npm ci` does not install.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: INJECTION_MESSAGE },
        { name: 'window', message: INJECTION_MESSAGE },
        { name: 'document', message: INJECTION_MESSAGE },
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'NODE_ENV', message: INJECTION_MESSAGE },
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: WEB_BRANCH_SELECTOR, message: INJECTION_MESSAGE },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './App.tsx', './src', './modules'],
              from: ['./bench', './dev', './e2e', './server', './test'],
            },
            { target: './src/components', from: ['./src/database', './src/screens'] },
          ],
        },
      ],
    },
  },
  {
    files: NODE_COMPATIBLE_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'This directory must run under Node without React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{components,screens}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(drizzle-orm|@react-native-|expo-(camera|document-picker|file-system|haptics|image-|linking|print|secure-store|sharing|sqlite))',
              allowTypeImports: true,
              message: 'Use a hook or a service from AppServices.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
]);
