import { createSlice } from '@reduxjs/toolkit';

import type { PersonGroup } from '../../domain/personGroup';
import { dataLoaded, groupsLoaded, personDeleted } from '../events';

export const groupsSlice = createSlice({
  name: 'groups',
  initialState: [] as PersonGroup[],
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (_state, { payload }) => payload.groups)
      .addCase(groupsLoaded, (_state, { payload }) => payload)
      .addCase(personDeleted, (state, { payload: personId }) => {
        for (const group of state)
          group.personIds = group.personIds.filter((id) => id !== personId);
      });
  },
  selectors: { selectGroups: (state) => state },
});

export const { selectGroups } = groupsSlice.selectors;
