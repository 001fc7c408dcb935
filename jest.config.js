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

/** Directories under test/ whose subjects have no React Native import. */
const NODE_TEST_DIRECTORIES =
  'contract|faults|i18n|repositories|simulation|store|sync|themes|utils';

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

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper,
};

const createPhoneProject = (platform, testOptions) => ({
  ...sharedOptions,
  ...testOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.js'],
});

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/@(${NODE_TEST_DIRECTORIES})/**/*.test.js`],
};

// Screens have no platform branch except the back button, so they run under one preset.
const iosProject = createPhoneProject('ios', {
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: [`<rootDir>/test/(${NODE_TEST_DIRECTORIES})/`, '\\.android\\.test\\.'],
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
