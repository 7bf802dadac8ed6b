/** Checks that each audit can fail, on a page that has the fault. */
import { expect, test } from '@playwright/test';

import {
  findAxeViolations,
  findBoardButtonFaults,
  findHorizontalOverflows,
  findSmallTargets,
} from './support/audits';

test('findAxeViolations reports a label that omits the visible title', async ({ page }) => {
  await page.setContent(
    '<button aria-label="Remove"><div>Delete</div><div>One entry</div></button>',
  );

  expect(await findAxeViolations(page)).toContainEqual(
    expect.stringContaining('label-content-name-mismatch'),
  );
});

test('findSmallTargets reports a target of 47 pt', async ({ page }) => {
  await page.setContent('<button aria-label="Undo" style="width: 48px; height: 47px"></button>');

  expect(await findSmallTargets(page)).toEqual(['Undo: 48 × 47']);
});

test('findHorizontalOverflows reports text that is wider than its row', async ({ page }) => {
  await page.setContent('<div style="display: flex; width: 20px"><div>WWWWWW</div></div>');

  expect(await findHorizontalOverflows(page)).toEqual(['WWWWWW']);
});

test('findHorizontalOverflows accepts the content of a horizontal scroll view', async ({
  page,
}) => {
  await page.setContent(
    '<div style="display: flex; width: 20px; overflow: auto hidden"><div>WWWWWW</div></div>',
  );

  expect(await findHorizontalOverflows(page)).toEqual([]);
});

test('findBoardButtonFaults reports a short button and one below the window', async ({ page }) => {
  await page.setContent(`
    <button aria-label="Add star for Mia" style="display: block; height: 63px"></button>
    <button aria-label="Log setback for Mia" style="height: 64px; margin-top: 100vh"></button>
  `);

  expect(await findBoardButtonFaults(page)).toHaveLength(2);
});
