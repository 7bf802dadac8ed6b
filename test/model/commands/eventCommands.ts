import * as fc from 'fast-check';

import { addDayEvent, editDayEvent, removeDayEvent } from '../../../src/store/thunks/dayEvents';
import { loadHistory } from '../../../src/store/thunks/history';
import { DAY_MS, formatLocalDateTime } from '../rules/calendar';
import { sortEvents } from '../rules/days';
import { definePersonCommand, indexArbitrary, pickItem } from './defineCommand';

const textArbitrary = fc.constantFrom('New school', 'Moved house', 'Holiday');

export const EVENT_COMMANDS = [
  definePersonCommand({
    name: 'addDayEvent',
    weight: 7,
    parameters: { text: textArbitrary, dayOffset: fc.constantFrom(0, 0, -1, -7) },
    async run({ model, app, person }, { text, dayOffset }) {
      const { localDay } = formatLocalDateTime(model.now + dayOffset * DAY_MS, model.timeZone);

      person.events.push({ localDay, text });
      await app.dispatch(addDayEvent({ personId: person.id, localDay, text }));
    },
  }),
  definePersonCommand({
    name: 'editOrRemoveDayEvent',
    weight: 5,
    parameters: { eventIndex: indexArbitrary, text: fc.option(textArbitrary, { freq: 2 }) },
    async run({ app, person }, { eventIndex, text }) {
      const event = pickItem(sortEvents(person), eventIndex);
      if (!event) return;

      if (text) event.text = text;
      else person.events.splice(person.events.indexOf(event), 1);
      const { id } = pickItem((await app.dispatch(loadHistory(person.id))).dayEvents, eventIndex);
      await app.dispatch(text ? editDayEvent(id, text) : removeDayEvent(id));
    },
  }),
];
