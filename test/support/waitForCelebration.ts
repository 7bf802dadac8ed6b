import { CELEBRATION_DELAY_MS } from '../../src/theme/motion';
import { advanceTime } from './renderApp';

/** Advances the time from the commit that achieves a goal until its celebration appears. */
export function waitForCelebration() {
  return advanceTime(CELEBRATION_DELAY_MS);
}
