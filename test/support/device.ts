/** The events that the operating system sends, and the calls that it receives. */
import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  useColorScheme,
} from 'react-native';

import { getModal, queryModal } from './elements';
import { advanceTime } from './renderApp';

const LIST_SIZE = { width: 390, height: 10_000 };
const LIST_BATCH_COUNT = 4;
const LIST_BATCH_INTERVAL_MS = 50;

/** Calls each listener that the mock `addEventListener` received for `eventName`. */
async function emitEvent(addEventListener: unknown, eventName: string, value: unknown) {
  const { calls } = (addEventListener as jest.Mock).mock;
  await act(() => {
    for (const [name, listener] of calls) if (name === eventName) listener(value);
  });
  await advanceTime(0);
}

export function setAppState(appState: AppStateStatus) {
  return emitEvent(AppState.addEventListener, 'change', appState);
}

export function enableSystemReduceMotion() {
  return emitEvent(AccessibilityInfo.addEventListener, 'reduceMotionChanged', true);
}

/** Takes effect at the next render. */
export function setSystemColorScheme(colorScheme: 'light' | 'dark') {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);
}

/** Android sends Back to the open modal if there is one, and to `BackHandler` otherwise. */
export async function pressAndroidBack() {
  const modal = queryModal();
  if (modal) await fireEvent(modal, 'requestClose');
  else await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

/** Sends VoiceOver's two-finger scrub to the view in the open modal that handles it. */
export async function performEscapeGesture() {
  const [target] = getModal().queryAll((element) => 'onAccessibilityEscape' in element.props);
  if (!target) throw new Error('Expected a view with onAccessibilityEscape in the modal');
  await fireEvent(target, 'accessibilityEscape');
}

/** Reports that the open modal's opening transition has ended. */
export function finishModalTransition() {
  return fireEvent(getModal(), 'show');
}

/** Measures the screen's virtualised list, which renders only its first rows until then. */
export async function fireListLayoutEvent() {
  const [list] = screen.container.queryAll(
    (element) => 'renderItem' in element.props && !isHiddenFromAccessibility(element),
  );
  if (!list) throw new Error('Expected a virtualised list on the screen');
  await fireEvent.layout(list, LIST_SIZE);
  await fireEvent(list, 'contentSizeChange', LIST_SIZE.width, LIST_SIZE.height);
  for (let index = 0; index < LIST_BATCH_COUNT; index += 1) {
    await advanceTime(LIST_BATCH_INTERVAL_MS);
  }
}

/** Returns every message that the screen reader was asked to speak, oldest first. */
export function listAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([text]) => text);
}
