const FIREBASE_TEST_PATTERN = '\\.firebase\\.test\\.ts$';

const nodeProject = {
  testEnvironment: 'node',
  // A lookup of a global is slow inside Jest's sandbox, and the numeric code makes millions.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array'],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/functions'],
  transform: {'\\.(ts|js)$': '<rootDir>/dev/jest/transformTypeScript.js'},
  // Garmin's FIT decoder is published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!@garmin/fitsdk/)'],
};

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  projects: [
    {
      ...nodeProject,
      displayName: 'core',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [FIREBASE_TEST_PATTERN],
      setupFiles: ['<rootDir>/dev/jest/seedPropertyTests.js'],
    },
    {...nodeProject, displayName: 'firebase', testRegex: FIREBASE_TEST_PATTERN},
    require('./dev/jest/uiProject'),
  ],
};
