import type { Page } from '@playwright/test';

import { getVisibleText } from '../support/locators';
import { launchScenario } from '../support/preview';
import { waitUntilStable } from '../support/waitUntilStable';
import type { Step } from './steps';

export interface AppState {
  /** A key of `SCENARIOS` in dev/preview/scenarios.ts. */
  scenario: string;
  steps?: Step[];
  /** Text that is visible once the state has loaded. */
  expectedText: string;
}

export async function openState(
  page: Page,
  { scenario, steps = [], expectedText }: AppState,
): Promise<void> {
  await launchScenario(page, scenario);
  for (const runStep of steps) await runStep(page);
  await getVisibleText(page, expectedText).waitFor();
  await waitUntilStable(page);
}
