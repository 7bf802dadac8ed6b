import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8095);
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Font hinting rounds glyph positions to whole pixels, which makes letter spacing uneven.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'bundle', testMatch: 'bundle.setup.ts', timeout: 600_000 },
    { name: 'e2e', testMatch: '*.spec.ts', dependencies: ['bundle'] },
    { name: 'screenshots', testMatch: '{states,animations}.capture.ts', dependencies: ['bundle'] },
    { name: 'readme', testMatch: 'readme.capture.ts', dependencies: ['bundle'] },
  ],
  webServer: {
    command: `npm run preview -- --no-dev --localhost --port ${PORT}`,
    // CI turns off Metro's file watcher, so an edit cannot change the bundle during a run.
    env: { BROWSER: 'none', CI: '1' },
    url: BASE_URL,
    timeout: 120_000,
  },
});
