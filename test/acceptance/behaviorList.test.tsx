import { screen } from '@testing-library/react-native';

import { buildBehavior, buildGoal, buildSetbacks, buildStars } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import { listAnnouncements } from '../support/device';
import { getButton, getField, getHeading, listButtonNames, queryButton } from '../support/elements';
import { advanceTime } from '../support/renderApp';
import { renderGoals } from '../support/renderScreens';
import { delaySql, failSql } from '../support/sqlInterceptors';
import { enterText, pressButton, pressRepeatedly, selectOption } from '../support/userActions';

const ADD_STAR_BEHAVIOR = 'Add behaviour: Earns a star';
const ADD_SETBACK_BEHAVIOR = 'Add behaviour: Logs a setback';

async function renderBehaviors(options?: TestOptions) {
  const app = await renderGoals(options);
  await pressButton('Behaviours');
  return app;
}

async function saveName(name: string) {
  await enterText('Name', name);
  await pressButton('Save');
}

const buildStarBehaviors = (...names: string[]) => names.map((name) => buildBehavior({ name }));
const listBehaviorNames = () => listButtonNames(/^Edit /).map((name) => name?.replace('Edit ', ''));
const listSuggestions = () =>
  listButtonNames(/^Add suggestion: /).map((name) => name?.replace('Add suggestion: ', ''));

test.each([
  ['no goal', []],
  ['a goal', [buildGoal()]],
])('Goals opens the behaviours of a person with %s', async (_description, goals) => {
  await renderBehaviors({ goals });

  expect(getHeading('Mia’s behaviours')).toBeOnTheScreen();
});

describe('adding a behaviour', () => {
  test.each([
    [ADD_STAR_BEHAVIOR, 'star', '⏳'],
    [ADD_SETBACK_BEHAVIOR, 'setback', '✋'],
  ])('with "%s" stores the kind %s', async (buttonName, kind, emoji) => {
    const { getRows } = await renderBehaviors();
    await pressButton(buttonName);
    await selectOption(emoji);

    await saveName('  At the table ');

    expect(await getRows('Behavior')).toMatchObject([{ kind, name: 'At the table', emoji }]);
    expect(listBehaviorNames()).toEqual(['At the table']);
  });

  test.each([
    ['an empty name', ' ', 'Enter a name.'],
    ['31 characters', 'W'.repeat(31), 'Use 30 characters or fewer.'],
    ['a name that the other kind has', 'WAITS', 'There is already a behaviour with this name.'],
  ])('with %s gets an inline error', async (_description, name, expectedError) => {
    const { getRows } = await renderBehaviors({ behaviors: buildStarBehaviors('Waits') });
    await pressButton(ADD_SETBACK_BEHAVIOR);

    await saveName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await getRows('Behavior')).toHaveLength(1);
  });

  test('is not offered in a full section', async () => {
    await renderBehaviors({ behaviors: buildStarBehaviors(...'ABCDEF') });

    expect(
      screen.getByText('This list holds up to 6. Remove one to add another.'),
    ).toBeOnTheScreen();
    expect(listButtonNames(/^Add /)).toEqual([ADD_SETBACK_BEHAVIOR]);
  });
});

describe('a suggestion', () => {
  test('comes from the frequent notes of each kind and the common star behaviours', async () => {
    await renderBehaviors({
      entries: [
        ...buildStars(2, { note: 'Asked for help' }),
        ...buildStars(1, { note: 'Used once' }),
        ...buildSetbacks(2, { note: 'Shouting' }),
      ],
    });

    expect(listSuggestions()).toEqual([
      'Asked for help',
      'Brushes teeth',
      'Gets dressed',
      'Shares',
      'Tidies up',
      'Shouting',
    ]);
  });

  test('does not come from the notes of entries that have a behaviour', async () => {
    await renderBehaviors({
      behaviors: buildStarBehaviors('Waits'),
      entries: buildStars(2, { note: 'At the shop', behaviorId: 'mia-waits' }),
    });

    expect(listSuggestions()).not.toContain('At the shop');
  });

  test('is added with one tap, and is then no longer suggested', async () => {
    const { getRows } = await renderBehaviors();

    await pressButton('Add suggestion: Shares');

    expect(await getRows('Behavior')).toMatchObject([
      { kind: 'star', name: 'Shares', emoji: '🤝' },
    ]);
    expect(listSuggestions()).not.toContain('Shares');
  });

  test('is added once on a double tap', async () => {
    const { services, getRows } = await renderBehaviors();
    services.interceptSql = delaySql(200);

    await pressRepeatedly('Add suggestion: Shares', 2);
    await advanceTime(1000);

    expect(await getRows('Behavior')).toHaveLength(1);
  });

  test('reports a failed write', async () => {
    const { services } = await renderBehaviors();
    services.interceptSql = failSql();

    await pressButton('Add suggestion: Shares');

    expect(screen.getByText(/^This was not saved/)).toBeOnTheScreen();
  });

  test('is still offered if the notes cannot be read', async () => {
    const { services } = await renderGoals();
    services.interceptSql = failSql(/GROUP BY kind, note/);

    await pressButton('Behaviours');

    expect(listSuggestions()).toContain('Shares');
  });
});

describe('editing a behaviour', () => {
  async function renderEditor(options?: TestOptions) {
    const behaviors = buildStarBehaviors('Waits', 'Shares');
    const app = await renderBehaviors({ behaviors, ...options });
    await pressButton('Edit Waits');
    return app;
  }

  test.each(['Waits for a turn', 'WAITS'])('renames it to "%s" in place', async (name) => {
    await renderEditor();

    await saveName(name);

    expect(listBehaviorNames()).toEqual([name, 'Shares']);
  });

  test('rejects the name of another', async () => {
    await renderEditor();

    await saveName('shares');

    expect(screen.getByText('There is already a behaviour with this name.')).toBeOnTheScreen();
  });

  test('deletes one with no entries on removal', async () => {
    const { getRows } = await renderEditor();

    await pressButton('Remove behaviour');
    await pressButton('Remove');

    expect(await getRows('Behavior')).toMatchObject([{ name: 'Shares' }]);
  });

  test('keeps the name of one with entries on removal', async () => {
    const { getRows } = await renderEditor({ entries: buildStars(1, { behaviorId: 'mia-waits' }) });

    await pressButton('Remove behaviour');
    await pressButton('Remove');

    expect(listBehaviorNames()).toEqual(['Shares']);
    expect((await getRows('Behavior'))[0]).toMatchObject({
      name: 'Waits',
      removedDay: '2026-03-10',
    });
  });

  test('keeps the input if the removal is cancelled', async () => {
    await renderEditor();
    await enterText('Name', 'Waits for a turn');

    await pressButton('Remove behaviour');
    await pressButton('Cancel');

    expect(getField('Name')).toHaveDisplayValue('Waits for a turn');
  });
});

describe('reordering', () => {
  async function startReordering() {
    await renderBehaviors({ behaviors: buildStarBehaviors('Waits', 'Shares', 'Reads') });
    await pressButton('Reorder: Earns a star');
  }

  test('is not offered for a single behaviour', async () => {
    await renderBehaviors({ behaviors: buildStarBehaviors('Waits') });

    expect(queryButton(/^Reorder/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Move up: Shares', ['Shares', 'Waits', 'Reads']],
    ['Move down: Shares', ['Waits', 'Reads', 'Shares']],
  ])('with "%s" gives %j', async (buttonName, expectedNames) => {
    await startReordering();

    await pressButton(buttonName);

    await pressButton('Done reordering: Earns a star');
    expect(listBehaviorNames()).toEqual(expectedNames);
  });

  test('stops at both ends', async () => {
    await startReordering();

    expect(getButton('Move up: Waits')).toBeDisabled();
    expect(getButton('Move down: Reads')).toBeDisabled();
  });

  test('announces the new position', async () => {
    await startReordering();

    await pressButton('Move up: Reads');

    expect(listAnnouncements()).toContain('“Reads” is now number 2.');
  });
});
