/** These tests load no scenario, so they use the persistent database. */
import { expect, type Page } from '@playwright/test';

import { ADD_STAR, getButton, getVisibleText, LOG_SETBACK } from './support/locators';
import { test } from './support/test';

const DARK_THEME_TEXT_COLOR = 'rgb(250, 250, 250)';

async function addPerson(page: Page, name: string) {
  await getButton(page, 'Add person').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').tap();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('a new user’s entries and note survive a reload', async ({ page }) => {
  await addPerson(page, 'Mia');
  await getButton(page, /^Mia,/).tap();
  await getButton(page, ADD_STAR).tap();
  await getButton(page, ADD_STAR).tap();
  await getButton(page, ADD_STAR).tap();
  await expect(page.getByLabel('Stars today: 3')).toBeVisible();
  await getButton(page, 'Undo').tap();
  await getButton(page, LOG_SETBACK).tap();
  await getButton(page, 'Note').tap();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Leaving the park');
  await getButton(page, 'Save note').tap();
  await expect(getButton(page, 'Save note')).toBeHidden();

  await page.reload();

  await getButton(page, /^Mia,/).tap();
  await expect(page.getByLabel('Stars today: 2')).toBeVisible();
  await expect(page.getByLabel('Setbacks: 1')).toBeVisible();
  await expect(page.getByLabel('Net: +1')).toBeVisible();
  await getButton(page, 'History').tap();
  await expect(getButton(page, /^Setback at .*, Leaving the park$/)).toBeVisible();
});

test('the Dark theme survives a reload on a device in light mode', async ({ page }) => {
  await getButton(page, 'Settings').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(getVisibleText(page, 'Reduce motion')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);

  await page.reload();

  await expect(getVisibleText(page, 'One tap, one star')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('deleted data stays deleted after a reload', async ({ page }) => {
  await addPerson(page, 'Mia');
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Delete all data').tap();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).tap();
  await expect(getVisibleText(page, 'One tap, one star')).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, 'One tap, one star')).toBeVisible();
});
