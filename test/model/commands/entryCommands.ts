import * as fc from 'fast-check';

import { validateBackdatedEntryInput } from '../../../src/domain/backdatedEntry';
import { insertBackdatedEntry } from '../../../src/store/thunks/backdatedEntries';
import { editEntry, removeEntries } from '../../../src/store/thunks/entries';
import { logEntry } from '../../../src/store/thunks/logEntry';
import { undoEntryBatch } from '../../../src/store/thunks/undo';
import type { AppDriver } from '../AppDriver';
import { deleteUnusedBehaviors, listCurrentBehaviors } from '../rules/behaviors';
import { DAY_MS, formatLocalDateTime, MINUTE_MS } from '../rules/calendar';
import type { Kind, ModelPerson } from '../rules/records';
import {
  defineCommand,
  definePersonCommand,
  defineSelectionCommand,
  indexArbitrary,
  pickItem,
} from './defineCommand';

// Two entries in three are stars, so that streaks and achieved goals are common.
const kindArbitrary = fc.constantFrom('star', 'star', 'setback');
const noteArbitrary = fc.constantFrom(null, 'Tired', 'Shared a toy');
const behaviorIndexArbitrary = fc.option(indexArbitrary, { freq: 3 });

/** Returns the same current behaviour from the model and the app, or nulls if there is none. */
function pickBehavior(app: AppDriver, person: ModelPerson, kind: Kind, index: number | null) {
  if (index === null) return { behavior: null, appBehavior: null };
  return {
    behavior: pickItem(listCurrentBehaviors(person, kind), index) ?? null,
    appBehavior: pickItem(app.listBehaviors(person.id, kind), index) ?? null,
  };
}

export const ENTRY_COMMANDS = [
  defineSelectionCommand({
    name: 'logEntry',
    weight: 45,
    parameters: {
      kind: kindArbitrary,
      note: noteArbitrary,
      behaviorIndex: behaviorIndexArbitrary,
      tapCount: fc.constantFrom(1, 1, 1, 1, 1, 1, 2, 5, 10),
    },
    async run({ model, app, people, personIds }, { kind, note, behaviorIndex, tapCount }) {
      const picks = people.map((person) => pickBehavior(app, person, kind, behaviorIndex));
      const behaviors = picks.flatMap(({ appBehavior }) => appBehavior ?? []);

      const writes = Array.from({ length: tapCount }, () => {
        model.logEntry(
          people,
          kind,
          note,
          picks.map(({ behavior }) => behavior),
        );
        return app.dispatch(logEntry({ personIds, kind, note, behaviors }));
      });
      await Promise.all(writes);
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
  definePersonCommand({
    name: 'removeEntries',
    weight: 8,
    parameters: { entryIndex: indexArbitrary },
    async run({ model, app, person }, { entryIndex }) {
      const entry = pickItem(person.entries, entryIndex);
      if (!entry) return;

      model.deleteEntries([entry]);
      await app.dispatch(removeEntries([pickItem(await app.readEntries(person.id), entryIndex)]));
    },
  }),
  definePersonCommand({
    name: 'editEntry',
    weight: 6,
    parameters: {
      entryIndex: indexArbitrary,
      field: fc.constantFrom('note', 'behavior'),
      note: noteArbitrary,
      behaviorIndex: behaviorIndexArbitrary,
    },
    async run({ app, person }, { entryIndex, field, note, behaviorIndex }) {
      const entry = pickItem(person.entries, entryIndex);
      if (!entry) return;
      const { behavior, appBehavior } = pickBehavior(app, person, entry.kind, behaviorIndex);

      Object.assign(entry, field === 'note' ? { note } : { behavior });
      deleteUnusedBehaviors(person);
      const row = pickItem(await app.readEntries(person.id), entryIndex);
      await app.dispatch(
        editEntry(row, field === 'note' ? { note } : { behaviorId: appBehavior?.id ?? null }),
      );
    },
  }),
  definePersonCommand({
    name: 'insertBackdatedEntry',
    weight: 30,
    parameters: {
      kind: kindArbitrary,
      behaviorIndex: behaviorIndexArbitrary,
      isTimeKnown: fc.constantFrom(true, true, false),
      dayOffset: fc.constantFrom(0, 0, 0, -1, -1, -2, -3, -7, -21),
      minuteOffset: fc.constantFrom(0, 0, -1, -60, -600, 1),
    },
    async run({ model, app, person }, { behaviorIndex, dayOffset, minuteOffset, ...values }) {
      const timestamp = model.now + dayOffset * DAY_MS + minuteOffset * MINUTE_MS;
      const input = { ...values, ...formatLocalDateTime(timestamp, model.timeZone) };
      const { behavior, appBehavior } = pickBehavior(app, person, input.kind, behaviorIndex);

      const isAccepted = model.insertBackdatedEntry(person, { ...input, behavior, note: null });
      const { fields } = validateBackdatedEntryInput(
        { ...input, personId: person.id, behaviorId: appBehavior?.id ?? null, note: '' },
        model,
      );
      expect(fields !== null).toBe(isAccepted);
      if (fields) await app.dispatch(insertBackdatedEntry(fields));
    },
  }),
];
