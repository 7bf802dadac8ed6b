import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import type { FakeServices } from '../../dev/fakes/FakeServices';
import {
  buildBehavior,
  buildEntry,
  buildGoal,
  buildGroup,
  buildPerson,
} from '../../dev/fixtures/builders';
import { auditControls } from '../support/auditControls';
import { createTestServices } from '../support/createTestServices';
import { finishModalTransition } from '../support/device';
import { getButton, getDailyChart, getLabel, getModal, type Name } from '../support/elements';
import { buildPastGoal, buildPupils } from '../support/recordBuilders';
import { advanceTime, mountApp, renderApp } from '../support/renderApp';
import { renderBoard, renderHistory } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import {
  addStar,
  enterText,
  longPressCard,
  openCardSheet,
  performAction,
  pressButton,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

/** Longer than a modal's closing transition. */
const TRANSITION_TIMEOUT_MS = 1000;

const fixture = {
  people: [
    buildPerson(),
    buildPerson({ name: 'Leo' }),
    buildPerson({ name: 'Sam', archived: true }),
  ],
  entries: [buildEntry({ note: 'Waited' })],
  goals: [
    buildPastGoal('2026-03-05', { title: 'Sharing' }),
    buildGoal({ targetStars: 2, rewardText: 'Bubbles' }),
  ],
  behaviors: [buildBehavior(), buildBehavior({ name: 'Hitting', kind: 'setback' })],
  rewardLists: { mia: [{ text: 'Puzzle', emoji: '🧩' }] },
  groups: [buildGroup()],
};

const MIA_CARD = /^Mia, /;
const ENTRY_ROW = /^Star at 12:00/;

/** Starts on the list and presses each of `buttonNames`. */
async function renderPath(buttonNames: Name[]) {
  const app = await renderApp(fixture);
  for (const name of buttonNames) await pressButton(name);
  return app;
}

describe('every control has a role, a name and a state', () => {
  test.each<[string, Name[]]>([
    ['the list', []],
    ['Last 7 days', ['7 days']],
    ['Options for a selection', ['Select', 'Select all', 'More', 'Options']],
    ['the list in selection mode', ['Select', 'Select all']],
    ['Person Edit', ['Add person', 'Options']],
    ['the Board', [MIA_CARD]],
    ['the Board without a goal', [/^Leo, /]],
    ['the reward list', [MIA_CARD, /Bubbles/, 'Edit rewards']],
    ['Behaviours', [MIA_CARD, 'Goals', /^Behaviours/]],
    ['Edit behaviour', [MIA_CARD, 'Goals', /^Behaviours/, 'Edit Waits']],
    ['Goals', [MIA_CARD, 'Goals']],
    ['Goal Edit', [MIA_CARD, 'Goals', 'Edit goal']],
    ['History', [MIA_CARD, 'History']],
    ['Add missed entry', [MIA_CARD, 'History', /^Add missed entry/]],
    ['Patterns', [MIA_CARD, 'History', 'Patterns']],
    ['the patterns of one behaviour', [MIA_CARD, 'History', 'Patterns', /^Waits/]],
    ['the Summary', [MIA_CARD, 'History', 'Summary']],
    ['Settings', ['Settings']],
    ['Privacy', ['Settings', /^Privacy/]],
    ['Archived people', ['Settings', /^Archived people/]],
  ])('on %s', async (_screenName, path) => {
    await renderPath(path);

    expect(auditControls(screen.container)).toEqual([]);
  });

  test.each<[string, Name[]]>([
    ['the list', []],
    ['the Board', [MIA_CARD]],
  ])('on %s with a toast and a celebration', async (_screenName, path) => {
    await renderPath([...path, 'Add star for Mia, today 1']);
    await waitForCelebration();

    expect(auditControls(screen.container)).toEqual([]);
  });

  test('on the Board with a full goal', async () => {
    await renderBoard({ goals: [buildPastGoal('2026-03-09')] });

    expect(auditControls(screen.container)).toEqual([]);
  });

  test.each([
    ['First run', []],
    ['the list with everyone archived', [buildPerson({ archived: true })]],
    ['the compact list', buildPupils(13)],
  ])('on %s', async (_screenName, people) => {
    await renderApp({ people });

    expect(auditControls(screen.container)).toEqual([]);
  });

  test('on a screen with a failed write and a failed read', async () => {
    const { services } = await renderBoard();
    services.interceptSql = failSql(/SELECT/);
    await addStar();
    await pressButton('History');

    expect(auditControls(screen.container)).toEqual([]);
  });

  test('on the error screen', async () => {
    const { services } = await createTestServices();
    services.interceptSql = failSql(/SELECT/);
    await mountApp(services);
    await pressButton('Retry');

    expect(auditControls(screen.container)).toEqual([]);
  });
});

/** Returns the label or text of the element that last took the screen reader's focus. */
function getFocusedName({ focusedElements }: FakeServices) {
  // Under Jest, a ref is the instance of a mock component, which has the element's props.
  const element = focusedElements.at(-1) as Pick<TestInstance, 'props'> | undefined;
  return element ? (getLabel(element) ?? element.props.children) : '';
}

interface OverlayCase {
  title: string;
  path: Name[];
  /** A field to fill in before `openButtonLabel` is pressed. */
  fieldLabel?: string;
  openButtonLabel: RegExp;
  /** The accessibility action of `openButtonLabel` that opens the overlay. Defaults to a press. */
  actionName?: string;
  closeButtonLabel: string;
}

describe.each<OverlayCase>([
  {
    title: 'Mia',
    path: [],
    openButtonLabel: MIA_CARD,
    actionName: 'longpress',
    closeButtonLabel: 'Close',
  },
  { title: 'Note', path: [MIA_CARD], openButtonLabel: /^Note$/, closeButtonLabel: 'Close' },
  {
    title: 'Choose a reward',
    path: [MIA_CARD],
    openButtonLabel: /Bubbles/,
    closeButtonLabel: 'Close',
  },
  {
    title: 'Add event',
    path: [MIA_CARD, 'History'],
    openButtonLabel: /^Add event/,
    closeButtonLabel: 'Close',
  },
  {
    title: 'Sharing',
    path: [MIA_CARD, 'Goals'],
    openButtonLabel: /^Sharing, /,
    closeButtonLabel: 'Close',
  },
  {
    title: 'End this goal?',
    path: [MIA_CARD, 'Goals'],
    openButtonLabel: /^End goal$/,
    closeButtonLabel: 'Cancel',
  },
  {
    title: 'Star at 12:00',
    path: [MIA_CARD, 'History'],
    openButtonLabel: /, Waited$/,
    closeButtonLabel: 'Close',
  },
  {
    title: 'Delete all data?',
    path: ['Settings'],
    openButtonLabel: /^Delete all data$/,
    closeButtonLabel: 'Cancel',
  },
  {
    title: 'Delete this entry?',
    path: [MIA_CARD, 'History'],
    openButtonLabel: ENTRY_ROW,
    actionName: 'delete',
    closeButtonLabel: 'Cancel',
  },
  {
    title: 'Replace the active goal?',
    path: [MIA_CARD, 'Goals', 'New goal'],
    fieldLabel: 'Title',
    openButtonLabel: /^Save goal$/,
    closeButtonLabel: 'Cancel',
  },
  {
    title: 'Achieve the goal now?',
    path: [MIA_CARD, 'Goals', 'Edit goal', 'Fewer stars'],
    openButtonLabel: /^Save goal$/,
    closeButtonLabel: 'Cancel',
  },
  {
    title: 'Discard changes?',
    path: ['Add person'],
    fieldLabel: 'Name',
    openButtonLabel: /^Back$/,
    closeButtonLabel: 'Keep editing',
  },
])(
  'the sheet or dialog $title',
  ({ title, path, fieldLabel, openButtonLabel, actionName, closeButtonLabel }) => {
    async function renderOverlay() {
      const app = await renderPath(path);
      if (fieldLabel) await enterText(fieldLabel, 'Sam');
      if (actionName) await performAction(getButton(openButtonLabel), actionName);
      else await pressButton(openButtonLabel);
      await finishModalTransition();
      return app;
    }

    test('gives every control a role, a name and a state', async () => {
      await renderOverlay();

      expect(auditControls(getModal())).toEqual([]);
    });

    test('takes focus, and returns it to the control that opened it', async () => {
      const { services } = await renderOverlay();
      expect(getFocusedName(services)).toBe(title);

      await pressButton(closeButtonLabel);
      await advanceTime(TRANSITION_TIMEOUT_MS);

      expect(getFocusedName(services)).toMatch(openButtonLabel);
    });
  },
);

describe('a dialog that replaces a sheet takes focus and has accessible controls', () => {
  test.each<[string, Name[], () => Promise<void>, string]>([
    ['Delete Mia?', [], () => openCardSheet('Mia'), 'Delete'],
    ['Delete this goal?', [MIA_CARD, 'Goals'], () => pressButton(/^Sharing, /), 'Delete'],
    ['Delete this entry?', [MIA_CARD, 'History'], () => pressButton(ENTRY_ROW), 'Delete entry'],
  ])('%s', async (title, path, openSheet, buttonName) => {
    const { services } = await renderPath(path);
    await openSheet();
    await finishModalTransition();

    await pressButton(buttonName);

    expect(getFocusedName(services)).toBe(title);
    expect(auditControls(getModal())).toEqual([]);
  });
});

test('a sheet that a long press opened returns focus to that card', async () => {
  const { services } = await renderPath([/^Add star for Leo/]);
  await longPressCard('Mia');

  await pressButton('Close');
  await advanceTime(TRANSITION_TIMEOUT_MS);

  expect(getFocusedName(services)).toMatch(MIA_CARD);
});

describe('every gesture has an accessibility action', () => {
  test.each<[string, Name[]]>([
    ['the list', []],
    ['History', [MIA_CARD, 'History']],
    ['Settings', ['Settings']],
  ])('on %s', async (_screenName, path) => {
    await renderPath(path);

    const detectors = screen.container.queryAll(
      (element) => 'handlerTags' in element.props && !isHiddenFromAccessibility(element),
    );
    expect(detectors).not.toEqual([]);
    for (const detector of detectors) {
      expect(detector.queryAll(({ props }) => props.accessibilityActions?.length > 0)).toHaveLength(
        1,
      );
    }
  });

  test('the chart’s actions step through its days', async () => {
    await renderHistory(fixture);

    await performAction(getDailyChart(), 'decrement');
    expect(getDailyChart()).toHaveAccessibilityValue({ text: 'Mon 9 Mar: No entries' });

    await performAction(getDailyChart(), 'increment');
    expect(getDailyChart()).toHaveAccessibilityValue({ text: /^Tue 10 Mar: 1 star/ });
  });
});
