/**
 * Writes screenshots/<display>-<theme>/<state>.png. To capture a subset, filter the states with
 * `--grep` and the directories with the regular expression `VARIANT`:
 *
 *     VARIANT=390x844-100 npm run screenshots -- --grep board-
 *
 * `LOCALES=de-DE,es-ES` writes screenshots/<locale>/<display>-<theme>/<state>.png instead.
 */
import type { Page } from '@playwright/test';

import { STATES } from '../states/allStates';
import { openState } from '../states/appState';
import { COLOR_SCHEMES, DISPLAYS, setDisplay } from '../support/displays';
import { setLocale } from '../support/preview';
import { sharedPageTest as test } from '../support/test';
import { waitUntilStable } from '../support/waitUntilStable';

const MAX_PAGE_COUNT = 8;
const VARIANT_PATTERN = new RegExp(process.env.VARIANT ?? '');
const LOCALES = process.env.LOCALES?.split(',') ?? [];

const VARIANTS = COLOR_SCHEMES.flatMap((colorScheme) =>
  DISPLAYS.map((display) => ({ name: `${display.name}-${colorScheme}`, colorScheme, display })),
).filter((variant) => VARIANT_PATTERN.test(variant.name));

/** Scrolls the frontmost scroll view to `pageIndex`. Returns false if it was already at its end. */
async function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  const hasScrolled = await page.locator('div').evaluateAll((elements, index) => {
    const scrollView = elements.findLast(
      (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
    );
    if (!scrollView) return false;
    const previousScrollTop = scrollView.scrollTop;
    scrollView.scrollTop = index * scrollView.clientHeight;
    return scrollView.scrollTop !== previousScrollTop;
  }, pageIndex);
  if (hasScrolled) await waitUntilStable(page);
  return hasScrolled;
}

/** Writes `<basePath>.png`, then `<basePath>.2.png` and so on for the content below the fold. */
async function capturePages(page: Page, basePath: string): Promise<void> {
  await scrollToPage(page, 0);
  await page.screenshot({ path: `${basePath}.png` });
  for (let index = 1; index < MAX_PAGE_COUNT && (await scrollToPage(page, index)); index += 1) {
    await page.screenshot({ path: `${basePath}.${index + 1}.png` });
  }
}

async function captureVariants(page: Page, directory: string, stateName: string): Promise<void> {
  for (const variant of VARIANTS) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await setDisplay(page, variant.display);
    await capturePages(page, `${directory}/${variant.name}/${stateName}`);
  }
}

for (const [stateName, state] of Object.entries(STATES)) {
  test(stateName, async ({ page }) => {
    test.slow();
    // The steps find controls by their English names, so the language changes afterwards.
    await openState(page, state);
    if (LOCALES.length === 0) await captureVariants(page, 'screenshots', stateName);
    for (const locale of LOCALES) {
      await setLocale(page, locale);
      await captureVariants(page, `screenshots/${locale}`, stateName);
    }
  });
}
