import { screen } from '@testing-library/react-native';

import { buildDayEvent, buildStars } from '../../dev/fixtures/builders';
import { getButton, getField, getModal, listButtonNames } from '../support/elements';
import {
  listChartNumbers,
  renderChart,
  renderDayList,
  renderExpandedDay,
} from '../support/historyActions';
import { buildPastGoal } from '../support/recordBuilders';
import { failSql } from '../support/sqlInterceptors';
import { enterText, pressButton, selectOption } from '../support/userActions';

const EVENT_ROW = 'Event: Started a new school';

const listEventRows = () => listButtonNames(/^Event: /);
const listLegendLines = () =>
  screen.queryAllByText(/^\d+ Mar: /).map((line) => line.children.join(''));

async function saveEvent(text: string) {
  await enterText('Event', text);
  await pressButton('Save');
}

describe('a new event', () => {
  async function renderSheet() {
    const app = await renderExpandedDay(/^Yesterday/);
    await pressButton('Add event, Mon 9 Mar');
    return app;
  }

  test('is listed under its day and in the chart’s legend', async () => {
    await renderSheet();

    await saveEvent('  Started a new school ');

    expect(listEventRows()).toEqual([EVENT_ROW]);
    expect(listLegendLines()).toEqual(['9 Mar: Started a new school']);
  });

  test('does not make its day a recorded day', async () => {
    await renderSheet();

    await saveEvent('Started a new school');

    expect(getButton(/^Yesterday/)).toHaveAccessibleName('Yesterday: No entries');
  });

  test.each([
    ['no text', ' ', 'Enter what happened on this day.'],
    ['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('with %s gets an inline error', async (_description, text, expectedError) => {
    await renderSheet();

    await saveEvent(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listLegendLines()).toEqual([]);
  });

  test('stays in the field if it is not saved', async () => {
    const { services } = await renderSheet();
    services.interceptSql = failSql();

    await saveEvent('Moved house');

    expect(getModal()).toHaveTextContent(/This was not saved/);
    expect(getField('Event')).toHaveDisplayValue('Moved house');
  });

  test('is not discarded without a question', async () => {
    await renderSheet();
    await enterText('Event', 'Moved house');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getField('Event')).toHaveDisplayValue('Moved house');
  });
});

describe('an event', () => {
  test('can be edited', async () => {
    await renderDayList({ dayEvents: [buildDayEvent()] });
    await pressButton(EVENT_ROW);

    await saveEvent('Moved house');

    expect(listEventRows()).toEqual(['Event: Moved house']);
  });

  test('can be deleted after a confirmation', async () => {
    await renderDayList({ dayEvents: [buildDayEvent()] });
    await pressButton(EVENT_ROW);

    await pressButton('Delete event');
    await pressButton('Delete');

    expect(listEventRows()).toEqual([]);
  });

  test('is mentioned by its collapsed day', async () => {
    await renderDayList({ dayEvents: [buildDayEvent({ localDay: '2026-03-09' })] });

    expect(screen.getByHintText('1 event')).toHaveAccessibleName(/^Yesterday/);
  });

  test('on a day after today is listed', async () => {
    await renderExpandedDay(/^Fri 20 Mar/, {
      dayEvents: [buildDayEvent({ localDay: '2026-03-20' })],
    });

    expect(listEventRows()).toEqual([EVENT_ROW]);
  });
});

describe('the chart', () => {
  const entries = buildStars(20);
  const ticks = ['20', '10', '0'];

  test('numbers events and goal changes in one sequence, with one number for a day', async () => {
    await renderChart({
      entries,
      goals: [buildPastGoal('2026-03-06', { title: 'Sharing' })],
      dayEvents: [
        buildDayEvent({ localDay: '2026-03-03', text: 'Before the period' }),
        buildDayEvent({ localDay: '2026-03-05', text: 'New teacher' }),
        buildDayEvent({ localDay: '2026-03-06', text: 'New room' }),
        buildDayEvent({ localDay: '2026-03-09', text: 'Unwell' }),
      ],
    });

    expect(listChartNumbers()).toEqual([...ticks, '1', '2', '3']);
    expect(listLegendLines()).toEqual([
      '5 Mar: New teacher',
      '6 Mar: New room',
      '6 Mar: “Sharing” began, 5 stars',
      '9 Mar: Unwell',
    ]);
  });

  describe('with events on 5 consecutive days of 90', () => {
    async function renderCrowdedChart() {
      const dayEvents = [5, 6, 7, 8, 9].map((day) =>
        buildDayEvent({ localDay: `2026-03-0${day}` }),
      );
      await renderChart({ entries, dayEvents });
      await selectOption('90 days');
    }

    test('has a badge for each', async () => {
      await renderCrowdedChart();

      expect(listChartNumbers()).toEqual([...ticks, '1', '2', '3', '4', '5']);
    });

    test('names the earlier ones on request', async () => {
      await renderCrowdedChart();
      expect(listLegendLines()).toHaveLength(3);

      await pressButton('Show all 5 dates');

      expect(listLegendLines()).toHaveLength(5);
    });
  });
});
