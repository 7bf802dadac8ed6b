import * as fc from 'fast-check';

import { wipeAllData } from '../../../src/store/thunks/startup';
import {
  DAY_MS,
  findNextMidnight,
  HOUR_MS,
  MINUTE_MS,
  TIME_ZONES,
  YEAR_MS,
} from '../rules/calendar';
import { defineCommand } from './defineCommand';

const MAX_CLOCK_ERROR_MS = 10 * YEAR_MS;
const CLOCK_ERRORS_MS = [MINUTE_MS, HOUR_MS, DAY_MS, 20 * DAY_MS, MAX_CLOCK_ERROR_MS];

// An error of 0 corrects the clock, which returns it to the days that already have entries.
const clockErrorArbitrary = fc.oneof(
  fc.constant(0),
  fc.constantFrom(...CLOCK_ERRORS_MS.flatMap((errorMs) => [errorMs, -errorMs])),
  fc.integer({ min: -MAX_CLOCK_ERROR_MS, max: MAX_CLOCK_ERROR_MS }),
);

export const DEVICE_COMMANDS = [
  defineCommand({
    name: 'advanceClock',
    weight: 20,
    parameters: {
      durationMs: fc.constantFrom(
        1,
        2999,
        3000,
        4999,
        5000,
        HOUR_MS,
        DAY_MS,
        2 * DAY_MS,
        7 * DAY_MS,
        20 * DAY_MS,
      ),
    },
    async run({ model, app }, { durationMs }) {
      model.setClock(model.now + durationMs);
      await app.setClock(model);
    },
  }),
  defineCommand({
    name: 'advanceToMidnight',
    weight: 12,
    async run({ model, app }) {
      model.setClock(findNextMidnight(model.now, model.timeZone));
      await app.setClock(model);
    },
  }),
  defineCommand({
    name: 'setClockError',
    weight: 16,
    parameters: { clockErrorMs: clockErrorArbitrary },
    async run({ model, app }, { clockErrorMs }) {
      model.setClock(model.now - model.clockErrorMs + clockErrorMs);
      model.clockErrorMs = clockErrorMs;
      await app.setClock(model);
    },
  }),
  defineCommand({
    name: 'changeTimeZone',
    weight: 5,
    parameters: { timeZone: fc.constantFrom(...TIME_ZONES) },
    async run({ model, app }, { timeZone }) {
      model.setClock(model.now, timeZone);
      await app.setClock(model);
    },
  }),
  defineCommand({
    name: 'restartApp',
    weight: 5,
    async run({ model, app }) {
      model.restartApp();
      await app.restartApp();
    },
  }),
  defineCommand({
    name: 'wipeAllData',
    weight: 1,
    async run({ model, app }) {
      model.wipeData();
      await app.dispatch(wipeAllData());
    },
  }),
];
