const FIREBASE_TEST_PATTERN = '\\.firebase\\.test\\.ts$';

const nodeProject = {
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/functions'],
  transform: {'\\.tsx?$': '<rootDir>/dev/jest/transformTypeScript.js'},
};

module.exports = {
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
