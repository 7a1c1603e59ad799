import 'expo-router/testing-library';
import { setUpTests } from 'react-native-reanimated';

// The router's testing library replaces Reanimated with a stub. Drag tests need the real one.
jest.dontMock('react-native-reanimated');
setUpTests();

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

beforeEach(() => jest.useFakeTimers());
