/** Writes screenshots/animations/<animation>-<theme>-<elapsed milliseconds>.png. */
import { COLOR_SCHEMES } from '../support/displays';
import { test } from '../support/test';
import { startBoardBurst, startBoardCelebration, startListCelebration } from './animations';

const BURST_FRAMES_MS = [50, 100, 300, 600, 900, 1250];
const CELEBRATION_FRAMES_MS = [100, 300, 600, 1400, 2400, 3100];

const ANIMATIONS = [
  { name: 'burst', startAnimation: startBoardBurst, framesMs: BURST_FRAMES_MS },
  { name: 'celebration', startAnimation: startBoardCelebration, framesMs: CELEBRATION_FRAMES_MS },
  { name: 'banner', startAnimation: startListCelebration, framesMs: CELEBRATION_FRAMES_MS },
];

for (const { name, startAnimation, framesMs } of ANIMATIONS) {
  for (const colorScheme of COLOR_SCHEMES) {
    test(`${name}-${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await startAnimation(page);

      let elapsedMs = 0;
      for (const frameMs of framesMs) {
        await page.clock.runFor(frameMs - elapsedMs);
        elapsedMs = frameMs;
        const fileName = `${name}-${colorScheme}-${String(frameMs).padStart(4, '0')}.png`;
        await page.screenshot({ path: `screenshots/animations/${fileName}` });
      }
    });
  }
}
