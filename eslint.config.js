// Lint rules, and the lines between layers: screens → stores → services, and any of them → core.

import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const banned = (regex, message) => ({ regex, message });
const TOOLING = banned('(^|/)(dev|test)/', 'Nothing that ships imports dev/ or test/.');
const PLATFORM = banned('^(@?react|@?expo|@?firebase|node:)|/app/', 'core is pure.');
const SERVICES = banned('/services/|^firebase', 'Screens reach services through a store.');
const VIEWS = banned('/(screens|components|navigation)/', 'Imports run from screens downward.');
const STORES = banned('/stores/', 'A service does not know the stores.');

const REACT_NATIVE_GLOBALS = {
  process: 'readonly',
  requestAnimationFrame: 'readonly',
  cancelAnimationFrame: 'readonly',
};

const layer = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
});

export default [
  { ignores: ['**/dist/', '.local/', '**/.expo/', '**/*.generated.js'] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } } },
    settings: {
      'import/ignore': ['node_modules/(?!@andon/)'],
      'import/resolver': { node: { extensions: ['.js', '.native.js', '.web.js'] } },
    },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['*.js', 'app/*.config.js', '{dev,functions,test}/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.web.js', '{dev,test}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**', 'dev/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { ...globals['shared-node-browser'], ...globals.commonjs, ...REACT_NATIVE_GLOBALS },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  layer(['app/**', 'functions/**']),
  layer(['app/src/{screens,components,navigation}/**'], SERVICES),
  layer(['app/src/stores/**'], VIEWS),
  layer(['app/src/services/**'], VIEWS, STORES),
  layer(['core/**'], PLATFORM),
  {
    files: ['core/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core is given the time.' },
      ],
    },
  },
];
