const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/(server|e2e|dist)/', '<rootDir>/dev/package.json'],
  // ky and Skia's mock are published only as ES modules, so they join the packages that Babel transforms.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(ky/|@shopify/react-native-skia/|'),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/setUpStorage.js', '<rootDir>/test/setUpQueryTimers.js'],
};

function createComponentProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.jsx'],
    testEnvironment: '<rootDir>/test/CanvasKitEnvironment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/test/setUpComponents.js'],
  };
}

module.exports = {
  // The first test of a file also pays for Babel's transform of React Native on a cold cache.
  testTimeout: 180_000,
  // The default leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  projects: [
    { ...sharedConfig, displayName: 'logic', preset: 'jest-expo/ios', testMatch: ['**/*.test.js'] },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
