/** Each function leaves the clock paused at the first frame. `page.clock.runFor` advances it. */
import type { Page } from '@playwright/test';

import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { STATES } from '../states/allStates';
import { type AppState, openState } from '../states/appState';
import { ADD_STAR, getButton, getVisibleText } from '../support/locators';

async function addStarWhilePaused(
  page: Page,
  state: AppState,
  expectedText: string,
): Promise<void> {
  await openState(page, state);
  await page.clock.pauseAt(DEFAULT_TIME);
  await getButton(page, ADD_STAR).first().tap();
  await getVisibleText(page, expectedText).waitFor();
}

export function startBoardBurst(page: Page): Promise<void> {
  return addStarWhilePaused(page, STATES['board-typical'], '4 / 5 stars');
}

export function startBoardCelebration(page: Page): Promise<void> {
  return addStarWhilePaused(page, STATES['board-toast'], 'You did it');
}

export function startListCelebration(page: Page): Promise<void> {
  return addStarWhilePaused(page, STATES['people-crowded'], 'You did it');
}
