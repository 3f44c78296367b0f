const APP_TEST_PATTERNS = ['<rootDir>/test/acceptance/*.test.js', '<rootDir>/**/*.device.test.js'];
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: APP_TEST_PATTERNS,
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['./test/setup/common.js', './test/setup/nativeModules.js'],
});

module.exports = {
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/__tests__/*.test.js', '!**/*.device.test.js'],
      setupFilesAfterEnv: ['./test/setup/common.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
