import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'App/jest/**'];

const WORKSPACE_PATTERNS = {
  app: '^@app(/|$)|^@avdar/app|/App/',
  backoffice: '^@avdar/backoffice|/backoffice/src',
  database: '^@avdar/database|/database/src',
  dev: '^@avdar/dev|^[./]+dev/',
  domain: '^@avdar/domain|/domain/src',
  server: '^@avdar/server|/server/src',
};

/** Limits the source under `directory` to imports from `allowedWorkspaces`. */
const restrictImports = (directory, allowedWorkspaces) => ({
  files: [`${directory}/**`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: Object.entries(WORKSPACE_PATTERNS)
          .filter(([workspace]) => !allowedWorkspaces.includes(workspace))
          .map(([workspace, regex]) => ({
            regex,
            caseSensitive: true,
            message: `${directory} must not import the ${workspace} workspace.`,
          })),
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'App/android', 'App/ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react', '^@?\\w'],
            ['^@avdar/'],
            ['^@app(/|$)'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['App/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    // Metro, Babel and Jest load their configuration as CommonJS.
    files: ['App/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { 'max-lines': ['error', { max: 450, skipBlankLines: true }] },
  },
  { files: ['**/*.generated.ts'], rules: { 'max-lines': 'off' } },
  restrictImports('App', ['app', 'domain']),
  restrictImports('packages/domain', ['domain']),
  restrictImports('packages/database', ['database']),
  restrictImports('packages/server', ['server', 'database', 'domain']),
  restrictImports('packages/backoffice', ['backoffice', 'database', 'domain']),
);
