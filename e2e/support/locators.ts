import type { Locator, Page } from '@playwright/test';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A string matches the whole accessible name. */
export type AccessibleName = string | RegExp;

// The name of a behaviour's button has a colon: "Add star for Leo: Waits".
export const ADD_STAR = /^Add star for [^:]*$/;
export const LOG_SETBACK = /^Log setback for [^:]*$/;

export function getButton(page: Page, name: AccessibleName): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getBoardButtons(page: Page): Locator[] {
  return [getButton(page, ADD_STAR), getButton(page, LOG_SETBACK)];
}

/** Excludes the screens lower in the navigation stack, which stay in the DOM. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}
