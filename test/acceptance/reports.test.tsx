import { screen } from '@testing-library/react-native';

import {
  buildDayEvent,
  buildEntry,
  buildGoal,
  buildPerson,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import { setAppState } from '../support/device';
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
        '15:00: 3 stars, 3 setbacks, net 0',
    );
  });

  test('charts the entries by weekday', async () => {
    await renderPatterns({ entries: twoWeeks });

    expect(screen.getByRole('img', { name: /by weekday/ })).toHaveAccessibleName(
      'Chart of stars and setbacks by weekday. ' +
        'Monday: 4 stars, 2 setbacks, net +2. ' +
        'Tuesday: 3 stars, 1 setback, net +2. ' +
        'Wednesday: 5 stars, 0 setbacks, net +5',
    );
  });

  test('states how often each weekday was recorded', async () => {
    await renderPatterns({ entries: twoWeeks });

    expect(screen.getByText(/Days recorded: 1 × Mon, 1 × Tue, 1 × Wed\.$/)).toBeOnTheScreen();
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

  test('says what a comparison needs when the period before has 2 recorded days', async () => {
    await renderPatterns({
      entries: buildDailyStars(...[2, 3, 4, 5, 6].map((day) => `2026-03-0${day}`)),
    });

    expect(
      screen.getByText('A comparison needs 3 recorded days in each period.'),
    ).toBeOnTheScreen();
  });

  test('starts the week on the phone’s first weekday', async () => {
    const { clock } = await renderPatterns({
      entries: buildDailyStars('2026-03-08', '2026-03-09'),
    });

    clock.firstWeekday = 7;
    await setAppState('active');

    expect(screen.getByRole('img', { name: /by weekday\. Sunday: .* Monday: / })).toBeOnTheScreen();
  });

  test('names whole hours on a Japanese phone with a 12-hour clock', async () => {
    const { clock } = await renderPatterns({
      entries: buildStars(8, { localTime: '08:00' }),
      locale: 'ja-JP',
    });

    clock.is24Hour = false;
    await setAppState('active');

    expect(screen.getByText(/between 午前8時 and 午前9時\.$/)).toBeOnTheScreen();
  });

  test('charts the hour after midnight next to the hour before it', async () => {
    await renderPatterns({
      entries: [
        buildEntry({ localTime: '00:15' }),
        buildEntry({ localDay: '2026-03-09', localTime: '23:30' }),
      ],
    });

    expect(screen.getByRole('img', { name: /by hour\. 23:00: .* 00:00: / })).toBeOnTheScreen();
  });

  describe('with entries whose time is not known', () => {
    const untimedSetbacks = buildSetbacks(8, { localDay: '2026-03-09', isTimeKnown: false });

    test('counts them in the totals', async () => {
      await renderPatterns({ entries: untimedSetbacks });

      expect(readFigure('Setbacks')).toBe('8');
    });

    test('leaves them out of the hourly chart', async () => {
      await renderPatterns({ entries: [...untimedSetbacks, buildEntry({ localTime: '09:00' })] });

      expect(screen.getByRole('img', { name: /by hour/ })).toHaveAccessibleName(
        'Chart of stars and setbacks by hour. 09:00: 1 star, 0 setbacks, net +1',
      );
    });

    test('explains them in place of an empty hourly chart', async () => {
      await renderPatterns({ entries: untimedSetbacks });

      expect(screen.queryByRole('img', { name: /by hour/ })).not.toBeOnTheScreen();
      expect(screen.getByText(/^8 entries are left out because/)).toBeOnTheScreen();
    });
  });
});

describe('the Summary', () => {
  function listSelectableTexts() {
    return screen.container
      .queryAll((element) => element.props.selectable)
      .map((text) => text.props.children);
  }

  test('states the period in selectable headings and sentences', async () => {
    await renderSummary({
      entries: twoWeeks,
      goals: [buildPastGoal('2026-03-04'), buildGoal()],
      dayEvents: [buildDayEvent()],
    });

    expect(listSelectableTexts()).toEqual([
      '4 Mar – 10 Mar 2026',
      'Mia',
      'Entries were recorded on 3 of 7 days: 12 stars and 3 setbacks. That is a net gain of 9.',
      'What changed',
      'Stars averaged 4 a recorded day, up from 1.5 in the 7 days before.',
      'Setbacks averaged 1 a recorded day, down from 2 in the 7 days before.',
      'Goals and streaks',
      '“Morning routine” was achieved once. It now stands at 3 of 5 stars.',
      'The current streak is 2 days. The best streak of all time is 2 days.',
      'When',
      '9 of 12 stars were logged between 10:00 and 12:00.',
      'Notes',
      'The most common star note was “Asked for help” (5 times).',
      'The most common setback note was “Loud room” (2 times).',
      'Events',
      'Tuesday 10 March: “Started a new school”.',
    ]);
  });

  test('marks its heading lines as headings', async () => {
    await renderSummary({ entries: twoWeeks });

    expect(getHeading('What changed')).toBeOnTheScreen();
  });

  test('mentions setbacks once when there are none', async () => {
    await renderSummary({ entries: buildStars(2) });

    expect(screen.getByText(/setback/i)).toHaveTextContent(/2 stars and no setbacks/);
  });

  test('quotes a note with template syntax verbatim', async () => {
    await renderSummary({ entries: buildStars(2, { note: '{{times}} $t(x) $&' }) });

    expect(screen.getByText(/common star note/)).toHaveTextContent(
      'The most common star note was “{{times}} $t(x) $&” (2 times).',
    );
  });

  test.each(['en-GB', 'ar-EG'])('under %s isolates all right-to-left text', async (locale) => {
    await renderSummary({
      locale,
      people: [buildPerson({ id: 'mia', name: 'مريم' })],
      entries: buildStars(8, { note: 'شكرا' }),
      goals: [buildGoal({ title: 'قراءة', targetStars: 10 })],
      dayEvents: [buildDayEvent({ text: 'مدرسة' })],
    });

    const textsOutsideIsolates = listSelectableTexts().map((text) =>
      text.replace(/\u2068[^\u2069]*\u2069+/g, ''),
    );
    expect(textsOutsideIsolates.filter((text) => /\p{Script=Arabic}/u.test(text))).toEqual([
      'مريم',
    ]);
  });
});
