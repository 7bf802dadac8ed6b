/** `MODEL_RUN_COUNT` sets the number of sequences, and `MODEL_SEED` selects other sequences. */
import * as fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { buildPerson } from '../../dev/fixtures/builders';
import { startStore } from '../support/startStore';
import { AppDriver } from './AppDriver';
import { getAppState, readAppHistory } from './appSnapshots';
import { BEHAVIOR_COMMANDS } from './commands/behaviorCommands';
import { DEVICE_COMMANDS } from './commands/deviceCommands';
import { ENTRY_COMMANDS } from './commands/entryCommands';
import { EVENT_COMMANDS } from './commands/eventCommands';
import { FEEDBACK_COMMANDS } from './commands/feedbackCommands';
import { GOAL_COMMANDS } from './commands/goalCommands';
import { GROUP_COMMANDS } from './commands/groupCommands';
import { PERSON_COMMANDS } from './commands/personCommands';
import { REWARD_COMMANDS } from './commands/rewardCommands';
import { createCachingStorage } from './createCachingStorage';
import { getExpectedHistory, getExpectedState } from './expectedSnapshots';
import { TIME_ZONES } from './rules/calendar';
import { Model } from './rules/Model';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 1000;
/** The store is compared after each command, and the histories after each run of this many. */
const HISTORY_CHECK_INTERVAL = 10;

const DEFAULT_OPTIONS = {
  tokenEmoji: null,
  hideSetbacks: false,
  isFeedbackMuted: false,
  streakWeekdays: [1, 2, 3, 4, 5, 6, 7],
};

// Shortly before the offset transitions of Havana and Los Angeles, and before a new year.
const startArbitrary = fc.record({
  time: fc.constantFrom('2026-03-07T04:30Z', '2026-11-01T04:30Z', '2026-12-30T23:59:58Z'),
  timeZone: fc.constantFrom(...TIME_ZONES),
});

/** A sequence draws from one mix or from all. A mix reaches states that need related commands. */
const COMMAND_MIXES = [
  [GOAL_COMMANDS, ENTRY_COMMANDS, DEVICE_COMMANDS],
  [GOAL_COMMANDS, REWARD_COMMANDS, FEEDBACK_COMMANDS, ENTRY_COMMANDS],
  [BEHAVIOR_COMMANDS, ENTRY_COMMANDS, DEVICE_COMMANDS],
  [GROUP_COMMANDS, PERSON_COMMANDS, EVENT_COMMANDS],
];

const commandsArbitrary = fc.oneof(
  ...[...COMMAND_MIXES, [...new Set(COMMAND_MIXES.flat())]].map((mix) =>
    fc.array(fc.oneof(...mix.flat()), { maxLength: 100, size: 'max' }),
  ),
);

async function startModelAndApp({ time, timeZone }) {
  const people = [buildPerson({ name: 'Mia' }), buildPerson({ name: 'Leo' })];
  const model = new Model(Date.parse(time), timeZone);
  for (const person of people) model.addPerson(person.id, DEFAULT_OPTIONS);
  const storage = createCachingStorage();
  return { model, app: new AppDriver(await startStore({ people, time, timeZone, storage })) };
}

/** Node's comparison is the faster one, and Jest's prints the difference. */
function expectEqual(actual, expected) {
  if (!isDeepStrictEqual(actual, expected)) expect(actual).toEqual(expected);
}

async function expectEqualHistories({ model, app }) {
  for (const person of model.people) {
    expectEqual(await readAppHistory(app, person.id), getExpectedHistory(model, person));
  }
}

test(
  `the app agrees with the model in ${RUN_COUNT} sequences from seed ${SEED}`,
  async () => {
    await fc.assert(
      fc.property(startArbitrary, commandsArbitrary, async (start, commands) => {
        const context = await startModelAndApp(start);

        for (const [index, command] of commands.entries()) {
          await command.run(context);

          expectEqual(getAppState(context.app), getExpectedState(context.model));
          if ((index + 1) % HISTORY_CHECK_INTERVAL === 0) await expectEqualHistories(context);
        }
        await expectEqualHistories(context);
      }),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true },
    );
  },
  TIMEOUT_MS,
);
