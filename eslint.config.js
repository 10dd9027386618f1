const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const FEATURES = ['sampling', 'scatter', 'guess', 'coverage', 'power', 'saved'].map(
  (name) => `components/${name}`,
);
// Each layer imports only from later ones, and folders in one layer do not import one another.
const STACK = [
  ['app'],
  FEATURES,
  ['components/shell'],
  ['stores'],
  ['services'],
  ['config'],
  ['models'],
  ['stats'],
];
const TOOLKIT = [['components/plot'], ['components/ui'], ['theme'], ['utils']];

const forbid = (target, folders) =>
  folders.filter((from) => from !== target).map((from) => ({ target: `src/${target}`, from: `src/${from}` }));
const oneWay = (layers) =>
  layers.flatMap((layer, depth) =>
    layer.flatMap((folder) => forbid(folder, layers.slice(0, depth + 1).flat())),
  );

const zones = [
  ...oneWay(STACK),
  ...oneWay(TOOLKIT),
  ...TOOLKIT.flat().flatMap((folder) => forbid(folder, STACK.flat())),
  ...forbid('stats', TOOLKIT.flat()),
  ...['models', 'services'].flatMap((folder) => forbid(folder, ['components', 'theme'])),
];

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', 'android', 'ios', 'bench/out', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Colours live in theme/colours.json.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes, the engine on phones, lacks this function.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', '@react-native-async-storage/async-storage'] },
  },
  { files: ['*.js', 'tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
