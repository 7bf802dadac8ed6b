const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** For each directory of `src/`, the other directories that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  db: ['domain'],
  services: ['db', 'domain'],
  store: ['db', 'domain', 'services'],
  theme: ['domain'],
  i18n: ['domain'],
  components: ['domain', 'hooks', 'i18n', 'theme'],
  hooks: ['domain', 'services'],
  screens: ['components', 'domain', 'hooks', 'i18n', 'navigation', 'store', 'theme'],
  navigation: ['components', 'domain', 'screens', 'store', 'theme'],
  root: ['components', 'domain', 'hooks', 'i18n', 'navigation', 'screens', 'store', 'theme'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((allowedLayer) => `./${allowedLayer}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const HERMES_REGEX_RULE = {
  selector: 'Literal[regex.pattern=/RGI_Emoji/]',
  message: HERMES_MESSAGE,
};
const RAW_COLOR_RULE = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|black$|white$)/i]',
  message: 'Use a colour role from the theme.',
};
const RAW_STRING_RULES = [
  'JSXText[value=/\\S/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/\\S/]',
  'JSXAttribute[name.name=/(label|title|message|hint|placeholder)$/i] > Literal',
].map((selector) => ({ selector, message: 'Put user-visible text in src/i18n.' }));

const BARREL_IMPORTS = ['date-fns', 'phosphor-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module; the package index enlarges the bundle.',
}));
const BARE_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use Text or TextInput from src/components, which own fonts and scale limits.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.ts', './src'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, BARE_TEXT_IMPORT] }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatRange' },
          { object: 'Array', property: 'fromAsync' },
          ...HERMES_MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', HERMES_REGEX_RULE, RAW_COLOR_RULE, ...RAW_STRING_RULES],
    },
  },
  {
    files: ['src/components/Text.tsx', 'src/components/TextInput.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: ['src/theme/palettes/*.ts'],
    rules: { 'no-restricted-syntax': ['error', HERMES_REGEX_RULE] },
  },
  {
    files: ['src/{db,domain,store}/**/*.ts'],
    ignores: [...TEST_FILES, 'src/store/hooks/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*'],
              message: 'This layer runs without React and Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: ['**/*.test.{ts,tsx}', 'test/**'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
    },
  },
]);
