/** The number of rows that a deletion would remove. */
export interface RecordCounts {
  personCount: number;
  entryCount: number;
  goalCount: number;
}
