import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFileStorage } from '../../dev/fakes/nodeDatabase';
import type { DatabaseTask } from '../../src/db/database';
import { createDatabasePath } from '../support/databaseFiles';

/** Returns the path of a copy of the database that was saved at `schemaVersion`. */
export function copySchemaFixture(schemaVersion: number) {
  const path = createDatabasePath();
  copyFileSync(join(__dirname, 'fixtures', `schema-${schemaVersion}.db`), path);
  return path;
}

/** Runs `task` on its own connection to `path`, without migrating the file. */
export async function queryFile<Result>(path: string, task: DatabaseTask<Result>) {
  const database = await createFileStorage(path).openDatabase();
  return task(database).finally(() => database.closeAsync());
}
