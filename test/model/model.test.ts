import * as fc from 'fast-check';

import { buildPerson } from '../../dev/fixtures/builders';
import { startStore } from '../support/startStore';
import { AppDriver } from './AppDriver';
import { TIME_ZONES } from './calendar';
import { DEVICE_COMMANDS } from './commands/deviceCommands';
import { ENTRY_COMMANDS } from './commands/entryCommands';
import { GOAL_COMMANDS } from './commands/goalCommands';
import { PERSON_COMMANDS } from './commands/personCommands';
import { getExpectedSnapshot } from './expectedSnapshot';
import { Model } from './Model';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 100);
const SEED = 20260310;
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;

const DEFAULT_OPTIONS = {
  hideSetbacks: false,
  isFeedbackMuted: false,
  streakWeekdays: [1, 2, 3, 4, 5, 6, 7],
};

// Shortly before the offset transitions of Havana and Los Angeles, and before a new year.
const startArbitrary = fc.record({
  time: fc.constantFrom('2026-03-07T04:30Z', '2026-11-01T04:30Z', '2026-12-30T23:59:58Z'),
  timeZone: fc.constantFrom(...TIME_ZONES),
});

const commandsArbitrary = fc.array(
  fc.oneof(...ENTRY_COMMANDS, ...GOAL_COMMANDS, ...PERSON_COMMANDS, ...DEVICE_COMMANDS),
  { maxLength: 80, size: 'max' },
);

async function startModelAndApp({ time, timeZone }) {
  const people = [buildPerson({ name: 'Mia' }), buildPerson({ name: 'Leo' })];
  const model = new Model(Date.parse(time), timeZone);
  for (const person of people) model.addPerson(person.id, DEFAULT_OPTIONS);
  return { model, app: new AppDriver(await startStore({ people, time, timeZone })) };
}

test(
  `the app agrees with the model after each command of ${RUN_COUNT} sequences`,
  async () => {
    await fc.assert(
      fc.property(startArbitrary, commandsArbitrary, async (start, commands) => {
        const { model, app } = await startModelAndApp(start);

        for (const command of commands) {
          await command.run({ model, app });

          expect(await app.readSnapshot()).toMatchObject(getExpectedSnapshot(model));
        }
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
  TIMEOUT_MS,
);
