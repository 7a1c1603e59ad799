const ROOT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

/** Screen tests (`*.test.tsx`) run once per platform preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.tsx'],
    // A `*.android.test.tsx` file covers behaviour that only Android has.
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.tsx$'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupScreenTests.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.js',
      ...ROOT_ALIAS,
      // Metro bundles the sources of these two; their compiled builds contain no worklets.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first render of a suite compiles the whole app when the transform cache is cold.
  testTimeout: 120_000,
  // A worker's heap grows with each screen suite, so it is restarted at this size.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{constants,src,modules,plugins,dev,tests}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/print/'],
      moduleNameMapper: ROOT_ALIAS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
