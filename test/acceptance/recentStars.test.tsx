import { screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildGoal,
  buildGroup,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import { setAppState } from '../support/device';
import { getHeading, listButtonNames, queryCelebration } from '../support/elements';
import { renderPeople } from '../support/renderScreens';
import { allowSql, failSql } from '../support/sqlInterceptors';
import { goBack, pressButton, selectOption } from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

const people = ['Mia', 'Leo', 'Amara', 'Ben'].map((name) => buildPerson({ name }));
const entries = [
  ...buildStars(2),
  buildEntry({ localDay: '2026-03-04' }),
  buildEntry({ personId: 'leo', localDay: '2026-03-03' }),
  buildEntry({ personId: 'amara', localDay: '2026-03-09' }),
  ...buildSetbacks(3, { personId: 'ben' }),
];

async function renderRecentStars(options?: TestOptions) {
  const app = await renderPeople({ people, entries, ...options });
  await pressButton('7 days');
  return app;
}

const listRowNames = () =>
  listButtonNames(/^Add star for /).map((label) => /for (.+),/.exec(label ?? '')?.[1]);

test('lists the never-starred first, then the oldest last star', async () => {
  await renderRecentStars();

  expect(listRowNames()).toEqual(['Ben', 'Leo', 'Amara', 'Mia']);
  expect(screen.getAllByText(/^(No|Last) star/).map((text) => text.children.join(''))).toEqual([
    'No star yet',
    'Last star 7 days ago',
    'Last star yesterday',
    'Last star today',
  ]);
});

test('counts the people with no star in the 7 days that end today', async () => {
  await renderRecentStars();

  expect(getHeading('2 of 4 have had no star in these 7 days.')).toBeOnTheScreen();
});

test('says so when everyone has had a star', async () => {
  await renderRecentStars({ entries: people.map(({ id }) => buildEntry({ personId: id })) });

  expect(getHeading('Everyone has had a star in these 7 days.')).toBeOnTheScreen();
});

test('names each person’s stars by day', async () => {
  await renderRecentStars();

  expect(
    screen.getByRole('img', { name: '3 stars in 7 days for Mia, Wednesday: 1, Tuesday: 2' }),
  ).toBeOnTheScreen();
});

test('shows no setbacks', async () => {
  await renderRecentStars();

  expect(screen.getByRole('img', { name: '0 stars in 7 days for Ben' })).toBeOnTheScreen();
});

test('covers only the active members of the shown group', async () => {
  await renderPeople({
    people: [...people, buildPerson({ name: 'Theo', archived: true })],
    entries,
    groups: [buildGroup({ personIds: ['mia', 'leo', 'theo'] })],
  });
  await selectOption('Red table');

  await pressButton('7 days');

  expect(listRowNames()).toEqual(['Leo', 'Mia']);
  expect(getHeading('1 of 2 has had no star in these 7 days.')).toBeOnTheScreen();
});

test('keeps its order after a star, until it is opened again', async () => {
  await renderRecentStars();

  await pressButton('Add star for Ben, today 0');
  expect(listRowNames()).toEqual(['Ben', 'Leo', 'Amara', 'Mia']);

  await goBack();
  await pressButton('7 days');
  expect(listRowNames()).toEqual(['Leo', 'Amara', 'Mia', 'Ben']);
});

test('updates the headline after a star and after its Undo', async () => {
  await renderRecentStars();

  await pressButton('Add star for Ben, today 0');
  expect(getHeading(/^1 of 4 has/)).toBeOnTheScreen();

  await pressButton('Undo');
  expect(getHeading(/^2 of 4 have/)).toBeOnTheScreen();
});

test('celebrates a goal that its star achieves', async () => {
  await renderRecentStars({ goals: [buildGoal({ personId: 'ben', targetStars: 1 })] });

  await pressButton('Add star for Ben, today 0');
  await waitForCelebration();

  expect(queryCelebration()).toHaveTextContent('You did it, Ben.');
});

test('moves to the next day after midnight', async () => {
  const { clock } = await renderRecentStars();

  clock.setTime('2026-03-11T08:00:00Z');
  await setAppState('active');

  expect(
    screen.getByRole('img', { name: '2 stars in 7 days for Mia, Tuesday: 2' }),
  ).toBeOnTheScreen();
});

test('offers Retry when the query fails', async () => {
  const { services } = await renderPeople({ people, entries });
  services.interceptSql = failSql(/FROM Entry/);
  await pressButton('7 days');
  services.interceptSql = allowSql;

  await pressButton('Retry');

  expect(listRowNames()).toHaveLength(4);
});
