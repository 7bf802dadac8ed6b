import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Gesture Handler asks for the UI runtime at import, and Jest has none.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: jest.fn(),
}));

setUpTests();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
