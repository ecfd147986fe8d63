require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The package's own entry point for its mock loads a second copy of Reanimated, from source.
jest.mock('react-native-reanimated/mock', () => require('react-native-reanimated/lib/module/mock'));

// expo-router/testing-library mocks Reanimated on import; the bottom sheet needs the actual module.
require('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

function ignoreConsoleMessage(method, text) {
  const log = console[method];
  console[method] = (message, ...details) => {
    if (!String(message).includes(text)) log(message, ...details);
  };
}

// Under Jest, ReanimatedSwipeable is loaded precompiled and views have no native handle.
ignoreConsoleMessage('error', 'Some of the callbacks in the gesture are worklets');
ignoreConsoleMessage('warn', "Couldn't find the scrollable node handle id");
