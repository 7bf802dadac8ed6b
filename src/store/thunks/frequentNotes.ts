import { getLatestNoteCounts } from '../../db/frequentNotes';
import type { NoteCount } from '../../domain/statistics/notes';
import type { AppAsyncThunk } from '../store';

const NOTE_SCAN_LIMIT = 500;

/** Returns the counts of the person's latest notes, from which behaviours are suggested. */
export function loadLatestNoteCounts(personId: string): AppAsyncThunk<NoteCount[]> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => getLatestNoteCounts(database, personId, NOTE_SCAN_LIMIT));
}
