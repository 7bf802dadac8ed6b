import { expect } from '@playwright/test';

import { STATES } from './states/allStates';
import { openState } from './states/appState';
import { getBox, getButton, getVisibleText } from './support/locators';
import { sharedPageTest as test } from './support/test';
import { dragTouch, holdTouch } from './support/touch';
import { waitUntilStable } from './support/waitUntilStable';

test('a long press on a card opens its sheet instead of the Board', async ({ page }) => {
  await openState(page, STATES['people-typical']);

  await holdTouch(getButton(page, /^Mia,/), page.getByRole('dialog'));
  await waitUntilStable(page);

  await expect(getButton(page, 'Archive')).toBeVisible();
  await expect(page.getByText('Log setback')).toBeHidden();
});

test.describe('a left swipe on an entry', () => {
  test.beforeEach(async ({ page }) => {
    await openState(page, STATES['history-typical']);
    await dragTouch(getButton(page, /^Setback at/), { x: -150, y: 0 });
  });

  test('deletes it after confirmation', async ({ page }) => {
    await getButton(page, 'Delete').tap();

    await expect(getButton(page, 'Today: 6 stars, 0 setbacks, net +6')).toBeVisible();
    await expect(getButton(page, /^Setback at/)).toBeHidden();
  });

  test('restores the row after Cancel', async ({ page }) => {
    await getButton(page, 'Cancel').tap();

    await expect(getButton(page, /^Setback at/)).toBeInViewport({ ratio: 0.99 });
  });
});

test.describe('the volume slider', () => {
  test.beforeEach(({ page }) => openState(page, STATES['settings-typical']));

  test('follows a horizontal drag', async ({ page }) => {
    const slider = page.getByRole('slider', { name: 'Star volume' });
    const { width } = await getBox(slider);

    await dragTouch(slider, { x: -width / 4, y: 0 });

    await expect(slider).toHaveAttribute('aria-valuenow', /^2\d$/);
  });

  test('keeps its value during a vertical scroll that starts on it', async ({ page }) => {
    const slider = page.getByRole('slider', { name: 'Celebration volume' });
    const initialBox = await getBox(slider);

    await dragTouch(slider, { x: 20, y: -150 });
    await waitUntilStable(page);

    expect((await getBox(slider)).y).toBeLessThan(initialBox.y - 100);
    await expect(slider).toHaveAttribute('aria-valuenow', '80');
  });
});

test('a tap on the chart shows the figures of the nearest day', async ({ page }) => {
  await openState(page, STATES['history-typical']);
  const chart = page.getByRole('slider', { name: /^Chart/ });
  const { width, height } = await getBox(chart);

  await chart.tap({ position: { x: width * 0.8, y: height / 2 } });

  await expect(getVisibleText(page, '9 Mar: 8 stars, 1 setback, net +7')).toBeVisible();
});

test('a tap on a Patterns chart shows the counts of that bar', async ({ page }) => {
  await openState(page, STATES['patterns-one-entry']);

  await page.getByRole('img', { name: /by weekday/ }).tap({ position: { x: 85, y: 90 } });

  await expect(getVisibleText(page, 'Tuesday: 1 star, 0 setbacks, net +1')).toBeVisible();
});
