import type { Page } from '@playwright/test';

import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { UNDO_TIMEOUT_MS } from '../../src/domain/entry';

/**
 * Fixes the date and drops the timer that closes the undo window, so that no result depends on the
 * machine's speed. Other timers still run, because animations and axe need them.
 */
export async function freezeTime(page: Page): Promise<void> {
  await page.clock.setFixedTime(DEFAULT_TIME);
  await page.addInitScript((undoTimeoutMs) => {
    const setOriginalTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number, ...parameters: unknown[]) =>
        delayMs === undoTimeoutMs ? 0 : setOriginalTimeout(handler, delayMs, ...parameters),
    });
  }, UNDO_TIMEOUT_MS);
}
