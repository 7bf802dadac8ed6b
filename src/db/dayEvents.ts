import type { DayEvent } from '../domain/dayEvent';
import { type Database, getRequiredRow } from './database';

/** Returns the person's events, oldest first. The events of one day are in creation order. */
export function getDayEvents(database: Database, personId: string): Promise<DayEvent[]> {
  return database.getAllAsync(
    `SELECT id, personId, localDay, text FROM DayEvent
     WHERE personId = ? ORDER BY localDay, sequenceNumber`,
    [personId],
  );
}

export async function insertDayEvent(
  database: Database,
  { id, personId, localDay, text }: DayEvent,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO DayEvent (id, personId, localDay, text, sequenceNumber)
     SELECT ?1, ?2, ?3, ?4, coalesce(max(sequenceNumber), 0) + 1 FROM DayEvent WHERE personId = ?2`,
    [id, personId, localDay, text],
  );
}

/** Throws if `eventId` does not exist, so that `text` is never lost silently. */
export async function updateDayEventText(
  database: Database,
  eventId: string,
  text: string,
): Promise<void> {
  await getRequiredRow(database, 'UPDATE DayEvent SET text = ? WHERE id = ? RETURNING id', [
    text,
    eventId,
  ]);
}

export async function deleteDayEvent(database: Database, eventId: string): Promise<void> {
  await database.runAsync('DELETE FROM DayEvent WHERE id = ?', [eventId]);
}
