import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec,screenshots}.{ts,tsx}'];
const HERMES_FILES = ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'sessionStorage', 'location', 'indexedDB'];
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

export default defineConfig(
  globalIgnores(['**/generated/', '**/dist/', '**/.expo/', '.data/', 'dev/preview/public/', 'test-results/']),
  {
    files: ['apps/mobile/**', 'dev/preview/**'],
    extends: [expoConfig],
    // The compiler and dependency-cruiser already resolve every import.
    rules: {
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  tseslint.configs.strict,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'vitest.config.ts', 'apps/mobile/testing/**'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/only-throw-error': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    // Jest's module factories and CommonJS configuration files cannot use import statements.
    files: ['apps/mobile/**/*.test.{ts,tsx}', 'apps/mobile/testing/**', '**/*.cjs', '{apps/mobile,dev/preview}/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...BROWSER_GLOBALS, 'Temporal', 'Buffer'].map((name) => ({ name, message: 'Hermes does not have it.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: 'Hermes does not have it.' })),
        { property: 'formatToParts', message: 'Hermes on iOS does not have it.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Put the difference behind a Platform interface.',
        },
      ],
    },
  },
);
