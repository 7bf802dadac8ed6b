import { screen } from '@testing-library/react-native';

import { buildBehavior, buildEntry, buildPerson } from '../../dev/fixtures/builders';
import type { Entry } from '../../src/domain/entry';
import type { TestOptions } from '../support/createTestServices';
import {
  getField,
  getModal,
  getRadio,
  listButtonNames,
  queryButton,
  queryModal,
} from '../support/elements';
import { advanceTime } from '../support/renderApp';
import { renderBoard } from '../support/renderScreens';
import { allowSql, delaySql, failSql } from '../support/sqlInterceptors';
import {
  addStar,
  enterText,
  logSetback,
  pressButton,
  pressRepeatedly,
  selectOption,
} from '../support/userActions';

const FIELD = 'What happened?';
const ADD_STAR = 'Add star with this note';
const LOG_SETBACK = 'Log setback with this note';

async function renderSheet(options?: TestOptions) {
  const app = await renderBoard(options);
  await pressButton('Note');
  return app;
}

function buildEarlierEntry(overrides: Partial<Entry>) {
  return buildEntry({ localDay: '2026-03-09', ...overrides });
}

describe('the first tab', () => {
  test('is the latest entry, by kind and time, if it has no note', async () => {
    await renderSheet({
      entries: [buildEntry(), buildEntry({ kind: 'setback', localTime: '15:42' })],
    });

    expect(getRadio('Setback, 15:42')).toBeChecked();
  });

  test('is New entry if the latest entry has a note', async () => {
    await renderSheet({ entries: [buildEntry({ note: 'Waited' })] });

    expect(getRadio('New entry')).toBeChecked();
    expect(getField(FIELD)).toHaveDisplayValue('');
  });

  test('is New entry, alone, if today has no entry', async () => {
    await renderSheet({ entries: [buildEarlierEntry({})] });

    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(queryButton(ADD_STAR)).toBeOnTheScreen();
  });

  test('is New entry, with a message, if the latest entry cannot be read', async () => {
    const { services } = await renderBoard({ entries: [buildEntry()] });
    services.interceptSql = failSql(/FROM Entry/);

    await pressButton('Note');

    expect(getModal()).toHaveTextContent(/The last entry could not be loaded/);
    expect(queryButton(ADD_STAR)).toBeOnTheScreen();
  });
});

describe('a note for the latest entry', () => {
  test('is stored on a setback of 10 minutes ago, and not on the next star', async () => {
    const { getRows } = await renderBoard();
    await logSetback();
    await advanceTime(600_000);
    await pressButton('Note');

    await enterText(FIELD, 'Loud room');
    await pressButton('Save to this setback');
    await addStar();

    expect(await getRows('Entry')).toMatchObject([
      { kind: 'setback', note: 'Loud room' },
      { kind: 'star', note: null },
    ]);
  });

  test('starts as the stored note', async () => {
    await renderSheet({ entries: [buildEntry({ note: 'Waited' })] });

    await selectOption('Star, 12:00');

    expect(getField(FIELD)).toHaveDisplayValue('Waited');
  });

  test('keeps the entry’s behaviour', async () => {
    const { getRows } = await renderSheet({
      behaviors: [buildBehavior()],
      entries: [buildEntry({ behaviorId: 'mia-waits' })],
    });

    await enterText(FIELD, 'In the queue');
    await pressButton('Save to this star');

    expect(await getRows('Entry')).toMatchObject([
      { behaviorId: 'mia-waits', note: 'In the queue' },
    ]);
  });

  test('keeps its entry when midnight passes during typing', async () => {
    const { getRows } = await renderSheet({
      time: '2026-03-10T23:59:30Z',
      entries: [buildEntry()],
    });
    await enterText(FIELD, 'Waited');

    await advanceTime(60_000);
    await pressButton('Save to this star');

    expect(await getRows('Entry')).toMatchObject([{ note: 'Waited' }]);
  });

  test('stays in the field if it is not saved', async () => {
    const { services } = await renderSheet({ entries: [buildEntry()] });
    await enterText(FIELD, 'Waited');
    services.interceptSql = failSql();

    await pressButton('Save to this star');

    expect(getModal()).toHaveTextContent(/This was not saved/);
    expect(getField(FIELD)).toHaveDisplayValue('Waited');
  });
});

describe('a note for a new entry', () => {
  test.each([
    [ADD_STAR, 'star'],
    [LOG_SETBACK, 'setback'],
  ])('is logged at once by "%s"', async (buttonName, kind) => {
    const { getRows, audio } = await renderSheet();
    await enterText(FIELD, 'At the park');

    await pressButton(buttonName);

    expect(await getRows('Entry')).toMatchObject([{ kind, note: 'At the park' }]);
    expect(audio.playedCues).toEqual([kind]);
    expect(queryModal()).toBeNull();
  });

  test('is logged once by a double tap', async () => {
    const { getRows, services } = await renderSheet();
    services.interceptSql = delaySql(200);

    await pressRepeatedly(ADD_STAR, 2);
    await advanceTime(1000);

    expect(await getRows('Entry')).toHaveLength(1);
  });

  test('stays in the field, under a message, if the entry is not saved', async () => {
    const { services } = await renderSheet();
    await enterText(FIELD, 'At the park');
    services.interceptSql = failSql();

    await pressButton(ADD_STAR);

    expect(getModal()).toHaveTextContent(/was not saved/);
    expect(getField(FIELD)).toHaveDisplayValue('At the park');
  });

  test('is not stored on a later entry after it is discarded', async () => {
    const { getRows, services } = await renderSheet();
    await enterText(FIELD, 'At the park');
    services.interceptSql = failSql();
    await pressButton(ADD_STAR);
    services.interceptSql = allowSql;

    await pressButton('Close');
    await pressButton('Discard');
    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ note: null }]);
  });
});

test.each([
  ['Star, 12:00', 'Save to this star'],
  ['New entry', ADD_STAR],
])('the tab "%s" rejects 121 characters with an inline error', async (tabName, buttonName) => {
  const { getRows } = await renderSheet({ entries: [buildEntry()] });
  await selectOption(tabName);

  await enterText(FIELD, 'a'.repeat(121));
  await pressButton(buttonName);

  expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
  expect(await getRows('Entry')).toMatchObject([{ note: null }]);
});

describe('text in the other tab', () => {
  async function renderDraftInOtherTab() {
    const app = await renderSheet({ entries: [buildEntry()] });
    await enterText(FIELD, 'For the first');
    await selectOption('New entry');
    return app;
  }

  test('is kept apart', async () => {
    await renderDraftInOtherTab();
    await enterText(FIELD, 'For the second');

    await selectOption('Star, 12:00');

    expect(getField(FIELD)).toHaveDisplayValue('For the first');
  });

  test('is not discarded without a question', async () => {
    await renderDraftInOtherTab();

    await pressButton('Close');

    expect(getModal()).toHaveTextContent(/Discard changes\?/);
  });

  test('can still be saved to its own entry after a new one is logged', async () => {
    const { getRows } = await renderDraftInOtherTab();
    await enterText(FIELD, 'For the second');

    await pressButton(LOG_SETBACK);
    await pressButton('Save to this star');

    expect(await getRows('Entry')).toMatchObject([
      { kind: 'star', note: 'For the first' },
      { kind: 'setback', note: 'For the second' },
    ]);
    expect(queryModal()).toBeNull();
  });
});

describe('a recent note', () => {
  const earlierEntry = buildEarlierEntry({ note: 'Shared' });

  test('is saved at once onto an entry without a note', async () => {
    const { getRows } = await renderSheet({ entries: [earlierEntry, buildEntry()] });

    await pressButton('Shared');

    expect(await getRows('Entry')).toMatchObject([{ note: 'Shared' }, { note: 'Shared' }]);
    expect(queryModal()).toBeNull();
  });

  test('only fills a field that has text', async () => {
    const { getRows } = await renderSheet({ entries: [earlierEntry, buildEntry()] });
    await enterText(FIELD, 'Sha');

    await pressButton('Shared');

    expect(getField(FIELD)).toHaveDisplayValue('Shared');
    expect(await getRows('Entry')).toMatchObject([{ note: 'Shared' }, { note: null }]);
  });

  test('does not overwrite a stored note, even from an emptied field', async () => {
    const { getRows } = await renderSheet({
      entries: [earlierEntry, buildEntry({ note: 'Waited for a long time' })],
    });
    await selectOption('Star, 12:00');
    await enterText(FIELD, '');

    await pressButton('Shared');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await getRows('Entry')).toMatchObject([{}, { note: 'Waited for a long time' }]);
  });

  test('fills the field of a new entry, and logs nothing', async () => {
    const { getRows } = await renderSheet({ entries: [earlierEntry] });

    await pressButton('Shared');

    expect(getField(FIELD)).toHaveDisplayValue('Shared');
    expect(await getRows('Entry')).toHaveLength(1);
  });

  test('is one chip with those that differ only in case or spacing', async () => {
    await renderSheet({
      entries: [
        buildEntry({ localTime: '09:00', note: 'asked  for HELP' }),
        buildEntry({ localTime: '10:00', note: 'Asked for help' }),
      ],
    });

    expect(listButtonNames(/help/i)).toEqual(['Asked for help']);
  });

  test('of another person is not offered', async () => {
    await renderSheet({
      people: [buildPerson(), buildPerson({ name: 'Leo' })],
      entries: [earlierEntry, buildEntry({ personId: 'leo', note: 'Shared a book' })],
    });

    expect(listButtonNames(/^Shared/)).toEqual(['Shared']);
  });
});

describe('with Stars only', () => {
  function renderStarsOnlySheet(latestEntry: Partial<Entry>) {
    return renderSheet({
      people: [buildPerson({ hideSetbacks: true })],
      entries: [
        buildEarlierEntry({ note: 'Shared' }),
        buildEarlierEntry({ kind: 'setback', note: 'Shouted' }),
        buildEntry({ localTime: '15:42', ...latestEntry }),
      ],
    });
  }

  test.each(['star', 'setback'] as const)('a %s is "Last entry"', async (kind) => {
    await renderStarsOnlySheet({ kind });

    expect(getRadio('Last entry, 15:42')).toBeChecked();
    expect(queryButton('Save to this entry')).toBeOnTheScreen();
  });

  test('the tab of a setback names no setback and offers none of their notes', async () => {
    await renderStarsOnlySheet({ kind: 'setback' });

    expect(getModal()).not.toHaveTextContent(/setback|Shouted/i);
  });

  test('a setback that has a note gets no tab', async () => {
    await renderStarsOnlySheet({ kind: 'setback', note: 'Ran off' });

    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(getModal()).not.toHaveTextContent(/Ran off/);
  });

  test('New entry offers only the notes of stars', async () => {
    await renderStarsOnlySheet({});

    await selectOption('New entry');

    expect(listButtonNames(/^Sh/)).toEqual(['Shared']);
  });
});
