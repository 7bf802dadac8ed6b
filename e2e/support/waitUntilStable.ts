import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves after `STABLE_FRAME_COUNT` consecutive frames with no DOM mutation or CSS animation. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    // Playwright's clock replaces requestAnimationFrame with a timer. An observer's first
    // notification still comes from a real frame, the one that delivers onLayout.
    function waitForFrame(): Promise<void> {
      return new Promise((resolve) => {
        const resizeObserver = new ResizeObserver(() => {
          resizeObserver.disconnect();
          setTimeout(resolve);
        });
        resizeObserver.observe(document.documentElement);
      });
    }

    let stableFrameCount = 0;
    const mutationObserver = new MutationObserver(() => (stableFrameCount = 0));
    mutationObserver.observe(document.body, { subtree: true, childList: true, attributes: true });

    while (stableFrameCount < requiredFrameCount) {
      await waitForFrame();
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      stableFrameCount = isAnimating ? 0 : stableFrameCount + 1;
    }
    mutationObserver.disconnect();
  }, STABLE_FRAME_COUNT);
}
