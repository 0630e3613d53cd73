module.exports = {
  displayName: 'ui',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.tsx'],
};
