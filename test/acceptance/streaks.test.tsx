import { screen } from '@testing-library/react-native';

import { buildSetbacks, buildStars } from '../../dev/fixtures/builders';
import { generateEntries } from '../../dev/fixtures/generateEntries';
import { getCard, readFigure } from '../support/elements';
import { buildDailyStars } from '../support/recordBuilders';
import { renderHistory, renderPeople } from '../support/renderScreens';
import { selectOption } from '../support/userActions';

test.each([
  {
    description: 'two days with equal counts are both counted',
    entries: [...buildStars(5, { localDay: '2026-03-09' }), ...buildStars(5)],
    current: '2 days',
    best: '2 days',
  },
  {
    description: 'a day without entries ends the streak and leaves the best',
    time: '2026-03-06T12:00:00Z',
    entries: buildDailyStars('2026-03-02', '2026-03-03', '2026-03-04'),
    current: '0 days',
    best: '3 days',
  },
  {
    description: 'a streak continues into a new year',
    time: '2027-01-01T13:00:00Z',
    entries: buildDailyStars('2026-12-31', '2027-01-01'),
    current: '2 days',
    best: '2 days',
  },
  {
    description: 'a finished day with net 0 ends the streak',
    entries: [
      ...buildDailyStars('2026-03-08', '2026-03-09'),
      ...buildSetbacks(1, { localDay: '2026-03-09' }),
    ],
    current: '0 days',
    best: '1 day',
  },
  {
    description: 'a negative net today does not end the streak yet',
    entries: [...buildDailyStars('2026-03-08', '2026-03-09'), ...buildSetbacks(1)],
    current: '2 days',
    best: '2 days',
  },
])('$description', async ({ time, entries, current, best }) => {
  await renderHistory({ time, entries });

  expect(readFigure('Current streak')).toBe(current);
  expect(readFigure('Best streak')).toBe(best);
});

describe('a streak of 400 days', () => {
  const entries = generateEntries('mia', Array(400).fill([1, 0]));

  test('is shown whole on the list', async () => {
    await renderPeople({ entries });

    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +1, 400-day streak');
  });

  test.each(['7 days', '30 days', '90 days'])(
    'is shown whole in the range of %s',
    async (range) => {
      await renderHistory({ entries });

      await selectOption(range);

      expect(readFigure('Current streak')).toBe('400 days');
      expect(readFigure('Best streak')).toBe('400 days');
    },
  );
});

test('History says how a streak is counted', async () => {
  await renderHistory();

  expect(
    screen.getByText('A streak is days in a row with more stars than setbacks.'),
  ).toBeOnTheScreen();
});
