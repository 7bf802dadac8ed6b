import { expect, type Locator } from '@playwright/test';

import { STATES } from './states/allStates';
import { openState } from './states/appState';
import { getBox, getButton, getVisibleText } from './support/locators';
import { sharedPageTest as test } from './support/test';
import { tapOnce, tapRepeatedly } from './support/touch';
import { waitUntilStable } from './support/waitUntilStable';

/** `page.clock` replaces an event's own timestamp, so both taps get a fixed one here. */
async function tapTwice(target: Locator): Promise<void> {
  const descriptor = await target.page().evaluateHandle(() => {
    const original = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
    const timestamp = performance.now();
    Object.defineProperty(Event.prototype, 'timeStamp', { get: () => timestamp });
    return original ?? {};
  });
  await tapRepeatedly(target, 2);
  await descriptor.evaluate((original) => {
    Object.defineProperty(Event.prototype, 'timeStamp', original);
  });
}

test('a double tap that saves a note does not reach Log setback under it', async ({ page }) => {
  await openState(page, STATES['note-latest-entry']);

  await tapTwice(getButton(page, 'Save to this setback'));

  await expect(getButton(page, 'Log setback for Mia, today 2')).toBeVisible();
});

test('the celebration on the list does not move a star button', async ({ page }) => {
  await openState(page, STATES['people-crowded']);

  await tapRepeatedly(getButton(page, 'Add star for Dara, today 0'), 7);

  await expect(getButton(page, 'Add star for Dara, today 7')).toBeVisible();
  await expect(getVisibleText(page, 'You did it, Dara.')).toBeVisible();
});

test('a failed write does not move the star buttons on the list', async ({ page }) => {
  await openState(page, STATES['people-write-failure']);
  const button = getButton(page, /^Add star for Leo/);
  const boxWithBanner = await getBox(button);

  await tapOnce(getButton(page, 'Dismiss'));
  await waitUntilStable(page);

  expect(await getBox(button)).toEqual(boxWithBanner);
});

test('a double tap on Select does not reach Add star under it', async ({ page }) => {
  await openState(page, { scenario: 'school-30', expectedText: 'Aarav' });
  await tapOnce(page.getByRole('radio', { name: 'Red table' }));

  await tapTwice(getButton(page, 'Select'));
  await getVisibleText(page, '5 selected').waitFor();
  await waitUntilStable(page);

  await expect(getButton(page, 'Undo')).toBeHidden();
});
