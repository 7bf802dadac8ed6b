import * as fc from 'fast-check';

import { wipeAllData } from '../../../src/store/thunks/startup';
import { DAY_MS, findNextMidnight, HOUR_MS, MINUTE_MS, TIME_ZONES } from '../calendar';
import { defineCommand } from './defineCommand';

export const DEVICE_COMMANDS = [
  defineCommand({
    name: 'advanceClock',
    weight: 20,
    parameters: {
      durationMs: fc.constantFrom(
        1,
        4999,
        5000,
        HOUR_MS,
        DAY_MS,
        2 * DAY_MS,
        7 * DAY_MS,
        20 * DAY_MS,
      ),
    },
    run({ model, app }, { durationMs }) {
      model.setTime(model.now + durationMs);
      app.setClock(model.now, model.timeZone);
    },
  }),
  defineCommand({
    name: 'advanceToMidnight',
    weight: 12,
    run({ model, app }) {
      model.setTime(findNextMidnight(model.now, model.timeZone));
      app.setClock(model.now, model.timeZone);
    },
  }),
  defineCommand({
    name: 'setClockBack',
    weight: 7,
    parameters: { durationMs: fc.constantFrom(MINUTE_MS, HOUR_MS, DAY_MS, 20 * DAY_MS) },
    run({ model, app }, { durationMs }) {
      model.setTime(model.now - durationMs);
      app.setClock(model.now, model.timeZone);
    },
  }),
  defineCommand({
    name: 'changeTimeZone',
    weight: 6,
    parameters: { timeZone: fc.constantFrom(...TIME_ZONES) },
    run({ model, app }, { timeZone }) {
      model.timeZone = timeZone;
      app.setClock(model.now, model.timeZone);
    },
  }),
  defineCommand({
    name: 'restartApp',
    weight: 6,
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
