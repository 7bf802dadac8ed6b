/** Writes the images that the README shows. */
import { STATES } from '../states/allStates';
import { openState } from '../states/appState';
import { test } from '../support/test';
import { startBoardBurst, startBoardCelebration } from './animations';

const OUTPUT_DIRECTORY = 'docs/images';
const FLIGHT_FRAME_MS = 330;
const CELEBRATION_FRAME_MS = 1400;

test.use({ deviceScaleFactor: 2 });

test('people', async ({ page }) => {
  await openState(page, STATES['people-crowded']);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/people.png` });
});

test('board', async ({ page }) => {
  await startBoardBurst(page);
  await page.clock.runFor(FLIGHT_FRAME_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/board.png` });
});

test('celebration', async ({ page }) => {
  await startBoardCelebration(page);
  await page.clock.runFor(CELEBRATION_FRAME_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/celebration.png` });
});

test('history-dark', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openState(page, STATES['history-typical']);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/history-dark.png` });
});
