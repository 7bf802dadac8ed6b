import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { waitUntilStable } from './waitUntilStable';

/** Changes the given query parameters of the preview without a reload. Null removes one. */
export async function updateQuery(
  page: Page,
  parameters: Record<string, string | null>,
): Promise<void> {
  await page.evaluate((entries) => {
    const url = new URL(location.href);
    for (const [name, value] of entries) {
      if (value === null) url.searchParams.delete(name);
      else url.searchParams.set(name, value);
    }
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, Object.entries(parameters));
}

/** Starts the app with a new store and database. Loads the bundle only if `page` is blank. */
export async function launchScenario(page: Page, scenario: string): Promise<void> {
  if (page.url() === 'about:blank') await page.goto(`/?scenario=${scenario}`);
  else await updateQuery(page, { scenario, fontScale: '1', locale: null, launchId: randomUUID() });
}

/** Changes the phone's language and resumes the app, which keeps its state. */
export async function setLocale(page: Page, locale: string): Promise<void> {
  await updateQuery(page, { locale });
  // react-native-web reports this event as a change of `AppState`.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await waitUntilStable(page);
}
