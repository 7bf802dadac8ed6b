import { buildPerson } from '../../../dev/fixtures/builders';
import { allowSql, failSql } from '../../../test/support/sqlInterceptors';
import { startStore } from '../../../test/support/startStore';
import { selectWriteFailures } from '../slices/writeFailures';
import { logEntry } from './logEntry';
import { removePerson } from './people';
import { changeSettings } from './settings';

const logStar = (...personIds) => logEntry({ personIds, kind: 'star' });
const logSetback = (...personIds) => logEntry({ personIds, kind: 'setback' });

/** Returns the failures after each of `failedWrites` fails and then `successfulWrite` succeeds. */
async function listFailuresAfter(failedWrites, successfulWrite?) {
  const { store, services } = await startStore({
    people: [buildPerson(), buildPerson({ name: 'Leo' })],
  });
  services.interceptSql = failSql();
  for (const write of failedWrites) await store.dispatch(write);
  services.interceptSql = allowSql;
  if (successfulWrite) await store.dispatch(successfulWrite);
  return selectWriteFailures(store.getState());
}

test('counts repeats of one failure', async () => {
  expect(await listFailuresAfter([logStar('mia'), logStar('mia')])).toEqual([
    { operation: 'star', targetIds: ['mia'], reason: 'storage', attemptCount: 2 },
  ]);
});

test.each([
  ['another operation', logSetback('mia')],
  ['another person', logStar('leo')],
])('lists the failure of %s separately', async (_description, write) => {
  expect(await listFailuresAfter([logStar('mia'), write])).toHaveLength(2);
});

test.each([
  ['the same write succeeds', logStar('mia'), logStar('mia')],
  ['a group write that includes the person succeeds', logStar('mia'), logStar('mia', 'leo')],
  ['the person is deleted', logStar('mia'), removePerson('mia')],
  [
    'the same setting is saved',
    changeSettings({ font: 'lexend' }),
    changeSettings({ font: 'atkinson' }),
  ],
])('removes a failure when %s', async (_description, failedWrite, successfulWrite) => {
  expect(await listFailuresAfter([failedWrite], successfulWrite)).toEqual([]);
});

test.each([
  ['another operation succeeds', logStar('mia'), logSetback('mia')],
  ['the write succeeds for another person', logStar('mia'), logStar('leo')],
  [
    'another setting is saved',
    changeSettings({ font: 'lexend' }),
    changeSettings({ theme: 'dark' }),
  ],
])('keeps a failure when %s', async (_description, failedWrite, successfulWrite) => {
  expect(await listFailuresAfter([failedWrite], successfulWrite)).toHaveLength(1);
});

test('keeps a group failure for the people whose write has not succeeded since', async () => {
  expect(await listFailuresAfter([logStar('mia', 'leo')], logStar('mia'))).toMatchObject([
    { targetIds: ['leo'] },
  ]);
});

test('does not list a write that was queued behind the deletion of its person', async () => {
  const { store } = await startStore({ people: [buildPerson()] });

  await Promise.all([store.dispatch(removePerson('mia')), store.dispatch(logStar('mia'))]);

  expect(selectWriteFailures(store.getState())).toEqual([]);
});
