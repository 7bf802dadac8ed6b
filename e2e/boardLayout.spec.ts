import { expect, type Page } from '@playwright/test';

import { STATES } from './states/allStates';
import { openState } from './states/appState';
import { type Display, DISPLAYS, setDisplay } from './support/displays';
import { ADD_STAR, type Box, getBoardButtons, getBox, getButton } from './support/locators';
import { sharedPageTest as test } from './support/test';

async function measureButtonsByDisplay(page: Page) {
  const boxesByDisplay: Record<string, Box[]> = {};
  for (const display of DISPLAYS) {
    await setDisplay(page, display);
    boxesByDisplay[display.name] = await Promise.all(getBoardButtons(page).map(getBox));
  }
  return boxesByDisplay;
}

const SMALL_PHONE: Display = {
  name: '375x667',
  device: 'phone',
  width: 375,
  height: 667,
  fontScale: 1,
};

const UNSCROLLED_CASES = [
  { width: 375, height: 667, stateNames: ['board-behaviors', 'board-crowded', 'board-long-text'] },
  { width: 320, height: 568, stateNames: ['board-typical', 'board-soft', 'board-high-contrast'] },
  { width: 390, height: 844, stateNames: ['board-nine-behaviors'] },
] as const;

for (const { width, height, stateNames } of UNSCROLLED_CASES) {
  for (const stateName of stateNames) {
    test(`${stateName} shows its counts, reward, tokens and buttons unscrolled at ${width} × ${height}`, async ({
      page,
    }) => {
      await openState(page, STATES[stateName]);
      await setDisplay(page, { ...SMALL_PHONE, width, height });

      for (const element of [
        page.getByLabel(/^Stars today:/),
        page.getByLabel(/^Setbacks:/),
        page.getByLabel(/^Net:/),
        getButton(page, /^(Working for|In \d+ more stars?):/),
        page.getByTestId('empty-slot').last(),
        ...getBoardButtons(page),
        ...(await getButton(page, /^(Add star|Log setback) for .*: /).all()),
      ]) {
        await expect(element).toBeInViewport({ ratio: 1 });
      }
    });
  }
}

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

test('the tokens are in view below the longest reward at 320 × 568 with 200% text', async ({
  page,
}) => {
  await openState(page, STATES['board-long-text']);

  await setDisplay(page, { ...SMALL_PHONE, width: 320, height: 568, fontScale: 2 });

  await expect(page.getByTestId('empty-slot').last()).toBeInViewport({ ratio: 1 });
});

test.describe('with behaviour buttons in the body, the celebration', () => {
  test.beforeEach(async ({ page }) => {
    await openState(page, STATES['board-nine-behaviors']);
    await setDisplay(page, SMALL_PHONE);
  });

  test('neither covers nor moves them', async ({ page }) => {
    const button = getButton(page, /^Add star for Kai: Waits/);
    const expectedBox = await getBox(button);

    await button.tap();
    await getButton(page, 'Done').waitFor();
    await page.getByLabel(/^Stars today:/).waitFor({ state: 'detached' });

    expect(await getBox(button)).toEqual(expectedBox);
    await button.tap({ trial: true });
  });

  test('comes into view if the body is scrolled', async ({ page }) => {
    await page.getByRole('progressbar').evaluate((element) => element.scrollIntoView());

    await getButton(page, /^Add star for Kai: Listens/).tap();

    await expect(page.getByRole('heading', { name: 'You did it' })).toBeInViewport({ ratio: 1 });
  });
});

test('the goal card spans a tablet in either orientation', async ({ page }) => {
  await openState(page, STATES['board-typical']);

  for (const display of DISPLAYS.filter(({ device }) => device === 'tablet')) {
    await setDisplay(page, display);
    const rewardBox = await getBox(getButton(page, /^Working for:/));
    const progressBox = await getBox(page.getByRole('progressbar'));

    expect(progressBox.x + progressBox.width - rewardBox.x, display.name).toBeGreaterThan(
      display.width * 0.9,
    );
  }
});

test('a token flies to its slot in a body that is scrolled', async ({ page }) => {
  await openState(page, STATES['board-long-behaviors']);
  await page.getByRole('progressbar').evaluate((element) => element.scrollIntoView());
  const slotBox = await getBox(page.getByTestId('empty-slot').first());

  await getButton(page, ADD_STAR).tap();

  await expect(async () => {
    const tokenBox = await getBox(page.getByTestId('flying-token'));
    expect(Math.hypot(tokenBox.x - slotBox.x, tokenBox.y - slotBox.y)).toBeLessThan(1);
  }).toPass({ timeout: 30_000 });
});
