import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

import { HERMES_RESTRICTED_PROPERTIES, HERMES_RESTRICTED_SYNTAX } from './server/eslint.hermes.js';

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'expo-auth-session',
    'expo-background-task',
    'expo-camera',
    'expo-constants',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-linking',
    'expo-localization',
    'expo-secure-store',
    'expo-splash-screen',
    'expo-task-manager',
    'expo-web-browser',
    'react-native-signature-canvas',
    'react-native-webview',
  ],
  message: 'Only src/adapters imports a device library.',
};
const ADAPTERS = {
  regex: '(^@|/)adapters(/|$)',
  message: 'Only the entries and tests import src/adapters. Use the injected adapters.',
};
const DEVELOPMENT_CODE = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|e2e|bench)/',
  message: 'Production code does not import dev/, test/, e2e/ or bench/.',
};
const SERVER_CODE = {
  regex: '^\\.{1,2}/(.*/)?server/',
  message: 'The app imports only server/domain, as @domain/*.',
};
const ICON_INDEX = {
  regex: '^@fortawesome/free-solid-svg-icons$',
  message: 'Import each icon by its own path; the index adds 1 MB to the bundle.',
};
const DATA_LAYER = {
  regex: '(^@|/)(repositories|sync|services)/',
  message: 'Views write through thunks and read through selectors.',
};
const VIEW_LAYER = {
  regex: '^(react|react-native|react-redux)$|^@(components|context|hooks|navigation|screens)/',
  message: 'The data layer has no React import.',
};

const PRODUCTION_RESTRICTIONS = [DEVELOPMENT_CODE, SERVER_CODE, ICON_INDEX];
const APP_RESTRICTIONS = [...PRODUCTION_RESTRICTIONS, DEVICE_LIBRARIES, ADAPTERS];

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig([
  globalIgnores([
    'server/',
    'dist/',
    '.expo/',
    '.dev-data/',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      // Parsing dependencies for their exports makes up most of a lint run.
      'import/ignore': ['node_modules'],
    },
  },
  restrictImports(['App.jsx', 'src/**'], APP_RESTRICTIONS),
  restrictImports(['index.js', 'src/adapters/**'], PRODUCTION_RESTRICTIONS),
  restrictImports(
    ['src/{components,context,hooks,navigation,screens}/**'],
    [...APP_RESTRICTIONS, DATA_LAYER],
  ),
  restrictImports(['src/{repositories,services,store,sync}/**'], [...APP_RESTRICTIONS, VIEW_LAYER]),
  {
    files: ['App.jsx', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'indexedDB',
        'localStorage',
        'location',
        'navigator',
        'sessionStorage',
        'window',
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTED_SYNTAX,
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'src/ is written for the phone. Put browser behaviour in dev/adapters.',
        },
      ],
    },
  },
  {
    files: ['*.config.{js,cjs}', '{bench,dev,e2e,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
    // These rules concern the variables that the bundler inlines, not a Node script's.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright passes each fixture a callback named `use`, and requires a destructuring pattern.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
