/** These tests load no scenario, so they use the persistent database. */
import { expect, type Page } from '@playwright/test';

import { ADD_STAR, getButton, getVisibleText, LOG_SETBACK } from './support/locators';
import { test } from './support/test';
import { tapOnce } from './support/touch';

const DARK_THEME_TEXT_COLOR = 'rgb(250, 250, 250)';

async function addPerson(page: Page, name: string) {
  await tapOnce(getButton(page, 'Add person'));
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapOnce(getButton(page, 'Save'));
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('a new user’s entries and note survive a reload', async ({ page }) => {
  await addPerson(page, 'Mia');
  await tapOnce(getButton(page, /^Mia,/));
  await tapOnce(getButton(page, ADD_STAR));
  await tapOnce(getButton(page, ADD_STAR));
  await tapOnce(getButton(page, ADD_STAR));
  await expect(page.getByLabel('Stars today: 3')).toBeVisible();
  await tapOnce(getButton(page, 'Undo'));
  await tapOnce(getButton(page, LOG_SETBACK));
  await tapOnce(getButton(page, 'Note'));
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Leaving the park');
  await tapOnce(getButton(page, 'Save to this setback'));
  await expect(getButton(page, 'Save to this setback')).toBeHidden();

  await page.reload();

  await tapOnce(getButton(page, /^Mia,/));
  await expect(page.getByLabel('Stars today: 2')).toBeVisible();
  await expect(page.getByLabel('Setbacks: 1')).toBeVisible();
  await expect(page.getByLabel('Net: +1')).toBeVisible();
  await tapOnce(getButton(page, 'History'));
  await expect(getButton(page, /^Setback at .*, Leaving the park$/)).toBeVisible();
});

test('the Dark theme survives a reload on a device in light mode', async ({ page }) => {
  await tapOnce(getButton(page, 'Settings'));
  await tapOnce(page.getByRole('radio', { name: 'Dark' }));
  await expect(getVisibleText(page, 'Reduce motion')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);

  await page.reload();

  await expect(getVisibleText(page, 'One tap, one star')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('deleted data stays deleted after a reload', async ({ page }) => {
  await addPerson(page, 'Mia');
  await tapOnce(getButton(page, 'Settings'));
  await tapOnce(getButton(page, 'Delete all data'));
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await tapOnce(page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }));
  await expect(getVisibleText(page, 'One tap, one star')).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, 'One tap, one star')).toBeVisible();
});
