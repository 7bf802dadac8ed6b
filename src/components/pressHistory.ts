/** What the user pressed last. It is module state, because one press history spans all modals. */
import type { RefObject } from 'react';
import type { GestureResponderEvent, HostInstance } from 'react-native';

import { DOUBLE_TAP } from '../theme/tokens';

type ControlRef = RefObject<HostInstance | null>;

let lastPressedRef: ControlRef = { current: null };
let lastTap: { ref: ControlRef; x: number; y: number; timestamp: number } | null = null;

/** Returns the ref of the control that was pressed last, to which an overlay returns focus. */
export function getLastPressedRef(): ControlRef {
  return lastPressedRef;
}

export function recordPress(ref: ControlRef): void {
  lastPressedRef = ref;
}

/**
 * Returns false for the second tap of a double tap if the first one put another control under the
 * finger, as Save does above Log setback. Repeated taps on one control are always accepted.
 */
export function acceptTap(
  ref: ControlRef,
  { nativeEvent, timeStamp }: GestureResponderEvent,
): boolean {
  const { pageX: x, pageY: y } = nativeEvent;
  // A press from a screen reader or a keyboard has no position.
  if (!x && !y) return true;

  const isMisdirected =
    lastTap !== null &&
    lastTap.ref !== ref &&
    Math.abs(timeStamp - lastTap.timestamp) < DOUBLE_TAP.intervalMs &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.distance;
  if (!isMisdirected) lastTap = { ref, x, y, timestamp: timeStamp };
  return !isMisdirected;
}
