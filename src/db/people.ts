import { WEEKDAYS, type Weekday } from '../domain/localDay';
import type { Person, PersonFields } from '../domain/person';
import type { Database } from './database';
import { extractJsonColumns, JSON_VALUES } from './jsonSql';

type EncodedColumn = 'archived' | 'hideSetbacks' | 'isFeedbackMuted' | 'streakWeekdays';
type PersonRow = Omit<Person, EncodedColumn> & Record<EncodedColumn, number>;
type PersonChanges = Partial<PersonFields & Pick<Person, 'archived'>>;

const EDITABLE_COLUMNS: (keyof PersonChanges)[] = [
  'name',
  'colorKey',
  'avatarEmoji',
  'tokenEmoji',
  'hideSetbacks',
  'isFeedbackMuted',
  'streakWeekdays',
  'archived',
];

/** `streakWeekdays` is stored as a bit mask, with Monday in bit 0. */
function getWeekdayBit(weekday: Weekday): number {
  return 1 << (weekday - 1);
}

function toPerson(row: PersonRow): Person {
  return {
    ...row,
    archived: row.archived === 1,
    hideSetbacks: row.hideSetbacks === 1,
    isFeedbackMuted: row.isFeedbackMuted === 1,
    streakWeekdays: WEEKDAYS.filter((weekday) => row.streakWeekdays & getWeekdayBit(weekday)),
  };
}

/** Returns a JSON array that holds `person` with its column values. */
function toJsonRows(person: PersonChanges): string {
  const streakWeekdays = person.streakWeekdays?.reduce<number>(
    (mask, weekday) => mask | getWeekdayBit(weekday),
    0,
  );
  return JSON.stringify([{ ...person, streakWeekdays }]);
}

/** Returns every person, archived or not, in `sortOrder`. */
export async function getPeople(database: Database): Promise<Person[]> {
  const rows = await database.getAllAsync<PersonRow>('SELECT * FROM Person ORDER BY sortOrder', []);
  return rows.map(toPerson);
}

/** Returns the people in `sortOrder`. */
export async function getPeopleByIds(database: Database, personIds: string[]): Promise<Person[]> {
  const rows = await database.getAllAsync<PersonRow>(
    `SELECT * FROM Person WHERE id IN ${JSON_VALUES} ORDER BY sortOrder`,
    [JSON.stringify(personIds)],
  );
  return rows.map(toPerson);
}

/** Inserts `person` after every existing person in `sortOrder`. */
export async function insertPerson(
  database: Database,
  person: Omit<Person, 'sortOrder'>,
): Promise<void> {
  const columns = ['id', 'createdAt', ...EDITABLE_COLUMNS];
  await database.runAsync(
    `INSERT INTO Person (${columns.join()}, sortOrder)
     SELECT ${extractJsonColumns(columns)}, (SELECT coalesce(max(sortOrder) + 1, 0) FROM Person)
     FROM json_each(?)`,
    [toJsonRows(person)],
  );
}

/** Sets the columns that `changes` defines for each of `personIds`, and leaves the others. */
export async function updatePeople(
  database: Database,
  personIds: string[],
  changes: PersonChanges,
): Promise<void> {
  const columns = EDITABLE_COLUMNS.filter((column) => changes[column] !== undefined);
  if (columns.length === 0) return;
  await database.runAsync(
    `UPDATE Person SET (${columns.join()}) = (SELECT ${extractJsonColumns(columns)} FROM json_each(?))
     WHERE id IN ${JSON_VALUES}`,
    [toJsonRows(changes), JSON.stringify(personIds)],
  );
}

/** The foreign keys cascade the deletion to the person's other rows. */
export async function deletePerson(database: Database, personId: string): Promise<void> {
  // First, or deleting each goal and behaviour would update its entries before they are deleted.
  await database.runAsync('DELETE FROM Entry WHERE personId = ?', [personId]);
  await database.runAsync('DELETE FROM Person WHERE id = ?', [personId]);
}
