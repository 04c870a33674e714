import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEV_IMPORTS = {
  regex: '(^|/)(dev|test|benchmarks)/',
  message: 'Production source never imports dev or test code.',
};
const FIREBASE_IMPORTS = { regex: '^@?firebase/', message: 'Only lib/api/ and services/ import Firebase.' };

function forbidLayers(...layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})/`,
    message: 'Imports go screens → components → hooks → lib → services.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks'];
const REACT_IMPORTS = { regex: '^react$', message: 'lib/ contains no React code.' };

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'dev/functions/lib/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // React Navigation takes its route types through a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // Callable contracts declare `response: void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // TypeScript checks these, and the rules parse every dependency to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Only the app's bundler inlines environment variables.
  { files: ['functions/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  // The functions log through the structured logger.
  { files: ['functions/src/**'], ignores: TEST_FILES, rules: { 'no-console': 'error' } },
  restrictImports('{packages,functions/src}/**/*.ts'),
  restrictImports('apps/gwiji/**/*.{ts,tsx}', FIREBASE_IMPORTS),
  restrictImports('apps/gwiji/screens/**', FIREBASE_IMPORTS, forbidLayers('lib/api')),
  restrictImports('apps/gwiji/components/**', FIREBASE_IMPORTS, forbidLayers('screens', 'lib/api')),
  restrictImports('apps/gwiji/hooks/**', FIREBASE_IMPORTS, forbidLayers('screens', 'components')),
  restrictImports('apps/gwiji/lib/**', FIREBASE_IMPORTS, REACT_IMPORTS, forbidLayers(...UI_LAYERS)),
  restrictImports('apps/gwiji/lib/api/**', REACT_IMPORTS, forbidLayers(...UI_LAYERS)),
  restrictImports('apps/gwiji/services/**', forbidLayers(...UI_LAYERS, 'lib')),
);
