import type { Locator, Page } from '@playwright/test';

import { type AccessibleName, getButton, getVisibleText } from '../support/locators';
import { holdTouch, tapOnce } from '../support/touch';

export type Step = (page: Page) => Promise<void>;

type ControlRole = 'button' | 'checkbox' | 'radio' | 'slider' | 'switch' | 'textbox';

/** The first person of the `long-text` scenario. */
export const LONG_NAME = 'W'.repeat(30);

/** Takes the last match, because a sheet or dialog follows the screen in the DOM. */
function getControl(page: Page, role: ControlRole, name: AccessibleName): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

function getCard(page: Page, personName: string): Locator {
  return getButton(page, new RegExp(`^${personName},`));
}

export function tapControl(role: ControlRole, name: AccessibleName): Step {
  return (page) => tapOnce(getControl(page, role, name));
}

export function tapButton(name: AccessibleName): Step {
  return tapControl('button', name);
}

export function fillField(name: AccessibleName, text: string): Step {
  return (page) => getControl(page, 'textbox', name).fill(text);
}

export function waitForText(text: string): Step {
  return (page) => getVisibleText(page, text).waitFor();
}

export function openBoard(personName: string): Step {
  return (page) => tapOnce(getCard(page, personName));
}

export function openPersonSheet(personName: string): Step {
  return (page) => holdTouch(getCard(page, personName), page.getByRole('dialog'));
}
