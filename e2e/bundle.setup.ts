import { test } from '@playwright/test';

import { getButton } from './support/locators';

// Metro builds the app and the SQLite worker on their first request, which can take minutes.
test('the preview builds and starts', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await getButton(page, 'Add person').waitFor({ timeout: 0 });
});
