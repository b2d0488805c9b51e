import 'react-native-gesture-handler/jestSetup';
import { AppState, NativeModules } from 'react-native';
import { expoModules } from './expo-modules';
import { legacyModules } from './legacy-modules';

Object.assign(globalThis.expo.modules, expoModules);
for (const [name, value] of Object.entries(legacyModules)) {
  Object.defineProperty(NativeModules, name, { value });
}
AppState.currentState = 'active';

jest.mock('react-native-nitro-modules', () => jest.requireActual('./nitro'));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('react-native-pdf', () => 'Pdf');
// Under Jest, Reanimated would look for a browser's sensors.
jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  const sensor = actual.makeMutable({ x: 0, y: -9.8, z: 0 });
  return { __esModule: true, ...actual, useAnimatedSensor: jest.fn(() => ({ sensor })) };
});

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@lodev09/react-native-true-sheet/reanimated', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/reanimated/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Only Metro compiles the stylesheet, so here every theme colour is the same.
jest.mock('../../../app/global.css', () => ({}));
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (name) => (Array.isArray(name) ? name.map(() => '#808080') : '#808080'),
}));
