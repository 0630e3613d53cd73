jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// The first render in a file loads most of React Native, which takes seconds on a cold cache.
jest.setTimeout(60_000);
require('@testing-library/react-native').configure({asyncUtilTimeout: 10_000});
