const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jsxAccessibility = require('eslint-plugin-jsx-a11y');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory imports only from the directories before it in its list. */
const LAYERS = {
  lib: [
    'utils',
    'geometry',
    'text',
    'theme',
    'model',
    'site',
    'plan',
    'rules',
    'materials',
    'drawing',
    'services',
    'storage',
    'api',
    'pdf',
    'permit',
    'formFill',
    'packet',
    'jobs',
  ],
  components: [
    'ui',
    'navigation',
    'plan',
    'about',
    'sources',
    'lookup',
    'jobs',
    'archive',
    'rules',
    'materials',
    'lot',
    'plot',
    'permit',
    'quote',
    'packet',
  ],
};

const PURE_DIRECTORIES = LAYERS.lib
  .slice(0, LAYERS.lib.indexOf('services'))
  .filter((name) => name !== 'theme');
const PURE_PACKAGES = ['cheap-ruler', 'nanoid', 'zod'];
const PURITY_MESSAGE =
  'Pure code imports no React, Expo or storage: only PURE_DIRECTORIES and PURE_PACKAGES.';

const NON_TEXT_PARENT = ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])';
const STRING = ':matches(Literal[value=type(string)], TemplateLiteral)';
const BARE_TEXT_SELECTORS = [
  // JSX drops whitespace only if it includes a line break.
  `${NON_TEXT_PARENT} > JSXText[value=/\\S|^ +$/]`,
  `${NON_TEXT_PARENT} > JSXExpressionContainer > ${STRING}`,
  `${NON_TEXT_PARENT} > JSXExpressionContainer > :matches(LogicalExpression, ConditionalExpression) > ${STRING}`,
];

const matchElement = (namePattern) => `JSXOpeningElement[name.name=/^(${namePattern})$/]`;
const matchAttribute = (namePattern) => `:has(> JSXAttribute[name.name=/^(${namePattern})$/])`;
const HAS_LABEL = matchAttribute('aria-label|accessibilityLabel');
const HAS_GROUP_ROLE = ':has(> JSXAttribute[value.value=/^(radiogroup|tablist|toolbar|list)$/])';

/** eslint-plugin-react-native-a11y does not support ESLint 9, and jsx-a11y knows only the DOM. */
const ACCESSIBILITY_RESTRICTIONS = [
  {
    selector: `${matchElement('Image')}:not(${matchAttribute('aria-label|aria-hidden')})`,
    message: 'Give an Image aria-label or aria-hidden. An empty alt makes it focusable.',
  },
  {
    selector: `${matchElement('View|Image|Row|Column|Svg')}${HAS_LABEL}:not(${matchAttribute('accessible')}, ${HAS_GROUP_ROLE})`,
    message: 'VoiceOver reads the label of a view only if the view is `accessible`.',
  },
  {
    selector: `${matchElement('Pressable|Touchable[A-Z].*|View|Text')}${matchAttribute('onPress')}:not(${matchAttribute('role|accessible')})`,
    message: 'Use Touchable, which has a role and a label.',
  },
  {
    selector: 'JSXAttribute[name.name="allowFontScaling"][value.expression.value=false]',
    message: 'Text follows the system size. Limit it with maxFontSizeMultiplier.',
  },
];

/** What TypeScript's ES2023 and DOM libraries declare, but a phone's runtime lacks. */
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const MISSING_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];
const RUNTIME_MESSAGE = 'Hermes lacks it, although Jest and the browser preview have it.';

function listLayerZones(root) {
  const layers = LAYERS[root];
  const unlistedNames = readdirSync(join(__dirname, root), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !layers.includes(entry.name))
    .map((entry) => entry.name);
  if (unlistedNames.length > 0) throw new Error(`LAYERS.${root} does not list: ${unlistedNames}`);
  return layers.map((name, index) => ({
    target: `./${root}/${name}`,
    from: `./${root}`,
    except: layers.slice(0, index + 1),
    message: `${root}/${name} imports only from the directories before it in LAYERS.`,
  }));
}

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
            ...Object.keys(LAYERS).flatMap(listLayerZones),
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
    files: ['{app,components,lib}/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: RUNTIME_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: RUNTIME_MESSAGE })),
      ],
    },
  },
  {
    files: ['{app,components,dev,lib}/**/*.tsx'],
    plugins: { 'jsx-a11y': jsxAccessibility },
    settings: { 'jsx-a11y': { components: { Pressable: 'div', Touchable: 'div', View: 'div' } } },
    rules: {
      // TypeScript accepts any attribute whose name has a hyphen.
      'jsx-a11y/aria-props': 'error',
      'jsx-a11y/role-has-required-aria-props': 'error',
      // React Native throws on a string that is not inside Text. The browser preview accepts it.
      'no-restricted-syntax': [
        'error',
        ...BARE_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Put text inside <Text>.',
        })),
        ...ACCESSIBILITY_RESTRICTIONS,
      ],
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
              regex: `^(?![.]|@/lib/(?!theme)|${PURE_PACKAGES.join('|')})`,
              message: PURITY_MESSAGE,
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
