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
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnLoggedError.js'],
  transform: {
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
});

// Every test runs as iOS. These also run as Android.
const ANDROID_TESTS = [
  '{acceptance,platform,services}/*',
  'features/settings/settings',
  'index',
].map(pattern => `<rootDir>/test/${pattern}.test.js`);

module.exports = {
  testTimeout: 60000,
  maxWorkers: '100%',
  // Each screen test file loads the whole app, and a worker does not release all of it.
  workerIdleMemoryLimit: '1GB',
  projects: [createProject('ios'), { ...createProject('android'), testMatch: ANDROID_TESTS }],
};
