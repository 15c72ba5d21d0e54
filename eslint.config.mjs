import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** A layer may import only the layers that follow it. */
const LAYERS = ['screens', 'components', 'hooks', 'services', 'platform', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const DEVICE_MODULES = {
  regex:
    '^(expo-(?!linear-gradient|navigation-bar|status-bar)|@kingstinct/|@sentry/|@react-native-community/|@react-native-async-storage/|react-native-(health-connect|webview))',
  message: 'Only src/platform imports device-service modules.',
};
const BARREL_MODULES = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale|firebase/firestore)$',
  allowTypeImports: true,
  message: 'Import a subpath: this entry point adds hundreds of kB to the bundle.',
};
const REACT_MODULES = { regex: '^react(-native|-i18next)?$', message: 'This layer has no React.' };
const FIREBASE_MODULES = { regex: '^firebase', message: 'Access Firebase through src/services.' };

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/build', 'functions/lib', '**/.expo', 'android', 'ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { process: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { includeTypes: true, ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './functions', './index.ts'],
              from: ['./dev', './staff', './tests'],
            },
            { target: './src', from: './functions' },
            { target: './staff', from: ['./dev', './tests'] },
            { target: './staff', from: './src', except: ['./domain', './i18n', './theme'] },
            { target: './functions', from: './src', except: ['./domain', './theme/colors.ts'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES] },
  },
  restrictImports(['src/**'], [DEVICE_MODULES, BARREL_MODULES, FIREBASE_MODULES]),
  restrictImports(['src/platform/**'], [BARREL_MODULES, FIREBASE_MODULES]),
  restrictImports(['src/services/**'], [DEVICE_MODULES, BARREL_MODULES, REACT_MODULES]),
  restrictImports(
    ['src/domain/**'],
    [DEVICE_MODULES, BARREL_MODULES, REACT_MODULES, FIREBASE_MODULES],
  ),
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }],
    },
  },
);
