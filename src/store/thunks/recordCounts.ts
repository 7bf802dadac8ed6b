import { countAllRecords, countPersonRecords } from '../../db/recordCounts';
import type { RecordCounts } from '../../domain/recordCounts';
import type { AppAsyncThunk } from '../store';

export function loadAllRecordCounts(): AppAsyncThunk<RecordCounts> {
  return (_dispatch, _getState, { queue }) => queue.read(countAllRecords);
}

export function loadPersonRecordCounts(personId: string): AppAsyncThunk<RecordCounts> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => countPersonRecords(database, personId));
}
