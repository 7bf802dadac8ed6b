import { screen } from '@testing-library/react-native';

import { buildEntry, buildPerson } from '../../dev/fixtures/builders';
import { getField, getRadio, listButtonNames, queryButton } from '../support/elements';
import { advanceTime } from '../support/renderApp';
import { renderBoard } from '../support/renderScreens';
import { failSql } from '../support/sqlInterceptors';
import {
  addStar,
  enterText,
  goBack,
  logSetback,
  openBoard,
  pressButton,
  saveNote,
  selectOption,
} from '../support/userActions';

describe('the note sheet', () => {
  test('attaches a note to the last entry while the toast shows', async () => {
    const { getRows } = await renderBoard();
    await addStar();
    await pressButton('Note');
    expect(screen.getByText('For the entry logged at 16:30.')).toBeOnTheScreen();

    await saveNote('Asked for help');

    expect(await getRows('Entry')).toMatchObject([{ note: 'Asked for help' }]);
  });

  test('defaults to the next entry after the toast has gone', async () => {
    await renderBoard();
    await addStar();
    await advanceTime(5000);

    await pressButton('Note');

    expect(getRadio('Next entry')).toBeChecked();
    expect(screen.getByText('For the next entry you log for Mia.')).toBeOnTheScreen();
  });

  test('still offers the last entry after the toast has gone', async () => {
    const { getRows } = await renderBoard();
    await logSetback();
    await advanceTime(5000);
    await pressButton('Note');

    await selectOption('Last setback');
    await saveNote('Loud room');

    expect(await getRows('Entry')).toMatchObject([{ note: 'Loud room' }]);
  });

  test('keeps its target when the toast expires during typing', async () => {
    const { getRows } = await renderBoard();
    await addStar();
    await pressButton('Note');

    await advanceTime(6000);
    await saveNote('Asked for help');

    expect(await getRows('Entry')).toMatchObject([{ note: 'Asked for help' }]);
  });

  test('does not offer an entry from an earlier visit', async () => {
    await renderBoard();
    await addStar();
    await advanceTime(5000);
    await goBack();
    await openBoard('Mia');

    await pressButton('Note');

    expect(screen.queryByRole('radio', { name: 'Last star' })).not.toBeOnTheScreen();
  });

  test('rejects 121 characters with an inline error', async () => {
    const { getRows } = await renderBoard();
    await addStar();
    await pressButton('Note');

    await saveNote('a'.repeat(121));

    expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
    expect(await getRows('Entry')).toMatchObject([{ note: null }]);
  });

  test('asks before it discards typed text', async () => {
    await renderBoard();
    await pressButton('Note');
    await enterText('What happened?', 'Shared a toy');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getField('What happened?')).toHaveDisplayValue('Shared a toy');
  });
});

describe('a note for the next entry', () => {
  async function renderPendingNote() {
    const app = await renderBoard();
    await pressButton('Note');
    await saveNote('Shared a toy');
    return app;
  }

  test('shows on the chip until that entry is logged', async () => {
    await renderPendingNote();
    expect(queryButton('Next: Shared a toy')).toBeOnTheScreen();

    await addStar();

    expect(queryButton('Next: Shared a toy')).not.toBeOnTheScreen();
  });

  test('is attached to one entry only', async () => {
    const { getRows } = await renderPendingNote();

    await addStar();
    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ note: 'Shared a toy' }, { note: null }]);
  });

  test('can be removed from the chip', async () => {
    const { getRows } = await renderPendingNote();

    await pressButton('Remove the note for the next entry');
    await addStar();

    expect(await getRows('Entry')).toMatchObject([{ note: null }]);
  });

  test('stays on the chip if the entry is not saved', async () => {
    const { services } = await renderPendingNote();
    services.interceptSql = failSql();

    await addStar();

    expect(queryButton('Next: Shared a toy')).toBeOnTheScreen();
  });
});

describe('recent notes', () => {
  test('that differ only in case or spacing are one chip', async () => {
    await renderBoard({
      entries: [
        buildEntry({ localTime: '09:00', note: 'asked  for HELP' }),
        buildEntry({ localTime: '10:00', note: 'Asked for help' }),
      ],
    });

    await pressButton('Note');

    expect(listButtonNames(/help/i)).toEqual(['Asked for help']);
  });

  test('exclude those of other people', async () => {
    await renderBoard({
      people: [buildPerson(), buildPerson({ name: 'Leo' })],
      entries: [
        buildEntry({ note: 'Shared a toy' }),
        buildEntry({ personId: 'leo', note: 'Shared a book' }),
      ],
    });

    await pressButton('Note');

    expect(listButtonNames(/^Shared/)).toEqual(['Shared a toy']);
  });
});

test('a note for the next entry survives leaving the Board', async () => {
  const { getRows } = await renderBoard();
  await pressButton('Note');
  await saveNote('Waited calmly');

  await goBack();
  await addStar();

  expect(await getRows('Entry')).toMatchObject([{ note: 'Waited calmly' }]);
});

test('a recent note asks before it replaces typed text', async () => {
  await renderBoard({ entries: [buildEntry({ note: 'Shared' })] });
  await pressButton('Note');
  await enterText('What happened?', 'Waited');

  await pressButton('Shared');
  await pressButton('Keep editing');

  expect(getField('What happened?')).toHaveDisplayValue('Waited');
});

test('with hideSetbacks, the next entry is offered no setback note', async () => {
  await renderBoard({
    people: [buildPerson({ hideSetbacks: true })],
    entries: [buildEntry({ note: 'Shared' }), buildEntry({ kind: 'setback', note: 'Shouted' })],
  });

  await pressButton('Note');

  expect(listButtonNames(/^Sh/)).toEqual(['Shared']);
});
