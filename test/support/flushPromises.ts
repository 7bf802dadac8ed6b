import { setImmediate } from 'node:timers/promises';

/** Resolves after every promise chain that waits for no timer has settled. */
export function flushPromises() {
  return setImmediate();
}
