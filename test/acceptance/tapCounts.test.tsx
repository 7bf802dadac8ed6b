import { buildEntry } from '../../dev/fixtures/builders';
import { getProgressBar, queryModal } from '../support/elements';
import { buildPastGoal, buildPupils } from '../support/recordBuilders';
import { renderBoard, renderPeople } from '../support/renderScreens';
import { pressButton } from '../support/userActions';

// Each call of pressButton is one tap.

test('a star, from launch, takes 1 tap', async () => {
  const { getRows } = await renderPeople();

  await pressButton('Add star for Mia, today 0');

  expect(await getRows('Entry')).toMatchObject([{ personId: 'mia', kind: 'star' }]);
});

test('a star with a recent note, on the Board, takes 3 taps and no typing', async () => {
  const { getRows } = await renderBoard({
    entries: [buildEntry({ localDay: '2026-03-09', note: 'Asked for help' })],
  });

  await pressButton('Add star for Mia, today 0');
  await pressButton('Note');
  await pressButton('Asked for help');

  expect((await getRows('Entry')).at(-1)).toMatchObject({
    localDay: '2026-03-10',
    note: 'Asked for help',
  });
  expect(queryModal()).not.toBeOnTheScreen();
});

test('restarting a full board takes 1 tap', async () => {
  await renderBoard({ goals: [buildPastGoal('2026-03-09')] });

  await pressButton('Start again');

  expect(getProgressBar()).toHaveAccessibleName('Morning routine, 0 of 5 stars');
});

test('a star each for 30 pupils takes 3 taps', async () => {
  const people = buildPupils(30);
  const { getRows } = await renderPeople({ people });

  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Add star for 30 people');

  expect(await getRows('Entry')).toMatchObject(
    people.map(({ id }) => ({ personId: id, kind: 'star' })),
  );
});
