import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { activitiesLoaded, entriesLogged, noteSaved } from '../events';

/** A counter that increases when entries or goals change, so that focused queries run again. */
export const revisionSlice = createSlice({
  name: 'revision',
  initialState: 0,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(activitiesLoaded, entriesLogged, noteSaved), (state) => state + 1);
  },
  selectors: { selectRevision: (state) => state },
});

export const { selectRevision } = revisionSlice.selectors;
