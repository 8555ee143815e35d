const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = [
  'app.tsx',
  'navigation',
  'features',
  'components',
  'hooks',
  'providers',
  'store',
  'services',
  'lib',
  'domain',
  'types',
  'constants',
];

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} must not import a higher layer.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}/**`,
  from: `./src/features/!(${feature})/**`,
  except: ['**/src/features/*/index.ts'],
  message: 'Import another feature through its index.ts.',
}));

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './benchmarks'],
  message: 'The release must build without development and test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.cache',
    'android',
    'ios',
    'server/.venv',
    'src/lib/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      // TypeScript reports these faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { property: 'groupBy', message: 'Hermes does not implement groupBy.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain functions receive the current time as a parameter.',
        },
      ],
    },
  },
]);
