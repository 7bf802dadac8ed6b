/** Kills a process that is logging stars or recovering, and checks the database after each kill. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { buildPerson, buildStars } from '../../dev/fixtures/builders';
import { type Fixture, seedDatabase } from '../../dev/fixtures/seedDatabase';

const LOG_KILL_COUNT = 200;
const RECOVERY_KILL_COUNT = 40;
const MAX_KILL_DELAY_MS = { log: 100, recover: 40 };
const RECOVERY_ENTRY_COUNT = 10_000;
const CHILD_SCRIPT_PATH = join(__dirname, 'runUntilKilled.ts');
/** Each transaction has one entry for each person, so a partial one shows in the row count. */
const PEOPLE = ['Mia', 'Leo', 'Ava'].map((name) => buildPerson({ name }));
const DAMAGE_SQL = `
  PRAGMA ignore_check_constraints = ON;
  UPDATE Entry SET kind = 'sdar' WHERE rowid = 1`;

async function createDatabase(databasePath: string, fixture: Fixture, sql = ''): Promise<void> {
  const database = await createFileStorage(databasePath).openDatabase();
  await seedDatabase(database, fixture);
  await database.execAsync(sql);
  await database.closeAsync();
}

/** Kills a child at a random time after its first line of output, and returns its lines. */
async function runAndKillChild(
  workload: keyof typeof MAX_KILL_DELAY_MS,
  databasePath: string,
): Promise<string[]> {
  const childArguments = ['--import', 'tsx', CHILD_SCRIPT_PATH, workload, databasePath];
  const child = spawn(process.execPath, childArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const delayMs = randomInt(MAX_KILL_DELAY_MS[workload]);
  const lines: string[] = [];
  createInterface({ input: child.stdout })
    .on('line', (line) => lines.push(line))
    .once('line', () => setTimeout(() => child.kill('SIGKILL'), delayMs));

  const [exitCode, signal] = await once(child, 'close');
  assert.equal(signal, 'SIGKILL', `The child exited with code ${exitCode} before SIGKILL`);
  return lines;
}

interface DatabaseState {
  /** Whether the kill left pages in the WAL for SQLite to replay or discard. */
  hadWalPages: boolean;
  isIntact: boolean;
  entryIds: Set<string>;
}

async function readDatabaseState(databasePath: string): Promise<DatabaseState> {
  const walByteCount = statSync(`${databasePath}-wal`, { throwIfNoEntry: false })?.size ?? 0;
  const database = await createFileStorage(databasePath).openDatabase();
  const [check] = await database.getAllAsync<{ integrity_check: string }>(
    'PRAGMA integrity_check',
    [],
  );
  const rows = await database.getAllAsync<{ id: string }>('SELECT id FROM Entry NOT INDEXED', []);
  await database.closeAsync();
  return {
    hadWalPages: walByteCount > 0,
    isIntact: check?.integrity_check === 'ok',
    entryIds: new Set(rows.map((row) => row.id)),
  };
}

async function testLogging(databasePath: string): Promise<void> {
  await createDatabase(databasePath, { people: PEOPLE });
  const acknowledgedIds: string[] = [];
  let walCount = 0;
  for (let killIndex = 0; killIndex < LOG_KILL_COUNT; killIndex += 1) {
    acknowledgedIds.push(...(await runAndKillChild('log', databasePath)));
    const { hadWalPages, isIntact, entryIds } = await readDatabaseState(databasePath);
    const missingIds = acknowledgedIds.filter((entryId) => !entryIds.has(entryId));
    assert(isIntact, 'integrity_check failed');
    assert.deepEqual(missingIds, [], `${missingIds.length} acknowledged entries are missing`);
    assert.equal(entryIds.size % PEOPLE.length, 0, `${entryIds.size} rows include a partial group`);
    walCount += Number(hadWalPages);
  }
  assert(walCount > 0, `None of ${LOG_KILL_COUNT} kills left pages in the WAL`);
  console.log(`Logging: ${LOG_KILL_COUNT} kills, ${walCount} with pages in the WAL.`);
  console.log(`All ${acknowledgedIds.length} acknowledged entries are stored, in an intact file.`);
}

async function testRecovery(databasePath: string): Promise<void> {
  const damagedPath = `${databasePath}.damaged`;
  const fixture = { people: PEOPLE, entries: buildStars(RECOVERY_ENTRY_COUNT) };
  await createDatabase(damagedPath, fixture, DAMAGE_SQL);
  let recoveredCount = 0;
  for (let killIndex = 0; killIndex < RECOVERY_KILL_COUNT; killIndex += 1) {
    copyFileSync(damagedPath, databasePath);
    await runAndKillChild('recover', databasePath);
    const { isIntact, entryIds } = await readDatabaseState(databasePath);
    // Only the damaged file still has the invalid row.
    assert.equal(entryIds.size, isIntact ? RECOVERY_ENTRY_COUNT - 1 : RECOVERY_ENTRY_COUNT);
    recoveredCount += Number(isIntact);
  }
  console.log(
    `Recovery: ${RECOVERY_KILL_COUNT} kills. ${recoveredCount} left the recovered data, and the others the damaged data.`,
  );
}

async function runCrashTest(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'starnook-crash-'));
  console.log(`Using ${temporaryDirectory}, which is kept if a check fails.`);
  await testLogging(join(temporaryDirectory, 'logging.db'));
  await testRecovery(join(temporaryDirectory, 'recovery.db'));
  rmSync(temporaryDirectory, { recursive: true });
}

void runCrashTest();
