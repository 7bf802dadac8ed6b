import * as fc from 'fast-check';

import { insertBackdatedEntry, removeEntries } from '../../../src/store/thunks/entries';
import { undoEntryBatch } from '../../../src/store/thunks/undo';
import { logWithNote } from '../../support/storeActions';
import { DAY_MS, formatLocalDateTime, MINUTE_MS } from '../calendar';
import {
  defineCommand,
  indexArbitrary,
  indexesArbitrary,
  pickDistinctItems,
  pickItem,
} from './defineCommand';

// Two entries in three are stars, so that streaks and achieved goals are common.
const kindArbitrary = fc.constantFrom('star', 'star', 'setback');

export const ENTRY_COMMANDS = [
  defineCommand({
    name: 'logEntry',
    weight: 50,
    parameters: { personIndexes: indexesArbitrary, kind: kindArbitrary },
    async run({ model, app }, { personIndexes, kind }) {
      const people = pickDistinctItems(model.activePeople, personIndexes);
      if (people.length === 0) return;
      const note = app.createUniqueNote();

      model.logEntry(people, kind, note);
      await app.dispatch(logWithNote({ personIds: people.map(({ id }) => id), kind, note }));
    },
  }),
  defineCommand({
    name: 'undoEntryBatch',
    weight: 14,
    async run({ model, app }) {
      model.undoLastTap();
      await app.dispatch(undoEntryBatch());
    },
  }),
  defineCommand({
    name: 'removeEntries',
    weight: 6,
    parameters: { personIndex: indexArbitrary, entryIndex: indexArbitrary },
    async run({ model, app }, { personIndex, entryIndex }) {
      const person = pickItem(model.activePeople, personIndex);
      const entry = person && pickItem(person.entries, entryIndex);
      if (!entry) return;

      model.deleteEntry(person, entry.note);
      const rows = await app.readEntries(person.id);
      await app.dispatch(removeEntries(rows.filter((row) => row.note === entry.note)));
    },
  }),
  defineCommand({
    name: 'insertBackdatedEntry',
    weight: 16,
    parameters: {
      personIndex: indexArbitrary,
      kind: kindArbitrary,
      dayOffset: fc.constantFrom(0, 0, -1, -1, -2, -3, -7, -21),
      minuteOffset: fc.constantFrom(0, 0, -1, -60, -600, 1),
    },
    async run({ model, app }, { personIndex, kind, dayOffset, minuteOffset }) {
      const person = pickItem(model.activePeople, personIndex);
      if (!person) return;
      const timestamp = model.now + dayOffset * DAY_MS + minuteOffset * MINUTE_MS;
      const entry = {
        kind,
        note: app.createUniqueNote(),
        ...formatLocalDateTime(timestamp, model.timeZone),
      };

      const isAccepted = model.insertBackdatedEntry(person, entry);
      const [{ status }] = await Promise.allSettled([
        app.dispatch(insertBackdatedEntry({ ...entry, personId: person.id })),
      ]);
      expect(status).toBe(isAccepted ? 'fulfilled' : 'rejected');
    },
  }),
];
