import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

import type { Person } from '../../domain/person';
import { dataLoaded, peopleLoaded, peopleReordered, personDeleted } from '../events';

const adapter = createEntityAdapter<Person>({
  sortComparer: (first, second) => first.sortOrder - second.sortOrder,
});

export const peopleSlice = createSlice({
  name: 'people',
  initialState: adapter.getInitialState(),
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, (state, { payload }) => adapter.setAll(state, payload.people))
      .addCase(peopleLoaded, (state, { payload }) => adapter.setMany(state, payload.people))
      .addCase(peopleReordered, (state, { payload }) => adapter.setMany(state, payload))
      .addCase(personDeleted, (state, { payload: personId }) => adapter.removeOne(state, personId));
  },
});

export const { selectAll: selectPeople, selectEntities: selectPeopleById } = adapter.getSelectors(
  peopleSlice.selectSlice,
);

export const selectActivePeople = createSelector([selectPeople], (people) =>
  people.filter((person) => !person.archived),
);

export const selectArchivedPeople = createSelector([selectPeople], (people) =>
  people.filter((person) => person.archived),
);
