import { createFileStorage, createInMemoryStorage } from '../../dev/fakes/nodeDatabase';
import { buildEntry, buildGoal, buildPerson } from '../../dev/fixtures/builders';
import { createTestServices } from '../../test/support/createTestServices';
import { createDatabasePath } from '../../test/support/databaseFiles';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { initializeDatabase } from './schema';
import { getSettings } from './settings';

test('the column defaults of Settings equal DEFAULT_SETTINGS', async () => {
  const database = await createInMemoryStorage().openDatabase();

  await initializeDatabase(database);

  expect(await getSettings(database)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['locking_mode', 'exclusive'],
  ['secure_delete', 1],
  ['foreign_keys', 1],
])('initializeDatabase sets %s to %s', async (pragma, expectedValue) => {
  const database = await createFileStorage(createDatabasePath()).openDatabase();
  await database.execAsync('PRAGMA synchronous = OFF');

  await initializeDatabase(database);

  expect(await database.getAllAsync(`PRAGMA ${pragma}`, [])).toEqual([{ [pragma]: expectedValue }]);
  await database.closeAsync();
});

test.each([
  ['an entry without a person', { entries: [buildEntry({ personId: 'unknown' })] }, 'FOREIGN KEY'],
  ['a goal without a person', { goals: [buildGoal({ personId: 'unknown' })] }, 'FOREIGN KEY'],
  ['a second active goal', { goals: [buildGoal(), buildGoal()] }, 'UNIQUE'],
  ['an ended goal without endedAt', { goals: [buildGoal({ status: 'achieved' })] }, 'CHECK'],
  ['a target of 501', { goals: [buildGoal({ targetStars: 501 })] }, 'CHECK'],
  ['an unknown entry kind', { entries: [buildEntry({ kind: 'bonus' })] }, 'CHECK'],
  ['a non-ASCII localDay', { entries: [{ ...buildEntry(), localDay: '۲۰۲۶-۰۳-۱۰' }] }, 'CHECK'],
  ['an empty streakWeekdays', { people: [buildPerson({ streakWeekdays: [] })] }, 'CHECK'],
  ['a volume of 101', { settings: { starVolume: 101 } }, 'CHECK'],
])('the schema rejects %s', async (_description, fixture, constraint) => {
  await expect(createTestServices({ people: [buildPerson()], ...fixture })).rejects.toThrow(
    `${constraint} constraint failed`,
  );
});
