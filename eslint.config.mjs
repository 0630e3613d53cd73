import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEV = {regex: '(^|/)dev/', message: 'Release code does not import dev/.'};
const REACT_NATIVE = {
  regex: 'react-native|^react$|/phone[A-Z]|\\.api$',
  message: 'domain/ and core/ run in plain Node and use service interfaces only.',
};
const HERMES_MESSAGE = 'Hermes does not implement this.';

function forbidLayers(...layers) {
  return {regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`, message: 'Imports run one way.'};
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEV, ...patterns]}]},
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'functions/lib', '.cache', '.dev-data', 'test-results']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'Buffer', 'crypto', 'structuredClone'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: HERMES_MESSAGE},
        {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE},
      ],
    },
  },
  restrictImports(['index.js', 'src/**', 'functions/src/**'], []),
  restrictImports(['src/components/**', 'src/hooks/**'], [forbidLayers('screens')]),
  restrictImports(['src/services/**'], [forbidLayers(...UI_LAYERS, 'core')]),
  restrictImports(['src/core/**'], [REACT_NATIVE, forbidLayers(...UI_LAYERS)]),
  restrictImports(
    ['src/domain/**'],
    [REACT_NATIVE, forbidLayers(...UI_LAYERS, 'core', 'services')],
  ),
);
