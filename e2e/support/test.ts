import { test as baseTest, expect, type Page } from '@playwright/test';

import { freezeTime } from './clock';

async function runWithErrorCheck(
  page: Page,
  runTest: (page: Page) => Promise<void>,
): Promise<void> {
  const pageErrors: Error[] = [];
  const recordError = (error: Error): number => pageErrors.push(error);
  page.on('pageerror', recordError);
  await runTest(page);
  page.off('pageerror', recordError);
  expect(pageErrors, 'page errors').toEqual([]);
}

/** Gives each test a new `page` with frozen time. An uncaught error on it fails the test. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await freezeTime(page);
    await runWithErrorCheck(page, runTest);
  },
});

/** Like `test`, but a worker's tests share one `page`, so that it loads the bundle only once. */
export const sharedPageTest = baseTest.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, runTests, { project }) => {
      const page = await browser.newPage(project.use);
      await freezeTime(page);
      await runTests(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ workerPage, colorScheme, viewport }, runTest) => {
    await workerPage.emulateMedia({ colorScheme });
    if (viewport) await workerPage.setViewportSize(viewport);
    await runWithErrorCheck(workerPage, runTest);
  },
});
