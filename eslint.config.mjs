import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SHIPPED_CODE = [
  './App.tsx',
  './index.js',
  './src',
  './server/src',
  './packages/contract/src',
  './packages/infrared/src',
];

/** Files under `target` may not import files under `from`. */
const FORBIDDEN_IMPORTS = [
  { target: SHIPPED_CODE, from: ['./dev', './test', './bench', './scripts'] },
  { target: ['./App.tsx', './index.js', './src'], from: ['./server', './packages/infrared'] },
  { target: ['./server/src', './packages'], from: './src' },
  { target: './packages', from: './server' },
  { target: './packages/contract', from: './packages/infrared' },
  { target: './src/domain', from: ['./src/data', './src/infrastructure', './src/presentation'] },
  { target: './src/data', from: ['./src/infrastructure', './src/presentation'] },
  { target: './src/infrastructure', from: './src/presentation' },
  { target: './src/presentation', from: './src/data' },
  {
    target: ['./src/presentation/screens', './src/presentation/components'],
    from: './src/infrastructure',
  },
  {
    target: ['./App.tsx', './src/presentation', './src/infrastructure/services'],
    from: './src/infrastructure/device',
  },
  {
    target: './server/src/commands',
    from: ['./server/src/scenes', './server/src/schedules', './server/src/missions'],
  },
];

/** Typed and present in browsers, but missing from React Native's runtime. */
const MISSING_ON_PHONES = {
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  AbortSignal: ['any', 'timeout'],
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'test-results', '**/node_modules']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', '{src,server/src,packages/*/src,dev,scripts,bench}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.node.json',
          'tsconfig.json',
          'dev/tsconfig.json',
          'dev/web/tsconfig.json',
        ],
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Stores and services are closures, so their methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['*.config.js', '**/*.cjs', 'test/app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', '{src,packages/contract/src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...Object.entries(MISSING_ON_PHONES).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property })),
        ),
      ],
    },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
);
