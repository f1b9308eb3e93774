import js from '@eslint/js';
import vitest from '@vitest/eslint-plugin';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist', 'data'] },
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  { languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } } },
  {
    files: ['src/**/*.ts', 'dev/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/require-await': 'off',
      'no-restricted-properties': [
        'error',
        { object: 'database', property: 'transaction', message: 'Use runTransaction.' },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+(dev|test|src)/',
              message: 'Production code imports nothing from dev/, test/ or the app.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/**/*.ts'],
    extends: [vitest.configs.recommended],
    settings: { vitest: { vitestImports: [/fixtures\.js$/] } },
    rules: {
      // A Vitest fixture must destructure its context, even when it uses none of it.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'vitest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect'] }],
    },
  },
  { rules: { 'max-lines': ['error', 300], eqeqeq: 'error' } },
);
