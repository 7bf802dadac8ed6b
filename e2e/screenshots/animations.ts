/** Each function leaves the clock paused at the first frame. `page.clock.runFor` advances it. */
import type { Page } from '@playwright/test';

import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { STATES } from '../states/allStates';
import { type AppState, openState } from '../states/appState';
import { ADD_STAR, getButton, getVisibleText } from '../support/locators';

const CLOCK_STEP_MS = 50;

/** Resolves when the button's label has the new count, which is after the commit. */
async function addStarWhilePaused(page: Page, state: AppState): Promise<void> {
  await openState(page, state);
  await page.clock.pauseAt(DEFAULT_TIME);
  const button = getButton(page, ADD_STAR).first();
  const previousLabel = (await button.getAttribute('aria-label')) ?? '';
  await button.tap();
  await getButton(page, previousLabel).waitFor({ state: 'detached' });
}

async function waitForCelebration(page: Page): Promise<void> {
  const headline = getVisibleText(page, 'You did it');
  while (!(await headline.isVisible())) await page.clock.runFor(CLOCK_STEP_MS);
}

export function startBoardBurst(page: Page): Promise<void> {
  return addStarWhilePaused(page, STATES['board-typical']);
}

export function startLastStar(page: Page): Promise<void> {
  return addStarWhilePaused(page, STATES['board-toast']);
}

export function startMilestone(page: Page): Promise<void> {
  return addStarWhilePaused(page, STATES['board-long-goal']);
}

export async function startBoardCelebration(page: Page): Promise<void> {
  await startLastStar(page);
  await waitForCelebration(page);
}

export async function startListCelebration(page: Page): Promise<void> {
  await addStarWhilePaused(page, STATES['people-crowded']);
  await waitForCelebration(page);
}
