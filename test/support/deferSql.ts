import { setImmediate } from 'node:timers/promises';

import type { SqlInterceptor } from '../../dev/fakes/interceptDatabase';

const TURN_COUNTS = [5, 0, 3, 1, 7, 0, 2];

/**
 * Defers each statement by a varying number of event-loop turns, so that overlapping calls complete
 * out of order, as in expo-sqlite. The order is the same on every run.
 */
export function deferSql(): SqlInterceptor {
  let callCount = 0;
  return async () => {
    const turnCount = TURN_COUNTS[callCount++ % TURN_COUNTS.length];
    for (let turn = 0; turn < turnCount; turn += 1) await setImmediate();
  };
}
