import { buildEntry, buildPerson } from '../../dev/fixtures/builders';
import { selectIsDamaged } from '../../src/store/slices/damage';
import { selectWriteFailures } from '../../src/store/slices/writeFailures';
import { editEntry, removeEntries } from '../../src/store/thunks/entries';
import { logEntry } from '../../src/store/thunks/logEntry';
import { editPeople } from '../../src/store/thunks/people';
import { launchStore } from '../support/launchStore';
import { runMaintenance, waitUntilQueueIsIdle } from '../support/maintenance';
import { CORRUPTION_MESSAGE, failSql } from '../support/sqlInterceptors';
import { startStore } from '../support/startStore';

const CHECKPOINT = 'PRAGMA wal_checkpoint(TRUNCATE)';
const CHECK = 'PRAGMA integrity_check(1)';

const notedEntry = buildEntry({ note: 'Shared a toy' });
const plainEntry = buildEntry({ note: null });
const FIXTURE = { people: [buildPerson()], entries: [notedEntry, plainEntry] };
const noteEdit = editEntry(notedEntry, { note: 'Tidied up' });
const star = logEntry({ personIds: ['mia'], kind: 'star' });

/** Returns the statements that run from the start of `action` until the queue is idle. */
async function recordStatements({ store, services }, action) {
  const statements = [];
  services.interceptSql = (sql) => void statements.push(sql);
  await action();
  await waitUntilQueueIsIdle(store);
  return statements;
}

function recordMaintenance(app) {
  return recordStatements(app, () => runMaintenance(app.store));
}

async function startWithDueVacuum() {
  const app = await startStore(FIXTURE);
  await app.store.dispatch(noteEdit);
  await waitUntilQueueIsIdle(app.store);
  return app;
}

describe.each([
  ['a star', star],
  ['an unchanged note', editEntry(notedEntry, { note: notedEntry.note })],
  ['a first note', editEntry(plainEntry, { note: 'Shared' })],
  ['deleting an entry without a note', removeEntries([plainEntry])],
  ['changing a colour', editPeople(['mia'], { name: 'Mia', colorKey: 'teal' })],
])('%s', (_description, write) => {
  test('runs nothing after its commit', async () => {
    const app = await startStore(FIXTURE);

    expect((await recordStatements(app, () => app.store.dispatch(write))).at(-1)).toBe('COMMIT');
  });

  test('makes no vacuum due', async () => {
    const app = await startStore(FIXTURE);
    await app.store.dispatch(write);

    expect(await recordMaintenance(app)).not.toContain('VACUUM');
  });
});

test('a star runs no statement for the erase policy', async () => {
  const app = await startStore(FIXTURE);

  const statements = await recordStatements(app, () => app.store.dispatch(star));

  expect(statements.join()).not.toMatch(/TextRemoval|Maintenance/);
});

test('stars that follow a note edit commit before its WAL truncation, with no vacuum', async () => {
  const app = await startStore(FIXTURE);
  const writes = [noteEdit, star, star, star, star, star];

  const statements = await recordStatements(app, () => Promise.all(writes.map(app.store.dispatch)));

  expect(statements.filter((sql) => /^(COMMIT|VACUUM|PRAGMA)/.test(sql))).toEqual([
    ...writes.map(() => 'COMMIT'),
    CHECKPOINT,
  ]);
});

describe('a due vacuum', () => {
  test('runs once', async () => {
    const app = await startWithDueVacuum();

    expect(await recordMaintenance(app)).toContain('VACUUM');
    expect(await recordMaintenance(app)).not.toContain('VACUUM');
  });

  test('survives a restart', async () => {
    const { services } = await startWithDueVacuum();

    const store = await launchStore(services);

    expect(await recordMaintenance({ store, services })).toContain('VACUUM');
  });

  test.each([/^VACUUM/, /wal_checkpoint/])('is retried after %s fails', async (pattern) => {
    const app = await startWithDueVacuum();
    app.services.interceptSql = failSql(pattern);
    await runMaintenance(app.store);

    expect(await recordMaintenance(app)).toContain('VACUUM');
  });

  test('logs its failure and shows no banner', async () => {
    const { store, services } = await startWithDueVacuum();
    services.interceptSql = failSql(/^VACUUM/);

    await runMaintenance(store);

    expect(services.loggedErrors).toEqual([expect.stringMatching(/^maintenance failed/)]);
    expect(selectWriteFailures(store.getState())).toEqual([]);
  });

  test('reports the damage that it meets', async () => {
    const { store, services } = await startWithDueVacuum();
    services.interceptSql = failSql(/^VACUUM/, CORRUPTION_MESSAGE);

    await runMaintenance(store);

    expect(selectIsDamaged(store.getState())).toBe(true);
  });
});

describe('an abort during the check', () => {
  async function abortDuringCheck() {
    const app = await startWithDueVacuum();
    const [connection] = app.services.connections;
    const interruptSync = jest.spyOn(connection, 'interruptSync');
    const controller = new AbortController();
    const statements = [];
    app.services.interceptSql = (sql) => {
      statements.push(sql);
      if (sql === CHECK) controller.abort();
    };
    await runMaintenance(app.store, controller.signal);
    return { app, interruptSync, statements };
  }

  test('interrupts the running statement', async () => {
    expect((await abortDuringCheck()).interruptSync).toHaveBeenCalledTimes(1);
  });

  test('starts no further statement', async () => {
    expect((await abortDuringCheck()).statements.at(-1)).toBe(CHECK);
  });

  test('leaves the check and the vacuum due', async () => {
    const { app } = await abortDuringCheck();

    expect(await recordMaintenance(app)).toEqual(expect.arrayContaining([CHECK, 'VACUUM']));
  });
});

describe('the integrity check', () => {
  test('runs once a day, also across a restart', async () => {
    const app = await startStore(FIXTURE);
    expect(await recordMaintenance(app)).toContain(CHECK);

    const store = await launchStore(app.services);

    expect(await recordMaintenance({ ...app, store })).not.toContain(CHECK);
  });

  test.each(['2026-03-11T12:00:00Z', '2016-03-10T12:00:00Z'])(
    'runs again when the clock moves to %s',
    async (time) => {
      const app = await startStore(FIXTURE);
      await runMaintenance(app.store);

      app.clock.setTime(time);

      expect(await recordMaintenance(app)).toContain(CHECK);
    },
  );
});
