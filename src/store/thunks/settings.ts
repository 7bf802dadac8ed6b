import { updateSettings } from '../../db/settings';
import type { Settings } from '../../domain/settings';
import { settingsSaved } from '../events';
import type { AppAsyncThunk } from '../store';
import { withFailureReport } from './writeFailures';

export function changeSettings(changes: Partial<Settings>): AppAsyncThunk<boolean> {
  const settingKeys = Object.keys(changes);
  return withFailureReport(
    'changeSettings',
    settingKeys,
    async (dispatch, _getState, { queue }) => {
      dispatch(settingsSaved(await queue.write((database) => updateSettings(database, changes))));
    },
  );
}
