/** Temporary database files, and ways to damage them. */
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import { type Fixture, seedDatabase } from '../../dev/fixtures/seedDatabase';

export const PAGE_SIZE = 4096;

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

/** Returns a path in a new directory, which is deleted after the test. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'starnook-'));
  temporaryDirectories.push(directory);
  return join(directory, 'starnook.db');
}

/** Writes `fixture` to a new database file, closes it and returns its path. */
export async function createDatabaseFile(fixture: Fixture) {
  const path = createDatabasePath();
  const database = await createFileStorage(path).openDatabase();
  await seedDatabase(database, fixture);
  await database.closeAsync();
  return path;
}

/** Returns the bytes of the database and any journal, as Latin-1 strings by file name. */
export function readDatabaseFiles(path: string) {
  const directory = dirname(path);
  return Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(join(directory, name), 'latin1')]),
  );
}

/** Runs `modifyFile` and returns a function that restores the original bytes. */
function damageFile(path: string, modifyFile: () => void) {
  const originalBytes = readFileSync(path);
  modifyFile();
  return () => writeFileSync(path, originalBytes);
}

/** Fills the page at `pageIndex` with `byte`. Returns a function that restores the file. */
export function corruptFile(path: string, pageIndex = 0, byte = 0xa5) {
  const offset = pageIndex * PAGE_SIZE;
  return damageFile(path, () => {
    writeFileSync(path, readFileSync(path).fill(byte, offset, offset + PAGE_SIZE));
  });
}

/** Flips one bit of the byte at `offset`. Returns a function that restores the file. */
export function flipBit(path: string, offset: number, bitIndex = 0) {
  return damageFile(path, () => {
    const bytes = readFileSync(path);
    bytes.writeUInt8(bytes.readUInt8(offset) ^ (1 << bitIndex), offset);
    writeFileSync(path, bytes);
  });
}

/** Returns the leaf pages of the table or index `name`, in key order. */
export function listLeafPages(path: string, name: string) {
  const connection = new DatabaseSync(path);
  const pages = connection
    .prepare(
      `SELECT pageno - 1 AS pageIndex, ncell AS rowCount FROM dbstat
       WHERE name = ? AND pagetype = 'leaf' ORDER BY path`,
    )
    .all(name) as { pageIndex: number; rowCount: number }[];
  connection.close();
  return pages;
}

/** Keeps the first `byteCount` bytes. Returns a function that restores the file. */
export function truncateFile(path: string, byteCount = PAGE_SIZE) {
  return damageFile(path, () => truncateSync(path, byteCount));
}

/** Runs `sql` with foreign keys off. Returns a function that restores the file. */
export function executeSqlOnFile(path: string, sql: string) {
  return damageFile(path, () => {
    const connection = new DatabaseSync(path, {
      enableForeignKeyConstraints: false,
      defensive: false,
    });
    connection.exec(sql);
    connection.close();
  });
}

/** Marks the file as written by a later release. Returns a function that restores the file. */
export function incrementSchemaVersion(path: string) {
  return executeSqlOnFile(path, 'UPDATE Settings SET schemaVersion = schemaVersion + 1');
}

/** Takes an exclusive lock on another connection. Returns a function that releases it. */
export function lockFile(path: string) {
  const connection = new DatabaseSync(path);
  connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE');
  return () => connection.close();
}
