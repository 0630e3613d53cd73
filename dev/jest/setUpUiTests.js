jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// Animations run on real timers, and would update React state at arbitrary points of a test. Here
// each jumps to its end value. Only a JavaScript-driven one reports its end, since the tab navigator
// answers the end of its native one with another timer.
function createInstantAnimation(value, {toValue, useNativeDriver}) {
  return {
    start(onEnd) {
      value.setValue(toValue);
      if (!useNativeDriver) {
        onEnd?.({finished: true});
      }
    },
    stop() {},
    reset() {},
  };
}

const {Animated} = require('react-native');
Animated.spring = createInstantAnimation;
Animated.timing = createInstantAnimation;

// The first render in a file loads most of React Native, which takes seconds on a cold cache.
jest.setTimeout(60_000);
require('@testing-library/react-native').configure({asyncUtilTimeout: 10_000});
