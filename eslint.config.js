const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PURE_DIRECTORIES = [
  'drawing',
  'geometry',
  'materials',
  'plan',
  'rules',
  'site',
  'text',
  'utils',
];
/** Pure modules of the other directories in lib/. */
const PURE_MODULES = [
  'jobs/schema.ts',
  'packet/permit/schema.ts',
  'packet/schema.ts',
  'packet/sectionList.ts',
];
const PURE_PATHS = [...PURE_DIRECTORIES, ...PURE_MODULES];
const PURE_PACKAGES = ['cheap-ruler', 'nanoid', 'zod'];
const PURITY_MESSAGE =
  'Pure code imports no React, Expo or storage: only PURE_PATHS and PURE_PACKAGES.';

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
              target: ['./app', './components', './lib', './index.tsx', './app.config.ts'],
              from: ['./dev', './test'],
            },
            {
              target: PURE_PATHS.map((path) => `./lib/${path}`),
              from: './lib',
              except: PURE_PATHS,
              message: PURITY_MESSAGE,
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
    files: [`lib/{${PURE_DIRECTORIES}}/**`, `lib/{${PURE_MODULES}}`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: `^(?![.]|@/|${PURE_PACKAGES.join('|')})`, message: PURITY_MESSAGE }],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
