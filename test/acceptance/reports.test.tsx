import { screen } from '@testing-library/react-native';

import { buildEntry, buildGoal, buildSetbacks, buildStars } from '../../dev/fixtures/builders';
import { getHeading, getLabel, readFigure } from '../support/elements';
import { buildDailyStars, buildPastGoal } from '../support/recordBuilders';
import { renderPatterns, renderSummary } from '../support/renderScreens';

/**
 * 4 to 10 March: 12 stars and 3 setbacks on 3 days, or 4 and 1 a recorded day.
 * The week before: 6 stars and 8 setbacks on 4 days, or 1.5 and 2 a recorded day.
 */
const twoWeeks = [
  ...buildStars(2, { localDay: '2026-02-25' }),
  ...buildStars(2, { localDay: '2026-02-26' }),
  ...buildStars(2, { localDay: '2026-03-02' }),
  ...buildSetbacks(8, { localDay: '2026-03-03', note: 'Tired' }),
  ...buildStars(5, { localDay: '2026-03-04', localTime: '10:15', note: 'Asked for help' }),
  ...buildStars(4, { localDay: '2026-03-09', localTime: '11:45', note: 'Shared a toy' }),
  ...buildSetbacks(2, { localDay: '2026-03-09', localTime: '15:05', note: 'Loud room' }),
  ...buildStars(3, { localDay: '2026-03-10', localTime: '15:30' }),
  ...buildSetbacks(1, { localDay: '2026-03-10', localTime: '15:50' }),
];

describe('Patterns', () => {
  test('shows the totals and the stars per setback', async () => {
    await renderPatterns({ entries: twoWeeks });

    expect(readFigure('Stars')).toBe('12');
    expect(readFigure('Setbacks')).toBe('3');
    expect(readFigure('Stars per setback')).toBe('4');
    expect(readFigure('Days recorded')).toBe('3 of 7');
  });

  test('compares the averages per recorded day with the period before', async () => {
    await renderPatterns({ entries: twoWeeks });

    expect(screen.getAllByRole('group', { name: /7 days/ }).map(getLabel)).toEqual([
      'These 7 days: 4',
      'The 7 days before: 1.5',
      'These 7 days: 1',
      'The 7 days before: 2',
    ]);
  });

  test('charts the entries by their stored local hour, whatever the current zone', async () => {
    await renderPatterns({ entries: twoWeeks, timeZone: 'America/New_York' });

    expect(screen.getByRole('img', { name: /by hour/ })).toHaveAccessibleName(
      'Chart of stars and setbacks by hour. ' +
        '10:00: 5 stars, 0 setbacks, net +5. ' +
        '11:00: 4 stars, 0 setbacks, net +4. ' +
        '15:00: 3 stars, 3 setbacks, net 0.',
    );
  });

  test('charts the entries by weekday', async () => {
    await renderPatterns({ entries: twoWeeks });

    expect(screen.getByRole('img', { name: /by weekday/ })).toHaveAccessibleName(
      'Chart of stars and setbacks by weekday. ' +
        'Monday: 4 stars, 2 setbacks, net +2. ' +
        'Tuesday: 3 stars, 1 setback, net +2. ' +
        'Wednesday: 5 stars, 0 setbacks, net +5.',
    );
  });

  test('ranks the period’s notes of each kind, with counts', async () => {
    await renderPatterns({ entries: twoWeeks });

    const notes = screen.getAllByRole('group', { name: /^(Asked|Shared|Loud|Tired)/ });
    expect(notes.map(getLabel)).toEqual(['Asked for help: 5', 'Shared a toy: 4', 'Loud room: 2']);
  });

  test('gives no ratio without setbacks', async () => {
    await renderPatterns({ entries: buildStars(3) });

    expect(readFigure('Stars per setback')).toBe('No setbacks');
  });

  test('says when the period has no entries', async () => {
    await renderPatterns();

    expect(getHeading('No entries in this period')).toBeOnTheScreen();
  });
});

describe.each([
  ['Patterns', renderPatterns],
  ['the Summary', renderSummary],
])('%s, with little data,', (_screenName, renderScreen) => {
  const NO_COMPARISON = /There is not enough yet to compare/;
  const previousDays = ['2026-03-01', '2026-03-02', '2026-03-03'];
  const currentDays = ['2026-03-04', '2026-03-05', '2026-03-06'];

  test('compares two periods of 3 recorded days', async () => {
    await renderScreen({ entries: buildDailyStars(...previousDays, ...currentDays) });

    expect(screen.getAllByText(/the 7 days before/i)).not.toEqual([]);
    expect(screen.queryByText(NO_COMPARISON)).not.toBeOnTheScreen();
  });

  test.each([
    ['this period', [...previousDays, ...currentDays.slice(1)]],
    ['the period before', [...previousDays.slice(1), ...currentDays]],
  ])('does not compare when %s has 2 recorded days', async (_period, localDays) => {
    await renderScreen({ entries: buildDailyStars(...localDays) });

    expect(screen.getByText(NO_COMPARISON)).toBeOnTheScreen();
  });

  test('names a time of day for 8 entries of a kind, but not for 7', async () => {
    await renderScreen({ entries: [...buildStars(8), ...buildSetbacks(7)] });

    expect(screen.getByText('8 of 8 stars were logged between 12:00 and 13:00.')).toBeOnTheScreen();
    expect(screen.getByText(/not enough setbacks yet to name a time of day/)).toBeOnTheScreen();
  });
});

describe('the Summary', () => {
  function listSelectableTexts() {
    return screen.container
      .queryAll((element) => element.props.selectable)
      .map((text) => text.props.children);
  }

  test('states the period in selectable sentences', async () => {
    await renderSummary({ entries: twoWeeks, goals: [buildPastGoal('2026-03-04'), buildGoal()] });

    expect(listSelectableTexts()).toEqual([
      '4 Mar – 10 Mar 2026',
      'Mia',
      'Entries were recorded on 3 of 7 days: 12 stars and 3 setbacks, a net gain of 9.',
      'That is 4 stars a recorded day, up from 1.5 in the 7 days before. ' +
        'Setbacks averaged 1 a recorded day, down from 2 in the 7 days before.',
      'The current streak is 2 days. The best is 2 days.',
      '“Morning routine” was achieved once and now stands at 3 of 5 stars.',
      'The most common star note was “Asked for help” (5 times). ' +
        '9 of 12 stars were logged between 10:00 and 12:00.',
      'The most common setback note was “Loud room” (2 times). ' +
        'There are not enough setbacks yet to name a time of day: it needs 8.',
    ]);
  });

  test('is right in the singular', async () => {
    await renderSummary({
      entries: [...buildSetbacks(1, { localDay: '2026-03-09' }), ...buildStars(1)],
    });

    expect(screen.getByText(/: 1 star and 1 setback, a net of 0\.$/)).toBeOnTheScreen();
    expect(screen.getByText('The current streak is 1 day. The best is 1 day.')).toBeOnTheScreen();
  });

  test('mentions setbacks once when there are none', async () => {
    await renderSummary({ entries: buildStars(2) });

    expect(screen.getByText(/setback/i)).toHaveTextContent(
      'Entries were recorded on 1 of 7 days: 2 stars and no setbacks, a net gain of 2.',
    );
  });

  test('states no average when there are no entries', async () => {
    await renderSummary();

    expect(listSelectableTexts()).toEqual([
      '4 Mar – 10 Mar 2026',
      'Mia',
      'No entries were recorded in these 7 days.',
      'The current streak is 0 days. The best is 0 days.',
      'No goal was active in this period.',
    ]);
  });

  test('quotes a note with template syntax verbatim', async () => {
    await renderSummary({ entries: [buildEntry({ note: '{{times}} $t(x) $&' })] });

    expect(screen.getByText(/common star note/)).toHaveTextContent(
      'was “{{times}} $t(x) $&” (once).',
      { exact: false },
    );
  });
});
