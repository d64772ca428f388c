const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

/** Each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'workflows', 'data', 'services', 'i18n', 'theme', 'lib'];
const DEVELOPMENT_DIRECTORIES = ['./dev', './test', './e2e', './bench', './scripts'];
const toLayerPaths = (layers) => layers.map((layer) => `./src/${layer}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toLayerPaths(LAYERS.slice(0, index + 1)),
  })),
  { target: './server', from: './src', except: ['./lib'] },
  { target: './src', from: './server' },
  { target: ['./src', './server', './index.ts'], from: DEVELOPMENT_DIRECTORIES },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const ITERATOR_HELPER_NAMES = '/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/';
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const RESTRICTED_SYNTAX = [
  {
    selector:
      'Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right).*)$/]',
    message: 'Use start and end, which mirror in right-to-left layouts.',
  },
  {
    selector:
      'JSXElement > JSXExpressionContainer > Literal, JSXFragment > JSXExpressionContainer > Literal, JSXText[value=/\\S/]',
    message: 'Text comes from the translations and goes inside AppText.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    selector: `MemberExpression[property.name=${ITERATOR_HELPER_NAMES}] > CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']`,
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
];

const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  allowTypeImports: true,
  message: 'Use AppText, AppTextInput or ConfirmDialog.',
};
const ICON_BARREL_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel import bundles every icon.',
};
const PLATFORM_IMPORTS = {
  regex: '^(@?react|@?expo)($|[-/])',
  message: 'This layer does not depend on React or Expo.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'screenshots']),
  expoConfig,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      // The type check covers these, and they parse every imported package.
      ...Object.fromEntries(
        ['namespace', 'named', 'default', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
          `import/${rule}`,
          'off',
        ]),
      ),
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': ['error', 'crypto', 'Buffer', '__DEV__'],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-imports': ['error', { paths: [RAW_TEXT_IMPORT, ICON_BARREL_IMPORT] }],
    },
  },
  { files: ['src/components/ui/{AppText,AppTextInput}.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/{lib,i18n,data,workflows}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [PLATFORM_IMPORTS] }] },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
