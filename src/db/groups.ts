import type { PersonGroup } from '../domain/personGroup';
import type { Database } from './database';
import { JSON_VALUES } from './jsonSql';

type GroupRow = Omit<PersonGroup, 'personIds'> & { personIdsJson: string };

/** Returns every group in creation order. */
export async function getGroups(database: Database): Promise<PersonGroup[]> {
  const rows = await database.getAllAsync<GroupRow>(
    `SELECT id, name,
       (SELECT json_group_array(personId) FROM GroupMember WHERE groupId = id) AS personIdsJson
     FROM PersonGroup ORDER BY sortOrder`,
    [],
  );
  return rows.map(({ id, name, personIdsJson }) => ({
    id,
    name,
    personIds: JSON.parse(personIdsJson) as string[],
  }));
}

/** Makes each of `personIds` a member of each of `groupIds`. */
export async function insertGroupMembers(
  database: Database,
  groupIds: string[],
  personIds: string[],
): Promise<void> {
  await database.runAsync(
    `INSERT OR IGNORE INTO GroupMember (groupId, personId)
     SELECT groupIds.value, personIds.value FROM json_each(?) AS groupIds, json_each(?) AS personIds`,
    [JSON.stringify(groupIds), JSON.stringify(personIds)],
  );
}

export async function deleteGroupMembers(
  database: Database,
  groupIds: string[],
  personIds: string[],
): Promise<void> {
  await database.runAsync(
    `DELETE FROM GroupMember WHERE groupId IN ${JSON_VALUES} AND personId IN ${JSON_VALUES}`,
    [JSON.stringify(groupIds), JSON.stringify(personIds)],
  );
}

export async function insertGroup(
  database: Database,
  { id, name, personIds }: PersonGroup,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO PersonGroup (id, name, sortOrder)
     SELECT ?, ?, coalesce(max(sortOrder) + 1, 0) FROM PersonGroup`,
    [id, name],
  );
  await insertGroupMembers(database, [id], personIds);
}

/** `personIds` replaces the active members. Archived members stay. */
export async function updateGroup(
  database: Database,
  { id, name, personIds }: PersonGroup,
): Promise<void> {
  await database.runAsync('UPDATE PersonGroup SET name = ? WHERE id = ?', [name, id]);
  await database.runAsync(
    `DELETE FROM GroupMember WHERE groupId = ? AND personId NOT IN ${JSON_VALUES}
       AND personId IN (SELECT id FROM Person WHERE archived = 0)`,
    [id, JSON.stringify(personIds)],
  );
  await insertGroupMembers(database, [id], personIds);
}

/** The foreign key cascades the deletion to the memberships. The people stay. */
export async function deleteGroup(database: Database, groupId: string): Promise<void> {
  await database.runAsync('DELETE FROM PersonGroup WHERE id = ?', [groupId]);
}
