/* global beforeEach, clearInterval, clearTimeout, jest, setInterval, setTimeout */
const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

globalThis.fetch = globalThis.nodeFetch;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A native build embeds app.json, from which expo-linking reads the link scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: require('../app.json').expo },
}));

// The native module keeps the last deep link until it is cleared.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => globalThis.linkingUrl,
  clearInitialURL() {
    globalThis.linkingUrl = null;
  },
}));

// The timeout only stops a hung test.
configure({ asyncUtilTimeout: 20_000 });

// An unmounted query starts a five-minute garbage collection timer, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Responses from the real server update state at any time, so they cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
