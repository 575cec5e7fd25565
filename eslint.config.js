import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.demo']),
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.strict],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['mobile/**'], extends: [expo] },
  // The config runs in Node, where no variable has to be inlined.
  { files: ['mobile/app.config.ts'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@delivery-ops/domain',
          importNames: ['spanOfDay'],
          message: "Hermes cannot give a time zone's offset. Use `wallClock`.",
        },
      ],
    },
  },
  // Jest's mock factories cannot use imports.
  { files: ['mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      eqeqeq: 'error',
    },
  },
);
