import { screen } from '@testing-library/react-native';

import {
  buildBehavior,
  buildEntry,
  buildGoal,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import type { Entry } from '../../src/domain/entry';
import { pressAndroidBack } from '../support/device';
import {
  getButton,
  getCard,
  getField,
  getLabel,
  getModal,
  getProgressBar,
  getRadio,
  listEntryRows,
  queryModal,
  readFigure,
} from '../support/elements';
import { buildDailyStars } from '../support/recordBuilders';
import { renderHistory } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import {
  deleteEntry,
  enterText,
  goBack,
  performAction,
  pressButton,
  selectOption,
} from '../support/userActions';

describe('deleting an entry', () => {
  test('asks first, and names the entry', async () => {
    const { getRows } = await renderHistory({ entries: buildStars(1) });

    // Reanimated cannot measure a row under Jest, so the swipe itself needs a browser test.
    await performAction(getButton('Star at 12:00'), 'delete');

    expect(getModal()).toHaveTextContent(/Delete this entry\?Star at 12:00 on Tuesday 10 March\./);
    expect(await getRows('Entry')).toHaveLength(1);
  });

  test('can be cancelled', async () => {
    await renderHistory({ entries: buildStars(1) });
    await performAction(getButton('Star at 12:00'), 'delete');

    await pressButton('Cancel');

    expect(listEntryRows()).toEqual(['Star at 12:00']);
  });

  test('works from its sheet, without a swipe', async () => {
    await renderHistory({ entries: [...buildStars(1), ...buildSetbacks(1)] });
    await pressButton('Star at 12:00');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(listEntryRows()).toEqual(['Setback at 12:00']);
  });

  test.each([
    ['no changes', ''],
    ['an unsaved note', 'Waited'],
  ])('is cancelled by Android Back, which returns to a sheet with %s', async (_draft, text) => {
    await renderHistory({ entries: buildStars(1) });
    await pressButton('Star at 12:00');
    await enterText('What happened?', text);
    await pressButton('Delete entry');

    await pressAndroidBack();

    expect(getField('What happened?')).toHaveDisplayValue(text);
  });

  test('updates the streak, the Board, the goal and the list', async () => {
    await renderHistory({
      entries: buildDailyStars('2026-03-09', '2026-03-10'),
      goals: [buildGoal()],
    });

    await deleteEntry('Star at 12:00');

    expect(readFigure('Current streak')).toBe('1 day');
    await goBack();
    expect(readFigure('Stars today')).toBe('0');
    expect(getProgressBar()).toHaveTextContent('0 / 5 stars');
    await goBack();
    expect(getCard('Mia')).toHaveAccessibleName(/^Mia, Net 0, 1-day streak/);
  });
});

describe('an entry’s note', () => {
  const earlierEntry = buildEntry({ localDay: '2026-03-09', note: 'Shared' });

  async function renderSheet(note: string | null) {
    const app = await renderHistory({ entries: [earlierEntry, buildEntry({ note })] });
    await pressButton(/^Star at 12:00/);
    return app;
  }

  test.each([
    ['changed', 'Waited calmly', 'Star at 12:00, Waited calmly'],
    ['removed', '', 'Star at 12:00'],
  ])('can be %s', async (_change, note, expectedRow) => {
    await renderSheet('Waited');
    expect(getField('What happened?')).toHaveDisplayValue('Waited');

    await enterText('What happened?', note);
    await pressButton('Save');

    expect(listEntryRows()).toEqual([expectedRow]);
  });

  test('is set by one tap on a recent note, if it has none', async () => {
    await renderSheet(null);

    await pressButton('Shared');

    expect(queryModal()).toBeNull();
    expect(listEntryRows()).toEqual(['Star at 12:00, Shared']);
  });

  test('is unchanged after a recent note is tapped and the sheet is discarded', async () => {
    const longNote = 'Waited for ten minutes in a loud queue, and asked for a break afterwards';
    await renderSheet(longNote);

    await pressButton('Shared');
    await pressButton('Close');
    await pressButton('Discard');

    expect(listEntryRows()).toEqual([`Star at 12:00, ${longNote}`]);
  });

  test('stays in the field if a recent note is not saved', async () => {
    const { services } = await renderSheet(null);
    services.interceptSql = failSql();

    await pressButton('Shared');

    expect(getModal()).toHaveTextContent(/This was not saved/);
    expect(getField('What happened?')).toHaveDisplayValue('Shared');
  });
});

describe('an entry’s behaviour', () => {
  const behaviors = [
    buildBehavior({ name: 'Waits' }),
    buildBehavior({ name: 'Shares' }),
    buildBehavior({ name: 'Tidies', removedDay: '2026-03-10' }),
    buildBehavior({ name: 'Hitting', kind: 'setback' }),
  ];

  async function renderSheet(entry: Partial<Entry>) {
    await renderHistory({ behaviors, entries: [buildEntry(entry)] });
    await pressButton(/^Star at 12:00/);
  }

  const listOptions = () =>
    screen
      .queryAllByRole('radio')
      .map(getLabel)
      .filter((label) => !label?.endsWith('days'));

  test('is named in its row beside the note, also after it was removed', async () => {
    await renderHistory({
      behaviors,
      entries: [buildEntry({ behaviorId: 'mia-tidies', note: 'Unasked' })],
    });

    expect(getButton('Star at 12:00, Tidies, Unasked')).toHaveTextContent('TidiesUnasked12:00');
  });

  test.each([
    ['Shares', 'Star at 12:00, Shares, Calmly'],
    ['No behaviour', 'Star at 12:00, Calmly'],
  ])('can be corrected to "%s"', async (optionName, expectedRow) => {
    await renderSheet({ behaviorId: 'mia-waits', note: 'Calmly' });

    await selectOption(optionName);
    await pressButton('Save');

    expect(listEntryRows()).toEqual([expectedRow]);
  });

  test('is chosen from the current behaviours of the entry’s kind', async () => {
    await renderSheet({});

    expect(listOptions()).toEqual(['Waits', 'Shares', 'No behaviour']);
  });

  test('stays checked if it was removed', async () => {
    await renderSheet({ behaviorId: 'mia-tidies' });

    expect(getRadio('Tidies (removed)')).toBeChecked();
  });

  test('is not offered to a person without behaviours', async () => {
    await renderHistory({ entries: buildStars(1) });

    await pressButton('Star at 12:00');

    expect(listOptions()).toEqual([]);
  });

  test('is not discarded without a question', async () => {
    await renderSheet({});
    await selectOption('Shares');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getRadio('Shares')).toBeChecked();
  });
});
