const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'features', 'providers', 'shared', 'services'];
const FEATURES = readdirSync(path.join(__dirname, 'src/features'));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

/** Modules that need a phone. The browser preview would crash on importing them. */
const PHONE_ONLY_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  'expo-apple-authentication',
  'expo-file-system',
  'expo-intent-launcher',
  'expo-notifications',
  'expo-secure-store',
  'expo-web-browser',
  'react-native-blob-util',
  'react-native-pdf',
  'react-native-share',
];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `src/${layer}`,
    from: [...LAYERS.slice(0, index), 'adapters', 'App.tsx'].map((name) => `src/${name}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'Features navigate to each other by route name.',
  })),
  { target: 'src/adapters', from: ['src/navigation', 'src/features', 'src/providers'] },
  { target: ['src', 'index.ts'], from: ['dev', 'e2e', 'server', 'src/testing'] },
];

const TEXT_PROPS = /^(aria-label|accessibility(Label|Hint)|label|title|subtitle|description|message|placeholder)$/;
const LITERAL_TEXT_MESSAGE = 'User-visible text belongs in src/locales.';

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '**/dist', '**/.expo', 'playwright-report', 'src/shared/api/generated']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // axios and fast-check document their default export's methods.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: LITERAL_TEXT_MESSAGE },
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
          message: LITERAL_TEXT_MESSAGE,
        },
        {
          selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`,
          message: LITERAL_TEXT_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...PHONE_ONLY_MODULES, '**/modules/*'] }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright fixtures call a parameter named use, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
