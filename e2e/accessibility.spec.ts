import { expect } from '@playwright/test';

import { SCENARIOS } from '../dev/preview/scenarios/allScenarios';
import { STATES } from './states/allStates';
import { openState } from './states/appState';
import { BOARD_STATES } from './states/boardStates';
import {
  findAxeViolations,
  findBoardButtonFaults,
  findHorizontalOverflows,
  findSmallTargets,
} from './support/audits';
import { COLOR_SCHEMES, DISPLAYS, setColorScheme, setDisplay } from './support/displays';
import { getVisibleText } from './support/locators';
import { setLocale } from './support/preview';
import { sharedPageTest as test } from './support/test';

/** German has the longest words and sentences of the app's languages. */
const LONGEST_LOCALE = 'de-DE';
const NARROW_DISPLAYS = DISPLAYS.filter((display) => display.width === 320);

test('every preview scenario has a state', () => {
  const coveredScenarios = new Set(Object.values(STATES).map((state) => state.scenario));

  expect(coveredScenarios).toEqual(new Set(Object.keys(SCENARIOS)));
});

test('setLocale changes the language of the open screen', async ({ page }) => {
  await openState(page, STATES['settings-typical']);

  await setLocale(page, LONGEST_LOCALE);

  await expect(getVisibleText(page, 'Einstellungen')).toBeVisible();
});

for (const [stateName, state] of Object.entries(STATES)) {
  test(`${stateName} passes axe in both themes and the layout audits at every size`, async ({
    page,
  }) => {
    await openState(page, state);

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await findAxeViolations(page), `axe violations, ${colorScheme}`).toEqual([]);
    }
    for (const display of DISPLAYS) {
      await setDisplay(page, display);
      expect.soft(await findHorizontalOverflows(page), `overflows, ${display.name}`).toEqual([]);
      expect.soft(await findSmallTargets(page), `small targets, ${display.name}`).toEqual([]);
      if (stateName in BOARD_STATES) {
        expect.soft(await findBoardButtonFaults(page), `buttons, ${display.name}`).toEqual([]);
      }
    }
    await expect(getVisibleText(page, state.expectedText), 'the audited state').toBeVisible();

    await setLocale(page, LONGEST_LOCALE);
    for (const display of NARROW_DISPLAYS) {
      await setDisplay(page, display);
      expect
        .soft(await findHorizontalOverflows(page), `overflows, ${LONGEST_LOCALE}, ${display.name}`)
        .toEqual([]);
    }
  });
}
