import { buildDayEvent, buildPerson } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { addDayEvent, editDayEvent, removeDayEvent } from './dayEvents';
import { loadHistory } from './history';

const event = buildDayEvent({ localDay: '2026-03-05' });

/** Returns Mia's history after `writes`. She starts with `event` and no entry. */
async function loadHistoryAfter(...writes) {
  const { store } = await startStore({ people: [buildPerson()], dayEvents: [event] });
  for (const write of writes) await store.dispatch(write);
  return store.dispatch(loadHistory('mia'));
}

test('events are ordered by day, then by creation', async () => {
  const { dayEvents } = await loadHistoryAfter(
    addDayEvent({ ...event, text: 'New medication' }),
    addDayEvent({ ...event, text: 'Moved house', localDay: '2026-03-01' }),
  );

  expect(dayEvents.map(({ text }) => text)).toEqual(['Moved house', event.text, 'New medication']);
});

test('an event does not make its day a recorded day', async () => {
  expect((await loadHistoryAfter()).dailyTotals).toEqual([]);
});

test('editDayEvent changes only the text', async () => {
  const { dayEvents } = await loadHistoryAfter(editDayEvent(event.id, 'Changed class'));

  expect(dayEvents).toEqual([{ ...event, text: 'Changed class' }]);
});

test('editDayEvent rejects if the event does not exist', async () => {
  await expect(loadHistoryAfter(editDayEvent('unknown', 'Changed class'))).rejects.toThrow(
    'Expected a row',
  );
});

test('removeDayEvent deletes the event', async () => {
  expect((await loadHistoryAfter(removeDayEvent(event.id))).dayEvents).toEqual([]);
});
