import { formatWithOptions } from 'node:util';
import { useColorScheme } from 'react-native';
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

const consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  consoleMessages.push(formatWithOptions({ depth: 0 }, ...values));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useColorScheme).mockReturnValue('light');
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  jest.restoreAllMocks();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
