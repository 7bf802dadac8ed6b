import type { RecordCounts } from '../domain/recordCounts';
import { type Database, getRequiredRow } from './database';

export function countAllRecords(database: Database): Promise<RecordCounts> {
  return getRequiredRow(
    database,
    `SELECT (SELECT count(*) FROM Person) AS personCount,
            (SELECT count(*) FROM Entry) AS entryCount,
            (SELECT count(*) FROM Goal) AS goalCount`,
  );
}

export function countPersonRecords(database: Database, personId: string): Promise<RecordCounts> {
  return getRequiredRow(
    database,
    `SELECT 1 AS personCount,
            (SELECT count(*) FROM Entry WHERE personId = ?1) AS entryCount,
            (SELECT count(*) FROM Goal WHERE personId = ?1) AS goalCount`,
    [personId],
  );
}
