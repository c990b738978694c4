const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

/** A feature imports `core` and features of lower levels only. */
const FEATURE_LEVELS = [
  ['transit-data', 'profile'],
  ['timetable', 'stations', 'fares', 'map'],
  ['routing', 'search', 'bikes', 'announcements'],
  ['travel', 'routines', 'commutes'],
  ['home', 'planner', 'station-detail', 'lines', 'onboarding', 'settings'],
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '**/*.spec.ts'];

const featureZones = FEATURE_LEVELS.flatMap((features, levelIndex) =>
  features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_LEVELS.slice(0, levelIndex).flat()].map((name) => `./${name}`),
    message: `Feature "${feature}" may import only features below level ${levelIndex + 1}.`,
  })),
);

const layerZones = [
  { target: ['./src', './index.tsx'], from: ['./dev', './tests', './scripts', './benchmarks'] },
  { target: './src/core', from: ['./src/features', './src/bootstrap', './src/app'] },
  { target: './src/features', from: ['./src/bootstrap', './src/app'] },
  // Adapters import native modules; only the entry points may load them.
  {
    target: ['./src/app', './src/features', './src/core/components'],
    from: './src/core/devices/expo',
  },
  {
    target: './src/features/*/domain/**',
    from: ['./src/features/*/data/**', './src/features/*/presentation/**'],
  },
  { target: './src/features/*/data/**', from: './src/features/*/presentation/**' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'dev/public/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // TypeScript checks these, and they parse every imported package.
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
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strict.slice(1)],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the index adds 2.6 MB to the bundle.',
        },
      ],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|zustand|@react-native|@expo|@/core/components)',
              message: 'The domain layer uses no React and no Expo.',
            },
          ],
        },
      ],
    },
  },
]);
