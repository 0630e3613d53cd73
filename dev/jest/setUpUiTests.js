const {format} = require('node:util');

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

// React reports an update outside `act`, a duplicate key and the like only on the console.
const consoleProblems = [];
for (const level of ['error', 'warn']) {
  console[level] = (...args) => consoleProblems.push(new Error(format(...args)).stack);
}
// Defined before the library's own cleanup, which lets timers fire outside `act` before it unmounts.
afterEach(() => {
  require('@testing-library/react-native').cleanup();
  if (consoleProblems.length > 0) {
    throw new Error(`Unexpected console output:\n\n${consoleProblems.splice(0).join('\n\n')}`);
  }
});

// The first render in a file loads most of React Native, which takes seconds on a cold cache.
jest.setTimeout(60_000);
require('@testing-library/react-native').configure({asyncUtilTimeout: 10_000});
