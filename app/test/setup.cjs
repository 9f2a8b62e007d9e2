/* global jest */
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

// The timeout only stops a hung test.
configure({ asyncUtilTimeout: 20_000 });
