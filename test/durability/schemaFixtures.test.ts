import { SCHEMA_VERSION } from '../../src/db/schema';
import { selectCurrentStreak, selectPerson, selectTodayCounts } from '../../src/store/selectors';
import { loadGoals } from '../../src/store/thunks/goals';
import { createDatabaseFile } from '../support/databaseFiles';
import { createFileServices, launchStore } from '../support/launchStore';
import { readTables } from '../support/readTables';
import { copySchemaFixture, queryFile } from './schemaFixtures';

function readSchema(database) {
  return database.getAllAsync('SELECT name, sql FROM sqlite_master ORDER BY name', []);
}

function findEmptyColumns(rows) {
  return Object.keys(rows[0]).filter((column) => rows.every((row) => row[column] === null));
}

describe.each([1, 2])('a saved schema-%i database', (schemaVersion) => {
  test('has a value in every column', async () => {
    const tables = await queryFile(copySchemaFixture(schemaVersion), readTables);

    expect(tables.Settings).toMatchObject([{ schemaVersion }]);
    expect(Object.values(tables).flatMap(findEmptyColumns)).toEqual([]);
  });

  test('keeps every value through the migration', async () => {
    const path = copySchemaFixture(schemaVersion);
    const original = await queryFile(path, readTables);

    await launchStore(createFileServices(path));

    expect(await queryFile(path, readTables)).toMatchObject({
      ...original,
      Settings: [{ ...original.Settings[0], schemaVersion: SCHEMA_VERSION }],
    });
  });

  test('migrates to the schema of a new database', async () => {
    const path = copySchemaFixture(schemaVersion);
    const expectedSchema = await queryFile(await createDatabaseFile({}), readSchema);

    await launchStore(createFileServices(path));

    expect(await queryFile(path, readSchema)).toEqual(expectedSchema);
  });

  test('opens with its counts, streak and goals', async () => {
    const store = await launchStore(createFileServices(copySchemaFixture(schemaVersion)));

    expect(selectTodayCounts(store.getState(), 'mia')).toMatchObject({
      starCount: 2,
      setbackCount: 1,
    });
    expect(selectCurrentStreak(store.getState(), 'mia')).toBe(3);
    expect(await store.dispatch(loadGoals('mia'))).toMatchObject([
      { title: 'Morning routine', status: 'active', progress: 2 },
      { title: 'Teeth', status: 'abandoned', progress: 1 },
      { title: 'Getting ready', status: 'achieved', progress: 2 },
    ]);
  });
});

test.each([
  [1, { hideSetbacks: false, isFeedbackMuted: false, streakWeekdays: [1, 2, 3, 4, 5, 6, 7] }],
  [2, { hideSetbacks: true, isFeedbackMuted: false, streakWeekdays: [1, 2, 3, 4, 5] }],
])('a person from schema %i has the options %j', async (schemaVersion, expectedOptions) => {
  const store = await launchStore(createFileServices(copySchemaFixture(schemaVersion)));

  expect(selectPerson(store.getState(), 'mia')).toMatchObject(expectedOptions);
});
