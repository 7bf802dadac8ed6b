import { SCHEMA_VERSION } from '../../src/db/schema';
import {
  selectCurrentGoal,
  selectCurrentStreak,
  selectTodayCounts,
} from '../../src/store/selectors';
import { selectRewardList } from '../../src/store/slices/boardSetups';
import { selectPeople } from '../../src/store/slices/people';
import { loadHistory } from '../../src/store/thunks/history';
import { createDatabaseFile } from '../support/databaseFiles';
import { createFileServices, launchStore } from '../support/launchStore';
import { readTables } from '../support/readTables';
import SCHEMA_4_FIGURES from './fixtures/schema-4.figures.json';
import { copySchemaFixture, queryFile } from './schemaFixtures';

/** Each query describes one aspect of every table, whatever SQL text created it. */
const STRUCTURE_QUERIES = [
  'SELECT name, type, strict FROM pragma_table_list ORDER BY 1',
  `SELECT tbl_name, info.name, info.type, "notnull", dflt_value, pk
   FROM sqlite_master, pragma_table_info(sqlite_master.name) AS info ORDER BY 1, 2`,
  `SELECT tbl_name, "from", "table", "to", on_delete
   FROM sqlite_master, pragma_foreign_key_list(name) ORDER BY 1, 2`,
  `SELECT list.name, seqno, info.name AS columnName, "unique", partial
   FROM sqlite_master, pragma_index_list(sqlite_master.name) AS list,
     pragma_index_info(list.name) AS info ORDER BY 1, 2`,
];

function readStructure(database) {
  return Promise.all(STRUCTURE_QUERIES.map((sql) => database.getAllAsync(sql, [])));
}

function findEmptyColumns(rows) {
  return Object.keys(rows[0]).filter((column) => rows.every((row) => row[column] === null));
}

/** Returns the path of a copy of the saved database that the app has opened and closed. */
async function migrateFixture() {
  const path = copySchemaFixture(4);
  const services = createFileServices(path);
  await launchStore(services);
  await services.closeConnections();
  return path;
}

function launchOnFixture() {
  return launchStore(createFileServices(copySchemaFixture(4)));
}

describe('the saved schema-4 database', () => {
  test('has a value in every column', async () => {
    const tables = await queryFile(copySchemaFixture(4), readTables);

    expect(Object.values(tables).flatMap(findEmptyColumns)).toEqual([]);
  });

  test('keeps every value through the migration', async () => {
    const { Goal, Settings, ...otherTables } = await queryFile(copySchemaFixture(4), readTables);

    expect(await queryFile(await migrateFixture(), readTables)).toMatchObject({
      ...otherTables,
      // isCurrent replaces this column, and the figures check it.
      Goal: Goal.map(({ hasDeletedSuccessor, ...goal }) => goal),
      Settings: [{ ...Settings[0], schemaVersion: SCHEMA_VERSION }],
    });
  });

  test('migrates to the structure of a new database', async () => {
    const expectedStructure = await queryFile(await createDatabaseFile({}), readStructure);

    expect(await queryFile(await migrateFixture(), readStructure)).toEqual(expectedStructure);
  });

  test.each(Object.entries(SCHEMA_4_FIGURES))(
    'shows the figures that the released app showed for the person %s',
    async (personId, expectedFigures) => {
      const store = await launchOnFixture();
      const { dailyTotals, goals } = await store.dispatch(loadHistory(personId));
      const state = store.getState();

      expect({
        currentGoalId: selectCurrentGoal(state, personId)?.id ?? null,
        currentStreak: selectCurrentStreak(state, personId),
        todayCounts: selectTodayCounts(state, personId),
        dailyTotals,
        goals,
      }).toMatchObject(expectedFigures);
    },
  );

  test.each([
    ['Mia', ['📚 Extra story', '🧩 Puzzle', '🚲 ', ' Bubbles', '🍦 Ice cream', '🎬 Film night']],
    ['Zoë', ['🎠 Swing']],
    ['Sam', ['🏊 Swim']],
  ])('gives %s up to 6 distinct rewards, the latest first', async (name, expectedRewards) => {
    const state = (await launchOnFixture()).getState();
    const { id } = selectPeople(state).find((person) => person.name === name);

    const rewards = selectRewardList(state, id);

    expect(rewards.map(({ emoji, text }) => [emoji, text].join(' '))).toEqual(expectedRewards);
  });
});
