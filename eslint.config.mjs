import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/datetimepicker',
  '@react-native-documents/*',
  'react-native-config',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-libsodium',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-share',
];

const MOBILE_IMPORT_PATHS = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
    allowTypeImports: true,
  },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Alert and Modal render above the lock cover. Use showDialog.',
  },
];

const restrictImports = (directory, forbiddenPackages, paths = []) => ({
  files: [`${directory}/**/*.{ts,tsx}`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths,
        patterns: [
          {
            group: forbiddenPackages,
            message: `${directory} may not import this; see docs/architecture.md.`,
          },
          {
            group: ['@withal/dev', '@withal/test', '**/dev/**', '**/test/**'],
            message: 'Production code imports nothing from dev/ or test/.',
          },
          {
            group: ['@withal/*/*/*', '../**/{common,core,mobile,server}/src'],
            message: "Import another package through a domain's index.ts.",
          },
        ],
      },
    ],
  },
});

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesRestrictions = {
  files: ['platform/{common,core,mobile}/src/**/*.{ts,tsx}'],
  ignores: TEST_FILES,
  rules: {
    'no-console': 'error',
    'no-restricted-globals': [
      'error',
      ...[
        'Buffer',
        'Iterator',
        'TextDecoder',
        'crypto',
        'document',
        'localStorage',
        'process',
        'structuredClone',
        'window',
      ].map((name) => ({ name, message: HERMES_MESSAGE })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Uint8Array', property: 'fromBase64' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'Segmenter' },
      ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
        message: 'Hermes has no iterator helpers. Spread into an array first.',
      },
    ],
  },
};

export default defineConfig(
  globalIgnores(['.cache', 'test-results', 'platform/mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'func-style': ['error', 'expression'],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{platform/mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{platform,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  hermesRestrictions,
  restrictImports('platform/common/src', ['@withal/*', 'node:*', 'react*']),
  restrictImports('platform/core/src', [
    '@withal/mobile',
    '@withal/server',
    'node:*',
    'react*',
  ]),
  restrictImports('platform/server/src', ['@withal/core', '@withal/mobile']),
  restrictImports(
    'platform/mobile/src',
    ['@withal/server', 'kysely', 'node:*', '**/native/*', ...DEVICE_LIBRARIES],
    MOBILE_IMPORT_PATHS,
  ),
  restrictImports(
    'platform/mobile/src/native',
    ['@withal/server', 'kysely', 'node:*'],
    MOBILE_IMPORT_PATHS,
  ),
);
