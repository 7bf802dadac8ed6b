/** A focused query runs again exactly when `dataVersion` changes. */
import { WRITE_CASES, WRITE_FIXTURE } from '../../../test/durability/writeCases';
import { failSql } from '../../../test/support/sqlInterceptors';
import { startStore } from '../../../test/support/startStore';
import { syncClock } from '../thunks/clock';
import { loadHistory } from '../thunks/history';
import { logEntry } from '../thunks/logEntry';
import { changeSettings } from '../thunks/settings';
import { selectDataVersion } from './dataVersion';

async function checkInvalidatesQueries({ arrange, write: thunk, interceptSql }) {
  const { store, services } = await startStore(WRITE_FIXTURE);
  if (arrange) await store.dispatch(arrange);
  if (interceptSql) services.interceptSql = interceptSql;
  const previousVersion = selectDataVersion(store.getState());
  await store.dispatch(thunk);
  return selectDataVersion(store.getState()) !== previousVersion;
}

test.each(WRITE_CASES.filter(({ name }) => name !== 'changeSettings'))(
  '$name invalidates the queries',
  async (writeCase) => {
    expect(await checkInvalidatesQueries(writeCase)).toBe(true);
  },
);

test.each([
  { name: 'a query', write: loadHistory('mia') },
  { name: 'a clock reading', write: syncClock() },
  { name: 'a change of settings', write: changeSettings({ theme: 'dark' }) },
  {
    name: 'a failed write',
    write: logEntry({ personIds: ['mia'], kind: 'star' }),
    interceptSql: failSql(),
  },
])('$name does not invalidate the queries', async (thunkCase) => {
  expect(await checkInvalidatesQueries(thunkCase)).toBe(false);
});
