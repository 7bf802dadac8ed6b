import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createInMemoryStorage } from '../../dev/fakes/nodeDatabase';
import { DEFAULT_TIME } from '../../dev/fixtures/builders';
import { type Fixture, seedDatabase } from '../../dev/fixtures/seedDatabase';
import type { DatabaseStorage } from '../../src/db/database';

export interface TestOptions extends Fixture {
  /** An ISO 8601 date and time with an offset. */
  time?: string;
  timeZone?: string;
  locale?: string;
  storage?: DatabaseStorage;
  /** The source of elapsed time for the clock. By default the clock is fixed. */
  readElapsedMs?: () => number;
}

/** Returns fake services on a seeded database, and a connection that bypasses `interceptSql`. */
export async function createTestServices({
  time = DEFAULT_TIME,
  timeZone = 'UTC',
  locale = 'en-GB',
  storage = createInMemoryStorage(),
  readElapsedMs,
  ...fixture
}: TestOptions = {}) {
  const database = await storage.openDatabase();
  await seedDatabase(database, fixture);

  const clock = Object.assign(new FakeClock(time, readElapsedMs), { timeZone, locale });
  const services = new FakeServices(clock, storage);
  const getRows = (table: string) =>
    database.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`, []);

  return { services, clock, audio: services.audio, database, getRows };
}
