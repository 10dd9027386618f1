const shared = {
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@react-navigation|nativewind|d3-|internmap|standard-navigation))',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/empty.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

const screensOn = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/nativeSetup.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      // Looking up a global through Jest's sandbox is slow, and the simulations do it millions of times.
      sandboxInjectedGlobals: ['Math', 'Number'],
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      transformIgnorePatterns: shared.transformIgnorePatterns,
      moduleNameMapper: shared.moduleNameMapper,
      setupFiles: ['<rootDir>/tests/support/seedProperties.js'],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
