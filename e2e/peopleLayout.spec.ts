import { expect, type Page } from '@playwright/test';

import { STATES } from './states/allStates';
import { openState } from './states/appState';
import { tapButton, tapControl } from './states/steps';
import { setDisplay } from './support/displays';
import { type Box, getBox, getButton, getVisibleText } from './support/locators';
import { setLocale } from './support/preview';
import { sharedPageTest as test } from './support/test';
import { tapOnce } from './support/touch';

const SMALL_LARGE_TEXT_DISPLAY = {
  name: '320x568-200',
  device: 'phone',
  width: 320,
  height: 568,
  fontScale: 2,
} as const;

function countTilesInView(page: Page): Promise<number> {
  return getButton(page, /^Add star for/).evaluateAll(
    (buttons) =>
      buttons.filter((button) => {
        const { left, bottom } = button.getBoundingClientRect();
        return button.contains(document.elementFromPoint(left + 1, bottom - 1));
      }).length,
  );
}

function isControlAtCenter(page: Page, box: Box): Promise<boolean> {
  return page.evaluate(
    ({ x, y, width, height }) =>
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        ?.closest('button, [role=checkbox]') !== null,
    box,
  );
}

/** Returns the number of lines that `word` occupies in the text that contains it. */
function countWordLines(page: Page, word: string): Promise<number> {
  return getVisibleText(page, word).evaluate(({ firstChild, textContent }, text) => {
    if (!firstChild) return 0;
    const range = document.createRange();
    range.setStart(firstChild, textContent.indexOf(text));
    range.setEnd(firstChild, textContent.indexOf(text) + text.length);
    return range.getClientRects().length;
  }, word);
}

test('16 tiles are in view at 390 × 844', async ({ page }) => {
  await openState(page, STATES['people-two-hundred']);

  expect(await countTilesInView(page)).toBeGreaterThanOrEqual(16);
});

test('the search and the chips stay in view at the end of the list', async ({ page }) => {
  await openState(page, { scenario: 'school-30', expectedText: 'Aarav' });

  await getButton(page, 'Edit groups').scrollIntoViewIfNeeded();

  await expect(getButton(page, 'Search')).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Class 4B' })).toBeInViewport();
});

for (const stateName of ['people-two-hundred', 'people-group-selected', 'recent-stars'] as const) {
  test(`no control takes the position of Undo in ${stateName}`, async ({ page }) => {
    await openState(page, STATES[stateName]);
    await tapOnce(getButton(page, /^Add star for (Amara,|5 people)/));
    const undoBox = await getBox(getButton(page, 'Undo'));

    await tapOnce(getButton(page, 'Undo'));

    await expect(getButton(page, 'Undo')).toBeHidden();
    expect(await isControlAtCenter(page, undoBox)).toBe(false);
  });
}

test('stars do not move the rows of Last 7 days', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openState(page, STATES['recent-stars']);
  const button = getButton(page, /^Add star for Uma/);
  const initialBox = await getBox(button);

  await tapOnce(button);
  await tapOnce(getButton(page, /^Add star for Ben/));
  await getVisibleText(page, 'Everyone has had a star').waitFor();

  await expect.poll(() => getBox(button)).toEqual(initialBox);
});

for (const width of [320, 360, 390]) {
  test(`long names break only between words at ${width} pt`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openState(page, STATES['people-thirteen']);

    expect(await countWordLines(page, 'Maximilian')).toBe(1);
    expect(await countWordLines(page, 'Featherstonehaugh')).toBe(1);
  });
}

test('a toast of many lines does not move Add star', async ({ page }) => {
  await openState(page, {
    scenario: 'long-text',
    steps: [tapButton('Select'), tapControl('checkbox', /^WWW/)],
    expectedText: '1 selected',
  });
  await setDisplay(page, SMALL_LARGE_TEXT_DISPLAY);
  await setLocale(page, 'de-DE');
  const button = getButton(page, 'Stern geben für 1 Person');
  const initialBox = await getBox(button);

  await tapOnce(button);
  await getButton(page, 'Rückgängig').waitFor();

  await expect.poll(() => getBox(button)).toEqual(initialBox);
});

test('Select all does not move the list at 320 pt with large text', async ({ page }) => {
  await openState(page, { scenario: 'school-30', expectedText: 'Aarav' });
  await setDisplay(page, SMALL_LARGE_TEXT_DISPLAY);
  const initialBox = await getBox(getVisibleText(page, 'Aarav'));

  await tapOnce(getButton(page, 'Select'));
  await tapOnce(getButton(page, 'Select all'));
  await getVisibleText(page, '30 selected').waitFor();

  expect(await getBox(getVisibleText(page, 'Aarav'))).toEqual(initialBox);
});
