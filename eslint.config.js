import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

// What Hermes and React Native provide. A DOM global in app code is a lint error.
const PHONE_GLOBALS = [
  '__DEV__',
  'AbortController',
  'FormData',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

export default [
  { ignores: ['.cache/', '.dev/', 'android/', 'ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'eqeqeq': 'error',
      'max-lines': ['error', 300],
      'no-duplicate-imports': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'],
    plugins: { 'react-native': reactNative },
    languageOptions: {
      globals: Object.fromEntries(PHONE_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: {
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-properties': [
        'error',
        {
          object: 'StyleSheet',
          property: 'absoluteFillObject',
          message: 'It exists only in the browser.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '**/*.cjs', 'server/**/*.js', 'dev/**/*.js', 'test/**/*.{js,jsx}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/browser/**/*.{js,jsx}', 'test/{browser,bench}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/app/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
];
