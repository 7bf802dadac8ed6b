import { updateSettings } from '../../db/settings';
import type { Settings } from '../../domain/settings';
import { settingsSaved } from '../events';
import type { AppAsyncThunk } from '../store';
import { withFailureReport } from './writes';

export function changeSettings(changes: Partial<Settings>): AppAsyncThunk {
  return withFailureReport('changeSettings', [], async (dispatch, _getState, { queue }) => {
    dispatch(settingsSaved(await queue.write((database) => updateSettings(database, changes))));
  });
}
