import { screen } from '@testing-library/react-native';

import { buildEntry, buildSetbacks, buildStars } from '../../dev/fixtures/builders';
import { fireListLayoutEvent } from '../support/device';
import {
  getButton,
  getDailyChart,
  getHeading,
  getLabel,
  listDayRows,
  listEntryRows,
  readFigure,
} from '../support/elements';
import { countNetMarks } from '../support/graphics';
import {
  CHART_WIDTH,
  listChartNumbers,
  queryChartText,
  renderChart,
  renderDayList,
} from '../support/historyActions';
import { buildDailyStars, buildPastGoal } from '../support/recordBuilders';
import { renderBoard, renderHistory } from '../support/renderScreens';
import { allowSql } from '../support/sqlInterceptors';
import {
  goBack,
  pressButton,
  pressRepeatedly,
  selectOption,
  tapChart,
} from '../support/userActions';

test.each([
  ['7 days', '4 Mar – 10 Mar 2026: 2 stars'],
  ['30 days', '9 Feb – 10 Mar 2026: 4 stars'],
  ['90 days', '11\u00A0Dec\u00A02025 – 10\u00A0Mar\u00A02026: 6 stars'],
])('the range of %s includes its first day and today', async (range, expectedText) => {
  await renderHistory({
    entries: buildDailyStars(
      '2025-12-10',
      '2025-12-11',
      '2026-02-08',
      '2026-02-09',
      '2026-03-03',
      '2026-03-04',
      '2026-03-10',
    ),
  });

  await selectOption(range);

  expect(getLabel(getDailyChart())).toContain(expectedText);
});

describe('the chart', () => {
  const entries = [
    ...buildStars(3, { localDay: '2026-03-04' }),
    ...buildStars(1),
    ...buildSetbacks(1),
  ];

  test('is replaced by a message in a period without entries', async () => {
    await renderHistory();

    expect(screen.getByText('No entries in this period')).toBeOnTheScreen();
  });

  test('has a text alternative', async () => {
    await renderChart({ entries });

    expect(getDailyChart()).toHaveAccessibleName(
      'Chart of stars and setbacks by day, 4 Mar – 10 Mar 2026: 4 stars, 1 setback, net +3',
    );
  });

  test('marks a net of 0, but not a day without entries', async () => {
    await renderChart({ entries });

    expect(countNetMarks()).toBe(2);
  });

  test.each([
    [0, 'Wed 4 Mar: 3 stars, 0 setbacks, net +3'],
    [CHART_WIDTH / 2, 'Sat 7 Mar: No entries'],
    [CHART_WIDTH, 'Tue 10 Mar: 1 star, 1 setback, net 0'],
  ])('shows the figures of the day nearest to a tap at x = %i', async (x, expectedText) => {
    await renderChart({ entries });

    await tapChart(x);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [7, ['7', '4', '0']],
    [20, ['20', '10', '0']],
    [1001, ['1001', '501', '0']],
  ])('of %i stars labels 0, and no setback', async (starCount, expectedLabels) => {
    await renderChart({ entries: buildStars(starCount) });

    expect(listChartNumbers()).toEqual(expectedLabels);
  });

  test('replaces the net marks with the 7-day average at 90 days', async () => {
    await renderChart({ entries });

    await selectOption('90 days');

    expect(countNetMarks()).toBe(0);
    expect(queryChartText('Net, 7-day average')).toBeOnTheScreen();
  });

  test('gives the 7-day average of a tapped day at 90 days', async () => {
    await renderChart({ entries });
    await selectOption('90 days');

    await tapChart(CHART_WIDTH);

    expect(
      screen.getByText('Tue 10 Mar: 1 star, 1 setback, net 0. 7-day average: 1.5.'),
    ).toBeOnTheScreen();
  });

  test('isolates an Arabic date, so that a net of +1 cannot join the star count', async () => {
    await renderChart({ entries: buildStars(1), locale: 'ar-EG' });

    await tapChart(CHART_WIDTH);

    expect(
      screen.getByText(/^\u200E\u2068.*مارس.*\u2069: 1 star, 0 setbacks, net \+1$/),
    ).toBeOnTheScreen();
  });

  test('says that it shortens the bar of a day with 300 stars', async () => {
    await renderChart({ entries: [...entries, ...buildStars(300, { localDay: '2026-03-06' })] });

    expect(
      screen.getByText('The bar with a gap is shortened: it has 300 stars.'),
    ).toBeOnTheScreen();
  });

  test('labels each goal with a new title or target, but not a repeat', async () => {
    await renderChart({
      entries,
      goals: [
        buildPastGoal('2026-03-01', { title: 'Sharing', targetStars: 5 }),
        buildPastGoal('2026-03-04', { title: 'Sharing', targetStars: 5 }),
        buildPastGoal('2026-03-05', { title: 'Sharing', targetStars: 8 }),
        buildPastGoal('2026-03-06', { title: 'Waiting', targetStars: 8 }),
      ],
    });

    expect(screen.getAllByText(/ began, /)).toHaveLength(2);
    expect(screen.getByText('5 Mar: “Sharing” began, 8 stars')).toBeOnTheScreen();
    expect(screen.getByText('6 Mar: “Waiting” began, 8 stars')).toBeOnTheScreen();
  });
});

describe('the day list', () => {
  const entries = [
    buildEntry({ localDay: '2026-03-09', localTime: '10:15', note: 'Asked for help' }),
    buildEntry({ localDay: '2026-03-09', localTime: '15:40', kind: 'setback' }),
  ];

  test('expands a day to its entries, with their time and note', async () => {
    await renderDayList({ entries });

    await pressButton('Yesterday: 1 star, 1 setback, net 0');

    expect(getButton(/^Yesterday/)).toBeExpanded();
    expect(listEntryRows()).toEqual(['Setback at 15:40', 'Star at 10:15, Asked for help']);
  });

  test('collapses an expanded day', async () => {
    await renderDayList({ entries });
    await pressButton(/^Yesterday/);

    await pressButton(/^Yesterday/);

    expect(getButton(/^Yesterday/)).toBeCollapsed();
    expect(listEntryRows()).toEqual([]);
  });

  test('renders only the first rows of a day with 1,000 entries', async () => {
    await renderHistory({ entries: buildStars(1000) });

    expect(listEntryRows().length).toBeGreaterThan(0);
    expect(listEntryRows().length).toBeLessThan(50);
  });
});

describe('an earlier period', () => {
  const entries = [...buildStars(2, { localDay: '2026-02-25' }), ...buildStars(5)];

  async function renderEarlierPeriod() {
    await renderDayList({ entries });
    await pressButton('Earlier period');
  }

  test('is shown by the chart and the day list', async () => {
    await renderEarlierPeriod();
    await fireListLayoutEvent();

    expect(getDailyChart()).toHaveAccessibleName(/25 Feb – 3 Mar 2026: 2 stars/);
    expect(listDayRows().at(0)).toBe('Tue 3 Mar: No entries');
    expect(listDayRows().at(-1)).toBe('Wed 25 Feb: 2 stars, 0 setbacks, net +2');
  });

  test('is shown by Patterns', async () => {
    await renderEarlierPeriod();

    await pressButton('Patterns');

    expect(readFigure('Stars')).toBe('2');
  });

  test('is shown by the Summary', async () => {
    await renderEarlierPeriod();

    await pressButton('Summary');

    expect(screen.getByText('25 Feb – 3 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText(/: 2 stars and no setbacks/)).toBeOnTheScreen();
  });

  test('can be filled in for a person without entries', async () => {
    await renderHistory();
    await pressButton('Earlier period');

    await pressButton(/^Tue 3 Mar/);
    await pressButton('Add missed entry, Tue 3 Mar');
    await pressButton('Add entry');

    expect(getDailyChart()).toHaveAccessibleName(/25 Feb – 3 Mar 2026: 1 star/);
  });

  test('steps forward as far as today', async () => {
    await renderEarlierPeriod();

    await pressButton('Later period');

    expect(getHeading('4 Mar – 10 Mar 2026')).toBeOnTheScreen();
    expect(getButton('Later period')).toBeDisabled();
  });
});

test('History runs no query after it is closed', async () => {
  const { services } = await renderBoard();
  async function recordSqlOfTenStars() {
    const statements: string[] = [];
    services.interceptSql = (sql) => void statements.push(sql);
    await pressRepeatedly(/^Add star/, 10);
    services.interceptSql = allowSql;
    return statements;
  }
  const statementsBeforeVisit = await recordSqlOfTenStars();

  await pressButton('History');
  await goBack();

  expect(await recordSqlOfTenStars()).toEqual(statementsBeforeVisit);
});
