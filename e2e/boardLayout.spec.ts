import { expect, type Page } from '@playwright/test';

import { STATES } from './states/allStates';
import { openState } from './states/appState';
import { DISPLAYS, setDisplay } from './support/displays';
import { type Box, getBoardButtons, getBox } from './support/locators';
import { sharedPageTest as test } from './support/test';

async function measureButtonsByDisplay(page: Page) {
  const boxesByDisplay: Record<string, Box[]> = {};
  for (const display of DISPLAYS) {
    await setDisplay(page, display);
    boxesByDisplay[display.name] = await Promise.all(getBoardButtons(page).map(getBox));
  }
  return boxesByDisplay;
}

test.describe('on a 375 × 667 phone', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  for (const stateName of ['board-typical', 'board-crowded', 'board-long-text'] as const) {
    test(`${stateName} shows the counts, progress and buttons unscrolled`, async ({ page }) => {
      await openState(page, STATES[stateName]);

      for (const element of [
        page.getByLabel(/^Stars today:/),
        page.getByLabel(/^Setbacks:/),
        page.getByLabel(/^Net:/),
        page.getByRole('progressbar'),
        ...getBoardButtons(page),
      ]) {
        await expect(element).toBeInViewport({ ratio: 1 });
      }
    });
  }
});

for (const stateName of [
  'board-toast',
  'board-toast-long-text',
  'board-celebration',
  'board-write-failure',
] as const) {
  test(`the buttons of ${stateName} are where an empty Board has them`, async ({ page }) => {
    await openState(page, STATES['board-empty']);
    const expectedBoxes = await measureButtonsByDisplay(page);

    await openState(page, STATES[stateName]);

    expect(await measureButtonsByDisplay(page)).toEqual(expectedBoxes);
  });
}

test('a tablet shows the counter beside the goal in either orientation', async ({ page }) => {
  await openState(page, STATES['board-typical']);

  for (const display of DISPLAYS.filter(({ device }) => device === 'tablet')) {
    await setDisplay(page, display);
    const counterBox = await getBox(page.getByLabel(/^Stars today:/));
    const progressBox = await getBox(page.getByRole('progressbar'));

    expect(counterBox.x + counterBox.width, display.name).toBeLessThan(progressBox.x);
  }
});
