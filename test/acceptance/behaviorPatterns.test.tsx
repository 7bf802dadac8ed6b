import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBehavior,
  buildDayEvent,
  buildSetbacks,
  buildStars,
} from '../../dev/fixtures/builders';
import { buildBehaviorEntries } from '../support/behaviorEntries';
import type { TestOptions } from '../support/createTestServices';
import { getHeading, getLabel, getSlider, listButtonNames, readFigure } from '../support/elements';
import { countNetMarks } from '../support/graphics';
import { CHART_WIDTH } from '../support/historyActions';
import { buildDailyStars } from '../support/recordBuilders';
import { renderPatterns } from '../support/renderScreens';
import { performAction, pressButton, tapChart } from '../support/userActions';

const hitting = buildBehavior({ name: 'Hitting', kind: 'setback' });
const runsOff = buildBehavior({ name: 'Runs off', kind: 'setback' });

/** 4 recorded days in each period: 28 February to 3 March, and 4 to 7 March. */
const opposingChanges = {
  behaviors: [hitting, runsOff],
  entries: [
    ...buildBehaviorEntries(hitting, '2026-02-28', [3, 3, 3, 3, 2, 0, 1, 1]),
    ...buildBehaviorEntries(runsOff, '2026-02-28', [1, 1, 1, 1, 3, 3, 3, 3]),
  ],
};

const listRows = () => listButtonNames(/a recorded day/);

describe('the rows', () => {
  test('give each behaviour’s average and its change', async () => {
    await renderPatterns(opposingChanges);

    expect(listRows()).toEqual([
      'Hitting: 1 a recorded day. Down from 3',
      'Runs off: 3 a recorded day. Up from 1',
    ]);
  });

  test('average a behaviour that was added on the 5th of 6 recorded days over 2 days', async () => {
    const waits = buildBehavior({ addedDay: '2026-03-09' });
    await renderPatterns({
      behaviors: [waits],
      entries: [
        ...buildDailyStars(...[1, 2, 3, 5, 6, 7, 8].map((day) => `2026-03-0${day}`)),
        ...buildBehaviorEntries(waits, '2026-03-09', [1, 2]),
      ],
    });

    expect(listRows()[0]).toBe('Waits: 1.5 a recorded day. Added on 9 Mar');
  });

  test.each([
    [{}, 'No change'],
    [{ removedDay: '2026-03-06' }, 'No change. Removed on 6 Mar'],
  ])('of a steady behaviour with %j read "%s"', async (dates, expectedText) => {
    const waits = buildBehavior(dates);
    const entries = buildBehaviorEntries(waits, '2026-03-01', [2, 2, 2, 2, 2, 2]);
    await renderPatterns({ behaviors: [waits], entries });

    expect(listRows()).toEqual([`Waits: 2 a recorded day. ${expectedText}`]);
  });

  test('name the first entry if it is earlier than the behaviour', async () => {
    const waits = buildBehavior({ addedDay: '2026-03-10' });
    const entries = [
      ...buildDailyStars('2026-03-07'),
      ...buildBehaviorEntries(waits, '2026-03-08', [1]),
    ];
    await renderPatterns({ behaviors: [waits], entries });

    expect(listRows()[0]).toBe('Waits: 1 a recorded day. First entry on 8 Mar');
  });

  test('name a start in the period before that prevents a comparison', async () => {
    const waits = buildBehavior({ addedDay: '2026-03-02' });
    const entries = [
      ...buildDailyStars('2026-03-01'),
      ...buildBehaviorEntries(waits, '2026-03-02', [1, 1, 2, 2, 2]),
    ];
    await renderPatterns({ behaviors: [waits], entries });

    expect(listRows()).toEqual(['Waits: 2 a recorded day. Added on 2 Mar']);
  });

  test('end with the entries that have no behaviour, without a change', async () => {
    await renderPatterns({
      ...opposingChanges,
      entries: [...opposingChanges.entries, ...buildSetbacks(2, { localDay: '2026-03-04' })],
    });

    expect(listRows().at(-1)).toBe('No behaviour: 0.5 a recorded day. 2 setbacks');
  });

  test('are absent for a person with no behaviours', async () => {
    await renderPatterns({ entries: buildStars(3) });

    expect(listRows()).toEqual([]);
    expect(screen.queryByText(/behaviour|All entries/i)).not.toBeOnTheScreen();
  });
});

describe('one behaviour’s patterns', () => {
  async function renderBehavior(name: string, options: TestOptions) {
    await renderPatterns(options);
    await pressButton(new RegExp(`^${name}: `));
  }

  test('show its total and its average', async () => {
    await renderBehavior('Hitting', opposingChanges);

    expect(getHeading('Hitting')).toBeOnTheScreen();
    expect([readFigure('Setbacks'), readFigure('Per recorded day')]).toEqual(['4', '1']);
  });

  test('compare only that behaviour with the period before', async () => {
    await renderBehavior('Hitting', opposingChanges);

    expect(screen.getAllByRole('group', { name: /7 days/ }).map(getLabel)).toEqual([
      'These 7 days: 1',
      'The 7 days before: 3',
    ]);
  });

  test('chart only its entries by hour and by weekday', async () => {
    await renderBehavior('Hitting', opposingChanges);

    expect(screen.getAllByRole('img').map(getLabel)).toEqual([
      'Chart of setbacks by hour. 12:00: 4 setbacks',
      'Chart of setbacks by weekday. Wednesday: 2 setbacks. Friday: 1 setback. Saturday: 1 setback',
    ]);
  });

  test.each([
    [2, 'Sun 8 Mar: Not recorded'],
    [3, 'Sat 7 Mar: 1 setback'],
    [5, 'Thu 5 Mar: 0 setbacks'],
  ])('%i steps back in the day chart read "%s"', async (stepCount, expectedText) => {
    await renderBehavior('Hitting', opposingChanges);

    for (let index = 0; index < stepCount; index += 1) {
      await performAction(getSlider('Chart of setbacks by day'), 'decrement');
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('mark the recorded day with 0 in the day chart, and no unrecorded day', async () => {
    await renderBehavior('Hitting', opposingChanges);

    const chart = getSlider('Chart of setbacks by day');
    await fireEvent.layout(chart, { width: CHART_WIDTH, height: 184 });

    expect(countNetMarks()).toBe(1);
    expect(screen.getByText('A dot is a recorded day with 0.')).toBeOnTheScreen();
  });

  test.each([
    [CHART_WIDTH / 2, 'Thursday: 0 setbacks'],
    [CHART_WIDTH, 'Sunday: Not recorded'],
  ])('a tap at x = %i in the weekday chart reads "%s"', async (x, expectedText) => {
    await renderBehavior('Hitting', opposingChanges);
    const chart = screen.getByRole('img', { name: /by weekday/ });
    await fireEvent.layout(chart, { width: CHART_WIDTH, height: 184 });

    await tapChart(x);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('name the period’s events', async () => {
    await renderBehavior('Hitting', { ...opposingChanges, dayEvents: [buildDayEvent()] });

    expect(screen.getByText('10 Mar: Started a new school')).toBeOnTheScreen();
  });

  test.each([
    ['Hitting', 'Loud room: 2'],
    ['No behaviour', 'Tired: 1'],
  ])('list only the notes of %s', async (name, expectedLabel) => {
    await renderBehavior(name, {
      behaviors: [hitting],
      entries: [
        ...buildSetbacks(2, { behaviorId: hitting.id, note: 'Loud room' }),
        ...buildSetbacks(1, { note: 'Tired' }),
      ],
    });

    expect(screen.getAllByRole('group', { name: /^(Loud|Tired)/ }).map(getLabel)).toEqual([
      expectedLabel,
    ]);
  });

  test('have no comparison for the entries with no behaviour', async () => {
    const entries = buildDailyStars(...[1, 2, 3, 4, 5, 6].map((day) => `2026-03-0${day}`));
    await renderBehavior('No behaviour', { behaviors: [hitting], entries });

    expect(screen.queryByText(/before/)).not.toBeOnTheScreen();
  });

  test('say so in place of empty charts if it was not logged', async () => {
    await renderBehavior('Hitting', { behaviors: [hitting], entries: buildStars(1) });

    expect(screen.getByText(/^Nothing was logged for this behaviour/)).toBeOnTheScreen();
    expect(screen.queryByRole('img')).not.toBeOnTheScreen();
  });
});
