import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../domain/settings';
import { dataLoaded, settingsSaved } from '../events';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (_state, { payload }) => payload.settings)
      .addCase(settingsSaved, (_state, { payload }) => payload);
  },
  selectors: { selectSettings: (state) => state },
});

export const { selectSettings } = settingsSlice.selectors;
