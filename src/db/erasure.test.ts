import { createTestServices } from '../../test/support/createTestServices';
import { createTextRemovalTriggers, trackTextRemoval } from './erasure';

const NEW_TABLE_SQL = `
  CREATE TABLE Diary (
    id TEXT PRIMARY KEY,
    personId TEXT REFERENCES Person (id),
    mood TEXT CHECK (mood IN ('calm', 'tense')),
    rating INTEGER,
    body TEXT
  ) STRICT;
  INSERT INTO Diary VALUES ('written', NULL, 'calm', 1, 'Private'), ('blank', NULL, 'calm', 1, NULL)`;

async function checkRemovesText(...statements) {
  const { database } = await createTestServices();
  await database.execAsync(NEW_TABLE_SQL);
  await createTextRemovalTriggers(database);
  let hasRemovedText;
  for (const sql of statements) {
    ({ hasRemovedText } = await trackTextRemoval(database, (view) => view.execAsync(sql)));
  }
  return hasRemovedText;
}

describe('in a table that no code lists', () => {
  test.each([
    "DELETE FROM Diary WHERE id = 'written'",
    "UPDATE Diary SET body = 'Edited'",
    'UPDATE Diary SET body = NULL',
    "INSERT OR REPLACE INTO Diary (id) VALUES ('written')",
    "INSERT INTO Diary (id) VALUES ('written') ON CONFLICT DO UPDATE SET body = 'Edited'",
  ])('%s removes text', async (sql) => {
    expect(await checkRemovesText(sql)).toBe(true);
  });

  test.each([
    "DELETE FROM Diary WHERE id = 'blank'",
    "UPDATE Diary SET body = 'First' WHERE id = 'blank'",
    'UPDATE Diary SET body = body',
    "UPDATE Diary SET mood = 'tense', rating = 2",
    "INSERT INTO Diary (id, body) VALUES ('new', 'Private')",
  ])('%s removes no text', async (sql) => {
    expect(await checkRemovesText(sql)).toBe(false);
  });
});

test('a removal does not carry over to the next task', async () => {
  expect(await checkRemovesText('DELETE FROM Diary', 'UPDATE Diary SET rating = 2')).toBe(false);
});
