const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PURE_DIRECTORIES = 'drawing,geometry,materials,plan,rules,site,text,utils';

module.exports = defineConfig([
  globalIgnores(['.artifacts', '**/.expo', '**/dist', 'server', 'lib/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc reports the same errors without parsing every imported package again.
      'import/namespace': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './lib', from: ['./app', './components'] },
            { target: './components', from: './app' },
            {
              target: ['./app', './components', './lib', './index.tsx'],
              from: ['./dev', './test'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components,dev,lib}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [`lib/{${PURE_DIRECTORIES}}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react|expo|zustand|@react-native|@/lib/(api|services|storage|theme|jobs/(?!schema)))',
              message: 'Pure directories import no React, Expo or storage.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
