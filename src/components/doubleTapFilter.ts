import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '../theme/tokens';

export interface Tap {
  /** Identifies the control that received the tap. */
  target: object;
  x: number;
  y: number;
  timestamp: number;
}

// Module state, because the two taps can be on different screens or in different modals.
let lastAcceptedTap: Tap | null = null;

/**
 * Returns true if `tap` is the second half of a double tap whose first half replaced the control
 * at that position, as Save does with Log setback. Repeated taps on one control are intended.
 */
export function isMisdirectedDoubleTap(previousTap: Tap, tap: Tap): boolean {
  return (
    tap.target !== previousTap.target &&
    Math.abs(tap.timestamp - previousTap.timestamp) < DOUBLE_TAP.intervalMs &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP.distance
  );
}

/** Records the tap on `target` and returns true, unless it is a misdirected double tap. */
export function acceptTap(
  target: object,
  { nativeEvent, timeStamp }: GestureResponderEvent,
): boolean {
  const { pageX: x, pageY: y } = nativeEvent;
  // A press from a screen reader or a keyboard has no position.
  if (!x && !y) return true;

  const tap = { target, x, y, timestamp: timeStamp };
  if (lastAcceptedTap && isMisdirectedDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}
