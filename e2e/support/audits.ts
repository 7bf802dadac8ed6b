/** Each function returns one description for each fault that it finds on the page. */
import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const MIN_BOARD_BUTTON_HEIGHT = 64;
const TARGET_SELECTOR =
  'button, input, textarea, [role=checkbox], [role=radio], [role=slider], [role=switch]';
/** The input that react-native-web renders for the native switch of a `SwitchRow`. */
const SWITCH_INDICATOR_SELECTOR = '[role=switch] input';

/** Rules that only a browser can satisfy, because the props have no effect on a phone. */
const BROWSER_ONLY_RULES = [
  // React Native has no heading levels.
  'page-has-heading-one',
  // A native modal has no name. Its title takes the focus instead.
  'aria-dialog-name',
  // A native scroll view scrolls for a screen reader or keyboard without being focusable.
  'scrollable-region-focusable',
];
// Attribute selectors also match the buttons while a sheet hides them from the accessibility tree.
const BOARD_BUTTON_SELECTOR =
  ':is([aria-label^="Add star for"], [aria-label^="Log setback for"]):not([aria-label*=": "])';

/**
 * axe expects a control's name to contain all of its text. A row of several lines is named by its
 * title, and the rest is its `accessibilityHint`, which react-native-web does not render.
 */
function isNamedByTitle(control: Locator): Promise<boolean> {
  return control.evaluate(({ ariaLabel, innerText }: HTMLElement) => {
    const lines = innerText.split('\n').filter((line) => line.length > 1);
    return lines.length > 1 && lines.some((line) => ariaLabel?.includes(line));
  });
}

/** On a phone, the indicator takes neither touches nor focus: its row is the control. */
async function hideSwitchIndicatorInputs(page: Page): Promise<void> {
  await page.locator(SWITCH_INDICATOR_SELECTOR).evaluateAll((inputs) => {
    for (const input of inputs) input.style.display = 'none';
  });
}

export async function findAxeViolations(page: Page): Promise<string[]> {
  await hideSwitchIndicatorInputs(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    // Legacy mode runs the same rules without opening a second page, which only iframes need.
    .setLegacyMode()
    .analyze();

  const descriptions: string[] = [];
  for (const { id, nodes } of violations) {
    for (const { html, target, failureSummary } of nodes) {
      const isFalsePositive =
        id === 'label-content-name-mismatch' && (await isNamedByTitle(page.locator(target.join())));
      if (!isFalsePositive) descriptions.push(`${id}: ${html}\n${failureSummary}`);
    }
  }
  return descriptions;
}

export async function findSmallTargets(page: Page): Promise<string[]> {
  await hideSwitchIndicatorInputs(page);
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (targets, minSize) =>
      targets
        .filter((target) => target.checkVisibility())
        .flatMap((target) => {
          const { width, height } = target.getBoundingClientRect();
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          return isSmall ? [`${target.ariaLabel}: ${width} × ${height}`] : [];
        }),
    MIN_TARGET_SIZE,
  );
}

/** Finds in-flow elements that extend past the left or right edge of their parent. */
export function findHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const tolerance = 1;

    function getParentBox({ parentElement }: Element): DOMRect {
      const parent = parentElement ?? document.body;
      const hasBox = getComputedStyle(parent).display !== 'contents';
      return hasBox ? parent.getBoundingClientRect() : getParentBox(parent);
    }

    function isInHorizontalScrollView({ parentElement }: Element): boolean {
      const { overflowX, overflowY } = getComputedStyle(parentElement ?? document.body);
      return overflowX === 'auto' && overflowY === 'hidden';
    }

    function isOverflowing(element: Element): boolean {
      if (isInHorizontalScrollView(element)) return false;
      const { position, transform, marginLeft, marginRight } = getComputedStyle(element);
      if (position === 'absolute' || position === 'fixed' || transform !== 'none') return false;
      const box = element.getBoundingClientRect();
      const parentBox = getParentBox(element);
      return (
        box.left - Math.min(parseFloat(marginLeft), 0) < parentBox.left - tolerance ||
        box.right + Math.min(parseFloat(marginRight), 0) > parentBox.right + tolerance
      );
    }

    return [...document.querySelectorAll('body *:not(svg *)')]
      .filter((element) => element.checkVisibility() && isOverflowing(element))
      .map((element) => element.textContent || element.outerHTML);
  });
}

/** Finds Board buttons that are missing, too short or not wholly inside the window. */
export function findBoardButtonFaults(page: Page): Promise<string[]> {
  return page.locator(BOARD_BUTTON_SELECTOR).evaluateAll((elements, minHeight) => {
    const buttons = elements.filter((element) => element.checkVisibility());
    if (buttons.length !== 2) return [`Expected 2 buttons, found ${buttons.length}`];

    return buttons.flatMap((button) => {
      const box = button.getBoundingClientRect();
      const isInWindow =
        box.top >= 0 && box.left >= 0 && box.bottom <= innerHeight && box.right <= innerWidth;
      return isInWindow && box.height >= minHeight
        ? []
        : [`${button.ariaLabel}: ${JSON.stringify(box)}`];
    });
  }, MIN_BOARD_BUTTON_HEIGHT);
}
