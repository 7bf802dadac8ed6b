/**
 * The child process of the crash test. Logs stars through the real store to the database file named
 * by its argument, and prints the id of each entry once the store has accepted it.
 */
import assert from 'node:assert/strict';
import { writeSync } from 'node:fs';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { selectUndoableBatch } from '../../src/store/slices/entryBatch';
import { selectPeople } from '../../src/store/slices/people';
import { selectStartup } from '../../src/store/slices/startup';
import { createStore } from '../../src/store/store';
import { logEntry } from '../../src/store/thunks/logEntry';
import { startApp } from '../../src/store/thunks/startup';

const STDOUT_DESCRIPTOR = 1;

async function logUntilKilled(databasePath: string): Promise<never> {
  const services = new FakeServices(new FakeClock(DEFAULT_TIME), createFileStorage(databasePath));
  const store = createStore(services);
  await store.dispatch(startApp());
  assert.equal(selectStartup(store.getState()).status, 'ready');
  const personIds = selectPeople(store.getState()).map((person) => person.id);

  while (true) {
    await store.dispatch(logEntry({ personIds, kind: 'star' }));
    const log = selectUndoableBatch(store.getState());
    assert(log, 'logEntry discarded its entries');
    // A synchronous write reaches the pipe before the next transaction starts.
    writeSync(STDOUT_DESCRIPTOR, log.entries.map((entry) => `${entry.id}\n`).join(''));
  }
}

const [databasePath] = process.argv.slice(2);
assert(databasePath, 'Expected the database path as the first argument');
void logUntilKilled(databasePath);
