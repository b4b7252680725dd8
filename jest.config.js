const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'color[^/]*',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/support/setupMocks.js'],
  transform: {
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
});

// These directories test code that does not import React Native, so one platform covers them.
const PLATFORM_INDEPENDENT_TESTS = '<rootDir>/test/(database|domain|i18n|native|utils)/';

module.exports = {
  testTimeout: 60000,
  maxWorkers: '100%',
  // Each screen test file loads the whole app, and a worker does not release all of it.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios'),
    { ...createProject('android'), testPathIgnorePatterns: [PLATFORM_INDEPENDENT_TESTS] },
  ],
};
