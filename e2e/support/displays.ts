import type { Page } from '@playwright/test';

import { updateQuery } from './preview';
import { waitUntilStable } from './waitUntilStable';

export interface Display {
  name: string;
  device: 'phone' | 'tablet';
  width: number;
  height: number;
  fontScale: number;
}

const WINDOWS = [
  { device: 'phone', width: 390, height: 844 },
  { device: 'phone', width: 320, height: 568 },
  { device: 'phone', width: 844, height: 390 },
  { device: 'tablet', width: 820, height: 1180 },
  { device: 'tablet', width: 1180, height: 820 },
] as const;

const FONT_SCALES = [1, 2];

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export const DISPLAYS: Display[] = FONT_SCALES.flatMap((fontScale) =>
  WINDOWS.map((size) => ({
    ...size,
    fontScale,
    name: `${size.width}x${size.height}-${fontScale * 100}`,
  })),
);

/** Changes the window size and the font scale without a reload, so the app keeps its state. */
export async function setDisplay(page: Page, display: Display): Promise<void> {
  await page.setViewportSize({ width: display.width, height: display.height });
  await updateQuery(page, { device: display.device, fontScale: String(display.fontScale) });
  await waitUntilStable(page);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitUntilStable(page);
}
