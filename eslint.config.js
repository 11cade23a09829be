const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

// A directory imports only from directories later in this list.
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/providers',
  'src/lib',
  'src/services',
  'src/core',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

const boundaryZones = [
  { target: ['app', 'src', 'index.tsx'], from: ['dev', 'tests'] },
  { target: [...LAYERS, 'src/theme', 'src/i18n', 'src/AppRoot.tsx'], from: 'src/platform' },
  { target: 'src/platform', from: ['app', 'src/components', 'src/hooks', 'src/lib'] },
  { target: 'src/core', from: ['src/i18n', 'src/theme'] },
];

const restrictedImports = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'lodash', message: 'Import lodash/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<name>.' },
];

// An edge-to-edge Android window does not resize for the keyboard. Screen, TextField and Sheet
// handle that between them, so other code builds on those.
const keyboardImports = [
  {
    name: 'react-native',
    importNames: ['TextInput', 'KeyboardAvoidingView', 'Modal'],
    allowTypeImports: true,
    message: 'Use TextField inside a Screen or a Sheet, or use ConfirmDialog.',
  },
  { name: '@gorhom/bottom-sheet', message: 'Use Sheet, which sets the keyboard props.' },
];

// Node and Chromium have these, so no test would notice them.
const propertiesMissingOnPhone = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'throwIfAborted' },
].map((entry) => ({ ...entry, message: "React Native's runtime lacks it." }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'artifacts', 'test-results', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      // tsc checks these; the ESLint versions parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: ['src/components/ui/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...restrictedImports, ...keyboardImports] }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...propertiesMissingOnPhone] },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-native*'],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
