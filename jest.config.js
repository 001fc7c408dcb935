import { readFileSync } from 'node:fs';

const { paths } = JSON.parse(
  readFileSync(new URL('jsconfig.json', import.meta.url), 'utf8'),
).compilerOptions;

const moduleNameMapper = {
  ...Object.fromEntries(
    Object.entries(paths).map(([alias, [target]]) => [
      `^${alias.replace('*', '(.*)')}$`,
      target.replace('./', '<rootDir>/').replace('*', '$1'),
    ]),
  ),
  // The React Native build of axios uses the preset's stubbed network and never reaches a server.
  '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
};

/** The tests whose subjects have no React Native import. */
const NODE_TEST_PATTERNS = [
  '**/test/@(contract|faults|i18n|repositories|simulation|store|sync|themes|utils)/**/*.test.js',
  '**/test/combined/faults.test.js',
];

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@fortawesome/react-native-fontawesome',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
].join('|');

/** Libraries' files that Node runs as they are, and that take Babel long to read. */
const COMMONJS_PATTERNS = [
  '/node_modules/.+/lib/commonjs/.+\\.js$',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/@react-native/babel-preset/',
];

/** Transpiles as a phone's bundle is: for Hermes, and with only the Paper components in use. */
const createTransform = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
      plugins: ['react-native-paper/babel'],
    },
  ],
});

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper,
  // These run the files of faults/ and screens/ in one process. `npm test` ignores those two instead.
  testPathIgnorePatterns: ['/test/combined/'],
};

const createPhoneProject = (platform, testOptions) => ({
  ...sharedOptions,
  ...testOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: createTransform(platform),
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES})`, ...COMMONJS_PATTERNS],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.js'],
});

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  transform: createTransform(),
  testMatch: NODE_TEST_PATTERNS,
};

// Screens have no platform branch except the back button, so they run under one preset.
const iosProject = createPhoneProject('ios', {
  testMatch: [
    '<rootDir>/test/**/*.test.{js,jsx}',
    ...NODE_TEST_PATTERNS.map((pattern) => `!${pattern}`),
    '!**/*.android.test.*',
  ],
});

const androidProject = createPhoneProject('android', {
  testMatch: [
    '<rootDir>/test/adapters/**/*.test.{js,jsx}',
    '<rootDir>/test/**/*.android.test.{js,jsx}',
  ],
});

export default {
  projects: [nodeProject, iosProject, androidProject],
  // The default leaves a core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // A worker's heap grows with each file, and Jest force-exits one that takes 500 ms to release it.
  workerIdleMemoryLimit: '512MB',
  // The first test of a file also pays for transpiling React Native on a cold cache.
  testTimeout: 60_000,
};
