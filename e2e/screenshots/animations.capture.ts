/** Writes screenshots/animations/<animation>-<theme>-<elapsed milliseconds>.png. */
import { COLOR_SCHEMES } from '../support/displays';
import { test } from '../support/test';
import { startBoardBurst, startLastStar, startListCelebration, startMilestone } from './animations';

const STAR_FRAMES_MS = [100, 220, 340, 460, 580, 1250];
const LAST_STAR_FRAMES_MS = [220, 460, 580, 820, 1100, 3800];
const BANNER_FRAMES_MS = [100, 300, 600];

const ANIMATIONS = [
  { name: 'star', startAnimation: startBoardBurst, framesMs: STAR_FRAMES_MS },
  { name: 'last-star', startAnimation: startLastStar, framesMs: LAST_STAR_FRAMES_MS },
  { name: 'milestone', startAnimation: startMilestone, framesMs: STAR_FRAMES_MS },
  { name: 'banner', startAnimation: startListCelebration, framesMs: BANNER_FRAMES_MS },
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
