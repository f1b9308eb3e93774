const { transform, transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const roots = ['src', 'test', 'dev', 'modules'].map((directory) => `<rootDir>/${directory}`);

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also waits for a cold Babel cache.
  testTimeout: 120_000,
  // Each screen test file loads the whole app, so a long-lived worker would exhaust its heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts', '!**/src/services/**'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      roots,
      testMatch: ['**/*.test.tsx', '**/src/services/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    },
  ],
};
