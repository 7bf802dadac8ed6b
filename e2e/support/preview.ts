import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Changes the given query parameters of the preview without a reload. */
export async function updateQuery(page: Page, parameters: Record<string, string>): Promise<void> {
  await page.evaluate((entries) => {
    const url = new URL(location.href);
    for (const [name, value] of entries) url.searchParams.set(name, value);
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, Object.entries(parameters));
}

/** Starts the app with a new store and database. Loads the bundle only if `page` is blank. */
export async function launchScenario(page: Page, scenario: string): Promise<void> {
  if (page.url() === 'about:blank') await page.goto(`/?scenario=${scenario}`);
  else await updateQuery(page, { scenario, fontScale: '1', launchId: randomUUID() });
}
