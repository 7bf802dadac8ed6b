/** Kills a process that is logging stars, and checks the database after each kill. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { buildPerson } from '../../dev/fixtures/builders';
import { seedDatabase } from '../../dev/fixtures/seedDatabase';

const KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 50;
const CHILD_SCRIPT_PATH = join(__dirname, 'logUntilKilled.ts');
/** Each transaction has one entry for each person, so a partial one shows in the row count. */
const PEOPLE = ['Mia', 'Leo', 'Ava'].map((name) => buildPerson({ name }));

async function createDatabase(databasePath: string): Promise<void> {
  const database = await createFileStorage(databasePath).openDatabase();
  await seedDatabase(database, { people: PEOPLE });
  await database.closeAsync();
}

/** Kills a child at a random time after its first entry. Returns the ids that it acknowledged. */
async function runAndKillChild(databasePath: string): Promise<string[]> {
  const child = spawn(process.execPath, ['--import', 'tsx', CHILD_SCRIPT_PATH, databasePath], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const entryIds: string[] = [];
  createInterface({ input: child.stdout })
    .on('line', (entryId) => entryIds.push(entryId))
    .once('line', () => setTimeout(() => child.kill('SIGKILL'), randomInt(MAX_KILL_DELAY_MS)));

  const [exitCode, signal] = await once(child, 'close');
  assert.equal(signal, 'SIGKILL', `The child exited with code ${exitCode} before SIGKILL`);
  return entryIds;
}

async function verifyDatabase(databasePath: string, acknowledgedIds: string[]): Promise<void> {
  const database = await createFileStorage(databasePath).openDatabase();
  const integrityRows = await database.getAllAsync('PRAGMA integrity_check', []);
  const entryRows = await database.getAllAsync<{ id: string }>('SELECT id FROM Entry', []);
  await database.closeAsync();

  const storedIds = new Set(entryRows.map((row) => row.id));
  const missingIds = acknowledgedIds.filter((entryId) => !storedIds.has(entryId));
  assert.deepEqual(integrityRows, [{ integrity_check: 'ok' }]);
  assert.deepEqual(missingIds, [], `${missingIds.length} acknowledged entries are missing`);
  assert.equal(storedIds.size % PEOPLE.length, 0, `${storedIds.size} rows include a partial group`);
}

async function runCrashTest(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'starnook-crash-'));
  const databasePath = join(temporaryDirectory, 'starnook.db');
  console.log(`Logging to ${databasePath}, which is kept if a check fails.`);
  await createDatabase(databasePath);

  const acknowledgedIds: string[] = [];
  let interruptedTransactionCount = 0;
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    acknowledgedIds.push(...(await runAndKillChild(databasePath)));
    if (existsSync(`${databasePath}-journal`)) interruptedTransactionCount += 1;
    await verifyDatabase(databasePath, acknowledgedIds);
  }
  assert(interruptedTransactionCount > 0, `None of ${KILL_COUNT} kills interrupted a transaction`);

  rmSync(temporaryDirectory, { recursive: true });
  console.log(`${KILL_COUNT} kills, ${interruptedTransactionCount} inside a transaction.`);
  console.log(`All ${acknowledgedIds.length} acknowledged entries are stored.`);
  console.log('integrity_check passed after every kill.');
}

void runCrashTest();
