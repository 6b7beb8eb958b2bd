function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.js', `<rootDir>/tests/**/*.test.${platform}.js`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first render in a file compiles much of React Native.
  testTimeout: 120_000,
};
