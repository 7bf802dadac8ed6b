/**
 * The child process of the crash test. Runs the workload named by its first argument, through the
 * real store, on the database file named by its second. Its first line of output starts the timer.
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
import { type AppStore, createStore } from '../../src/store/store';
import { editEntry } from '../../src/store/thunks/entries';
import { logEntry } from '../../src/store/thunks/logEntry';
import { maintainDatabase, recoverData, startApp } from '../../src/store/thunks/startup';

const STDOUT_DESCRIPTOR = 1;
const STARS_PER_NOTE_EDIT = 5;
const STARS_PER_VACUUM = 20;

/** A synchronous write reaches the pipe before the next transaction starts. */
function printLines(lines: string[]): void {
  writeSync(STDOUT_DESCRIPTOR, lines.map((line) => `${line}\n`).join(''));
}

/** Prints the id of each stored entry. The note edits add WAL truncations and vacuums. */
async function logStars(store: AppStore): Promise<never> {
  assert.equal(selectStartup(store.getState()).status, 'ready');
  const personIds = selectPeople(store.getState()).map((person) => person.id);

  for (let starCount = 1; ; starCount += 1) {
    await store.dispatch(logEntry({ personIds, kind: 'star', note: 'Shared a toy' }));
    const entries = selectUndoableBatch(store.getState())?.entries ?? [];
    assert(entries[0], 'logEntry discarded its entries');
    printLines(entries.map((entry) => entry.id));

    if (starCount % STARS_PER_NOTE_EDIT === 0) {
      await store.dispatch(editEntry(entries[0], { note: 'Edited' }));
    }
    if (starCount % STARS_PER_VACUUM === 0) {
      await store.dispatch(maintainDatabase(new AbortController().signal));
    }
  }
}

/** Prints one line when the recovered database is about to be copied over the file. */
async function recoverRepeatedly(store: AppStore, services: FakeServices): Promise<never> {
  const replaceDatabase = services.replaceDatabase.bind(services);
  services.replaceDatabase = (build) =>
    replaceDatabase((database) => build(database).finally(() => printLines(['built'])));
  while (true) await store.dispatch(recoverData());
}

async function runUntilKilled(workload: string, databasePath: string): Promise<never> {
  const services = new FakeServices(new FakeClock(DEFAULT_TIME), createFileStorage(databasePath));
  const store = createStore(services);
  await store.dispatch(startApp());
  return workload === 'recover' ? recoverRepeatedly(store, services) : logStars(store);
}

const [workload, databasePath] = process.argv.slice(2);
assert(workload && databasePath, 'Expected the arguments <log|recover> <databasePath>');
void runUntilKilled(workload, databasePath);
