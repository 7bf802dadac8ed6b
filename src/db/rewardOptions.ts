import { groupByPersonId } from '../domain/groupByPersonId';
import type { Reward, RewardOption } from '../domain/reward';
import type { Database } from './database';
import { extractJsonColumns, JSON_VALUES } from './jsonSql';

const COLUMNS: (keyof RewardOption)[] = ['personId', 'sortOrder', 'text', 'emoji'];

/** Returns the reward list of each of `personIds` who has one, by person id. */
export async function getRewardLists(
  database: Database,
  personIds: string[],
): Promise<Map<string, Reward[]>> {
  const rows = await database.getAllAsync<RewardOption>(
    `SELECT * FROM RewardOption WHERE personId IN ${JSON_VALUES} ORDER BY personId, sortOrder`,
    [JSON.stringify(personIds)],
  );
  return groupByPersonId(rows, ({ text, emoji }) => ({ text, emoji }));
}

/** Makes each list of `rewardsByPersonId` that person's whole list. Equal rows stay untouched. */
export async function saveRewardLists(
  database: Database,
  rewardsByPersonId: Map<string, Reward[]>,
): Promise<void> {
  const options = [...rewardsByPersonId].flatMap(([personId, rewards]) =>
    rewards.map((reward, sortOrder): RewardOption => ({ ...reward, personId, sortOrder })),
  );
  const selectOptions = `SELECT ${extractJsonColumns(COLUMNS)} FROM json_each(?)`;
  await database.runAsync(
    `DELETE FROM RewardOption WHERE (personId, sortOrder) IN (
       SELECT personId, sortOrder FROM (
         SELECT ${COLUMNS.join()} FROM RewardOption WHERE personId IN ${JSON_VALUES}
         EXCEPT ${selectOptions}
       )
     )`,
    [JSON.stringify([...rewardsByPersonId.keys()]), JSON.stringify(options)],
  );
  await database.runAsync(
    `INSERT INTO RewardOption (${COLUMNS.join()}) ${selectOptions} WHERE true
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(options)],
  );
}
