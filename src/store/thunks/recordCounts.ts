import { countAllRecords, countPersonRecords } from '../../db/recordCounts';
import type { RecordCounts } from '../../domain/recordCounts';
import type { AsyncThunk } from '../store';

export function loadAllRecordCounts(): AsyncThunk<RecordCounts> {
  return (_dispatch, _getState, { queue }) => queue.read(countAllRecords);
}

export function loadPersonRecordCounts(personId: string): AsyncThunk<RecordCounts> {
  return (_dispatch, _getState, { queue }) =>
    queue.read((database) => countPersonRecords(database, personId));
}
