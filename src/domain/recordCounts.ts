/** The number of rows that a deletion would remove, or that a recovery kept. */
export interface RecordCounts {
  personCount: number;
  entryCount: number;
  goalCount: number;
}
