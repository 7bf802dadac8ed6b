/** Each function starts the app and navigates to one screen. `people` defaults to Mia alone. */
import { buildPerson } from '../../dev/fixtures/builders';
import type { TestOptions } from './createTestServices';
import { renderApp } from './renderApp';
import { openBoard, pressButton } from './userActions';

export function renderPeople(options?: TestOptions) {
  return renderApp({ people: [buildPerson()], ...options });
}

/** Opens the Board of the first person. */
export async function renderBoard(options?: TestOptions) {
  const app = await renderPeople(options);
  await openBoard(options?.people?.[0]?.name ?? 'Mia');
  return app;
}

function createRenderer(renderParent: typeof renderApp, buttonName: string) {
  return async (options?: TestOptions) => {
    const app = await renderParent(options);
    await pressButton(buttonName);
    return app;
  };
}

/** Starts with no people, unlike the others. */
export const renderNewPerson = createRenderer(renderApp, 'Add person');
export const renderSettings = createRenderer(renderPeople, 'Settings');
export const renderGoals = createRenderer(renderBoard, 'Goals');
export const renderNewGoal = createRenderer(renderGoals, 'New goal');
export const renderHistory = createRenderer(renderBoard, 'History');
export const renderPatterns = createRenderer(renderHistory, 'Patterns');
export const renderSummary = createRenderer(renderHistory, 'Summary');
export const renderMissedEntry = createRenderer(renderHistory, 'Add missed entry, Tue 10 Mar');
