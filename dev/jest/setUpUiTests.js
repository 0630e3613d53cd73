jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// The preset ends each native animation from a real timer, after which the tab navigator updates
// its state at an arbitrary point of a test. No test depends on the end of a native animation.
require('react-native').NativeModules.NativeAnimatedModule.startAnimatingNode.mockReset();

// The first render in a file loads most of React Native, which takes seconds on a cold cache.
jest.setTimeout(60_000);
require('@testing-library/react-native').configure({asyncUtilTimeout: 10_000});
