import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const layer = (name) => `./app/src/${name}`;
const features = readdirSync(new URL(layer('features'), import.meta.url));

/** Imports run shell → features → data → platform, and features use ui. */
const zones = [
  { target: layer('features'), from: layer('shell') },
  { target: layer('data'), from: ['shell', 'features', 'ui'].map(layer) },
  { target: layer('platform'), from: ['shell', 'features', 'data', 'ui'].map(layer) },
  { target: layer('ui'), from: ['shell', 'features', 'data', 'platform'].map(layer) },
  { target: './core', from: ['./app', './cli'] },
  ...features.map((name) => ({
    target: layer(`features/${name}`),
    from: layer('features'),
    except: [`./${name}`],
  })),
];

const deviceModules = {
  message: 'Only platform touches device modules.',
  group: [
    '@dr.pogodin/*',
    '@kingstinct/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-get-random-values',
    'react-native-health-connect',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-notify-kit',
    'react-native-quick-crypto',
    'react-native-share',
    'react-native-zip-archive',
  ],
};

export default ts.config(
  { ignores: ['**/dist/', '**/target/', '**/test-results/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/**', 'app/src/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'no-console': 'error',
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'In core, time is an argument.' },
        { object: 'Math', property: 'random', message: 'In core, randomness is an argument.' },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/platform/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceModules] }] },
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/data/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
