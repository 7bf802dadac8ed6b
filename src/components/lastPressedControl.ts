/** The control that the user pressed last. It is module state, because it spans all modals. */
import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

export type ControlRef = RefObject<HostInstance | null>;

let lastPressedRef: ControlRef = { current: null };

export function getLastPressedRef(): ControlRef {
  return lastPressedRef;
}

export function recordPress(ref: ControlRef): void {
  lastPressedRef = ref;
}
