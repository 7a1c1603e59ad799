import 'expo-router/testing-library';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// The router's testing library replaces Reanimated with a stub. Drag tests need the real one.
jest.dontMock('react-native-reanimated');
setUpTests();

// `measure` returns null under Jest, which gives a swipeable row no distance to open.
jest.mock('react-native-reanimated/lib/module/platformFunctions/measure', () => ({
  measure: () => ({ pageX: 0 }),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock('../../node_modules/@expo/ui/src/jetpack-compose/colors', () => ({
  ...jest.requireActual('../../node_modules/@expo/ui/src/jetpack-compose/colors'),
  getMaterialColors: () => ({}),
  useMaterialColors: () => ({}),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// A warning fails its test. A test that expects one replaces the mock's implementation.
afterEach(() => {
  // react-native-draggable-flatlist causes this one.
  const isExpected = (message) => message.startsWith('InteractionManager has been deprecated');
  expect(consoleMessages.splice(0).filter((message) => !isExpected(message))).toEqual([]);
});
