import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { progressLoaded, entriesLogged, noteSaved } from '../events';

/** A counter that increases when entries or goals change, so that focused queries run again. */
export const dataVersionSlice = createSlice({
  name: 'dataVersion',
  initialState: 0,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(progressLoaded, entriesLogged, noteSaved), (state) => state + 1);
  },
  selectors: { selectDataVersion: (state) => state },
});

export const { selectDataVersion } = dataVersionSlice.selectors;
