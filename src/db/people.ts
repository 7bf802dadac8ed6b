import { type Weekday, WEEKDAYS } from '../domain/localDay';
import type { Person, PersonFields } from '../domain/person';
import type { Database, SqlValue } from './database';

type EncodedColumn = 'archived' | 'hideSetbacks' | 'isFeedbackMuted' | 'streakWeekdays';
type PersonRow = Omit<Person, EncodedColumn> & Record<EncodedColumn, number>;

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

const FIELD_COLUMNS = 'name, colorKey, avatarEmoji, hideSetbacks, isFeedbackMuted, streakWeekdays';

function toFieldValues(fields: PersonFields): SqlValue[] {
  return [
    fields.name,
    fields.colorKey,
    fields.avatarEmoji,
    Number(fields.hideSetbacks),
    Number(fields.isFeedbackMuted),
    fields.streakWeekdays.reduce<number>((mask, weekday) => mask | getWeekdayBit(weekday), 0),
  ];
}

/** Returns every person, archived or not, in `sortOrder`. */
export async function getPeople(database: Database): Promise<Person[]> {
  const rows = await database.getAllAsync<PersonRow>('SELECT * FROM Person ORDER BY sortOrder', []);
  return rows.map(toPerson);
}

export async function getPeopleByIds(database: Database, personIds: string[]): Promise<Person[]> {
  const rows = await database.getAllAsync<PersonRow>(
    'SELECT * FROM Person WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(personIds)],
  );
  return rows.map(toPerson);
}

/** Inserts `person` after every existing person in `sortOrder`. */
export async function insertPerson(
  database: Database,
  person: Omit<Person, 'sortOrder'>,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO Person (id, archived, createdAt, ${FIELD_COLUMNS}, sortOrder)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, (SELECT coalesce(max(sortOrder) + 1, 0) FROM Person))`,
    [person.id, Number(person.archived), person.createdAt, ...toFieldValues(person)],
  );
}

export async function updatePersonFields(
  database: Database,
  personId: string,
  fields: PersonFields,
): Promise<void> {
  await database.runAsync(
    `UPDATE Person SET (${FIELD_COLUMNS}) = (?, ?, ?, ?, ?, ?) WHERE id = ?`,
    [...toFieldValues(fields), personId],
  );
}

export async function updatePersonArchived(
  database: Database,
  personId: string,
  archived: boolean,
): Promise<void> {
  await database.runAsync('UPDATE Person SET archived = ? WHERE id = ?', [
    Number(archived),
    personId,
  ]);
}

export async function swapSortOrders(
  database: Database,
  first: Person,
  second: Person,
): Promise<void> {
  const sql = 'UPDATE Person SET sortOrder = ? WHERE id = ?';
  await database.runAsync(sql, [second.sortOrder, first.id]);
  await database.runAsync(sql, [first.sortOrder, second.id]);
}

/** The foreign keys cascade the deletion to the person's entries and goals. */
export async function deletePerson(database: Database, personId: string): Promise<void> {
  await database.runAsync('DELETE FROM Person WHERE id = ?', [personId]);
}
