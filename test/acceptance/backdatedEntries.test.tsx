import { screen } from '@testing-library/react-native';

import { buildBehavior, buildGoal } from '../../dev/fixtures/builders';
import type { TestOptions } from '../support/createTestServices';
import {
  getButton,
  getCard,
  getModal,
  getProgressBar,
  getRadio,
  listButtonNames,
  listEntryRows,
  queryButton,
  queryCelebration,
  readFigure,
} from '../support/elements';
import { countBurstParticles } from '../support/graphics';
import { renderExpandedDay } from '../support/historyActions';
import { buildDailyStars, buildPastGoal } from '../support/recordBuilders';
import { renderMissedEntry } from '../support/renderScreens';
import {
  enterText,
  goBack,
  pressButton,
  pressRepeatedly,
  selectOption,
} from '../support/userActions';
import { waitForCelebration } from '../support/waitForCelebration';

const UNTIMED_STAR = 'Star, time not known';

async function renderYesterdayForm(options?: TestOptions) {
  const app = await renderExpandedDay(/^Yesterday/, options);
  await pressButton(/^Add missed entry/);
  return app;
}

describe('a missed entry', () => {
  test('is stored with its kind, time and note, in the clock’s time zone', async () => {
    const { getRows } = await renderYesterdayForm({ timeZone: 'Europe/Berlin' });
    await selectOption('Setback');
    await selectOption('Set a time');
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
    const { audio, services } = await renderYesterdayForm();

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
    await renderExpandedDay(/^Fri 20 Mar/, { entries: buildDailyStars('2026-03-20') });

    expect(listButtonNames(/^Add /)).toEqual(['Add event, Fri 20 Mar']);
  });

  test('joins two streaks', async () => {
    await renderYesterdayForm({ entries: buildDailyStars('2026-03-08', '2026-03-10') });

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
    await renderYesterdayForm({
      goals: [buildGoal({ startedAt: Date.parse(startTime) })],
    });

    await pressButton('Add entry');
    await goBack();

    expect(getProgressBar()).toHaveTextContent(expectedProgress);
  });

  test('that completes the goal celebrates once', async () => {
    const { audio } = await renderMissedEntry({ goals: [buildGoal({ targetStars: 1 })] });

    await pressButton('Add entry');
    await waitForCelebration();
    expect(queryCelebration()).toBeOnTheScreen();

    await goBack();
    expect(queryCelebration()).not.toBeOnTheScreen();
    expect(audio.playedCues).toEqual(['celebration']);
  });

  test('does not achieve an abandoned goal', async () => {
    const { getRows } = await renderYesterdayForm({
      goals: [buildPastGoal('2026-03-09', { status: 'abandoned', targetStars: 1 })],
    });

    await pressButton('Add entry');

    expect(listEntryRows()).toEqual([UNTIMED_STAR]);
    expect(await getRows('Goal')).toMatchObject([{ status: 'abandoned' }]);
  });

  test.each([
    ['skipped', '2026-03-30T12:00:00Z', '2026-03-29'],
    ['repeated', '2026-10-26T12:00:00Z', '2026-10-25'],
  ])(
    'at a time that a clock change %s stays on the chosen day',
    async (_change, time, localDay) => {
      const { getRows } = await renderYesterdayForm({
        time,
        timeZone: 'Europe/Berlin',
      });
      await selectOption('Set a time');
      await pressRepeatedly('Earlier hour', 10);

      await pressButton('Add entry');

      expect(await getRows('Entry')).toMatchObject([{ localDay, localTime: '02:00' }]);
    },
  );
});

describe('the time of a missed entry', () => {
  test('is the current time on today', async () => {
    await renderMissedEntry();

    await pressButton('Add entry');

    expect(listEntryRows()).toEqual(['Star at 16:30']);
  });

  test('is not known by default on an earlier day', async () => {
    await renderYesterdayForm();

    expect(getRadio('Time not known')).toBeChecked();
    expect(queryButton('Earlier hour')).not.toBeOnTheScreen();
  });

  test('is stored as noon if it is set and then marked as not known', async () => {
    const { getRows } = await renderYesterdayForm();
    await selectOption('Set a time');
    await pressButton('Earlier hour');

    await selectOption('Time not known');
    await pressButton('Add entry');

    expect(await getRows('Entry')).toMatchObject([{ isTimeKnown: 0, localTime: '12:00' }]);
  });

  test('is in neither its row, its sheet nor its delete dialog if it is not known', async () => {
    await renderYesterdayForm();
    await pressButton('Add entry');

    expect(getButton(UNTIMED_STAR)).toHaveTextContent('Star');
    await pressButton(UNTIMED_STAR);
    expect(getModal()).not.toHaveTextContent(/12:00/);
    await pressButton('Delete entry');
    expect(getModal()).toHaveTextContent(/Star on Monday 9 March\./);
  });
});

describe('the behaviour of a missed entry', () => {
  const behaviors = [buildBehavior(), buildBehavior({ name: 'Hitting', kind: 'setback' })];

  test('is stored', async () => {
    await renderMissedEntry({ behaviors });
    await selectOption('Setback');

    await selectOption('Hitting');
    await pressButton('Add entry');

    expect(listEntryRows()).toEqual(['Setback at 16:30, Hitting']);
  });

  test('is cleared when the kind changes', async () => {
    const { getRows } = await renderMissedEntry({ behaviors });
    await selectOption('Waits');

    await selectOption('Setback');
    await pressButton('Add entry');

    expect(await getRows('Entry')).toMatchObject([{ kind: 'setback', behaviorId: null }]);
  });
});

describe('the form’s goal notice', () => {
  const queryNotice = () => screen.queryByText(/count toward/);

  function renderFormWithGoal(startTime: string) {
    return renderYesterdayForm({ goals: [buildGoal({ startedAt: Date.parse(startTime) })] });
  }

  test.each([
    ['2026-03-09T11:00:00Z', 'This star will count toward “Morning routine”.'],
    [
      '2026-03-10T07:00:00Z',
      'This star will not count toward “Morning routine”, which began later.',
    ],
    [
      '2026-03-09T13:00:00Z',
      'This star will not count toward “Morning routine” unless you set a time after the goal began.',
    ],
  ])('for a goal begun at %s reads: %s', async (startTime, expectedNotice) => {
    await renderFormWithGoal(startTime);

    expect(queryNotice()).toHaveTextContent(expectedNotice);
  });

  test('follows the chosen time', async () => {
    await renderFormWithGoal('2026-03-09T13:00:00Z');

    await selectOption('Set a time');
    await pressButton('Later hour');

    expect(queryNotice()).toHaveTextContent(/^This star will count/);
  });

  test('ignores a time that was set and then marked as not known', async () => {
    await renderFormWithGoal('2026-03-09T13:00:00Z');
    await selectOption('Set a time');
    await pressButton('Later hour');

    await selectOption('Time not known');

    expect(queryNotice()).toHaveTextContent(/^This star will not count/);
  });

  test('is absent for a setback', async () => {
    await renderFormWithGoal('2026-03-09T11:00:00Z');

    await selectOption('Setback');

    expect(queryNotice()).not.toBeOnTheScreen();
  });

  test('is absent without an active goal', async () => {
    await renderYesterdayForm({ goals: [buildPastGoal('2026-03-08')] });

    expect(queryNotice()).not.toBeOnTheScreen();
  });
});
