import { createSlice } from '@reduxjs/toolkit';

import { isDataEvent } from '../events';

/** A counter that increases when stored data changes, so that focused queries run again. */
export const dataVersionSlice = createSlice({
  name: 'dataVersion',
  initialState: 0,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isDataEvent, (state) => state + 1);
  },
  selectors: { selectDataVersion: (state) => state },
});

export const { selectDataVersion } = dataVersionSlice.selectors;
