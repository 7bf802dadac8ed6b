import { screen } from '@testing-library/react-native';

import { buildEntry, buildGoal, buildSetbacks, buildStars } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import {
  getButton,
  getCard,
  getField,
  getModal,
  getProgressBar,
  listButtonNames,
  listEntryRows,
  queryCelebration,
  readFigure,
} from '../support/elements';
import { countBurstParticles } from '../support/graphics';
import { buildDailyStars, buildPastGoal } from '../support/recordBuilders';
import { renderHistory, renderMissedEntry } from '../support/renderScreens';
import {
  deleteEntry,
  enterText,
  goBack,
  performAction,
  pressButton,
  pressRepeatedly,
  saveNote,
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

test.each([
  ['changed', 'Waited calmly', 'Star at 12:00, Waited calmly'],
  ['removed', '', 'Star at 12:00'],
])('an entry’s note can be %s in its sheet', async (_change, note, expectedRow) => {
  await renderHistory({ entries: [buildEntry({ note: 'Waited' })] });
  await pressButton('Star at 12:00, Waited');
  expect(getField('What happened?')).toHaveDisplayValue('Waited');

  await saveNote(note);

  expect(listEntryRows()).toEqual([expectedRow]);
});

describe('a missed entry', () => {
  /** Opens the form for the row `dayName`. On a past day, the time starts at 12:00. */
  async function renderPastDayForm(dayName: RegExp, options?: TestOptions) {
    const app = await renderHistory(options);
    await pressButton(/^Today/);
    await pressButton(dayName);
    await pressButton(/^Add missed entry/);
    return app;
  }

  test('is stored with its kind, time and note, in the clock’s time zone', async () => {
    const { getRows } = await renderPastDayForm(/^Yesterday/, { timeZone: 'Europe/Berlin' });
    await selectOption('Setback');
    await pressButton('Earlier hour');
    await pressButton('Later minutes');
    await enterText('Note (optional)', 'Loud room');

    await pressButton('Add entry');

    expect(listEntryRows()).toEqual(['Setback at 11:05, Loud room']);
    expect(await getRows('Entry')).toMatchObject([
      { localDay: '2026-03-09', occurredAt: Date.parse('2026-03-09T11:05:00+01:00') },
    ]);
  });

  test('has no cue, haptic or burst', async () => {
    const { audio, services } = await renderPastDayForm(/^Yesterday/);

    await pressButton('Add entry');

    expect(audio.playCalls).toEqual([]);
    expect(services.hapticCount).toBe(0);
    expect(countBurstParticles()).toBe(0);
  });

  test('cannot be in the future', async () => {
    const { getRows } = await renderMissedEntry();
    await pressButton('Later hour');

    await pressButton('Add entry');

    expect(screen.getByText(/^That time has not happened yet/)).toBeOnTheScreen();
    expect(await getRows('Entry')).toEqual([]);
  });

  test('is not offered on a day after today', async () => {
    await renderHistory({ entries: buildDailyStars('2026-03-20') });

    await pressButton(/^Fri 20 Mar/);

    expect(listButtonNames(/^Add missed entry/)).toEqual(['Add missed entry, Tue 10 Mar']);
  });

  test('joins two streaks', async () => {
    await renderPastDayForm(/^Yesterday/, { entries: buildDailyStars('2026-03-08', '2026-03-10') });

    await pressButton('Add entry');

    expect(readFigure('Current streak')).toBe('3 days');
    await goBack();
    await goBack();
    expect(getCard('Mia')).toHaveAccessibleName('Mia, Net +1, 3-day streak');
  });

  test.each([
    ['counts toward a goal that started before it', '2026-03-09T11:00:00Z', '1 / 5 stars'],
    ['does not count toward a goal that started after it', '2026-03-09T13:00:00Z', '0 / 5 stars'],
  ])('%s', async (_description, startTime, expectedProgress) => {
    await renderPastDayForm(/^Yesterday/, {
      goals: [buildGoal({ startedAt: Date.parse(startTime) })],
    });

    await pressButton('Add entry');
    await goBack();

    expect(getProgressBar()).toHaveTextContent(expectedProgress);
  });

  test('that completes the goal celebrates once', async () => {
    const { audio } = await renderMissedEntry({ goals: [buildGoal({ targetStars: 1 })] });

    await pressButton('Add entry');
    expect(queryCelebration()).toBeOnTheScreen();

    await goBack();
    expect(queryCelebration()).not.toBeOnTheScreen();
    expect(audio.playedCues).toEqual(['celebration']);
  });

  test('does not achieve an abandoned goal', async () => {
    const { getRows } = await renderPastDayForm(/^Yesterday/, {
      goals: [buildPastGoal('2026-03-09', { status: 'abandoned', targetStars: 1 })],
    });

    await pressButton('Add entry');

    expect(listEntryRows()).toEqual(['Star at 12:00']);
    expect(await getRows('Goal')).toMatchObject([{ status: 'abandoned' }]);
  });

  test.each([
    ['skipped', '2026-03-30T12:00:00Z', '2026-03-29'],
    ['repeated', '2026-10-26T12:00:00Z', '2026-10-25'],
  ])(
    'at a time that a clock change %s stays on the chosen day',
    async (_change, time, localDay) => {
      const { getRows } = await renderPastDayForm(/^Yesterday/, {
        time,
        timeZone: 'Europe/Berlin',
      });
      await pressRepeatedly('Earlier hour', 10);

      await pressButton('Add entry');

      expect(await getRows('Entry')).toMatchObject([{ localDay, localTime: '02:00' }]);
    },
  );
});
