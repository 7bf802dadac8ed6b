import type { DatabaseTask } from '../../db/database';
import {
  deletePerson,
  getPeople,
  getPeopleByIds,
  insertPerson,
  swapSortOrders,
  updatePersonArchived,
  updatePersonFields,
} from '../../db/people';
import type { PersonFields } from '../../domain/person';
import { peopleSaved, personDeleted } from '../events';
import { selectPerson } from '../selectors';
import type { AppAsyncThunk } from '../store';
import { eraseDeletedText, withFailureReport, writeAndReloadProgress } from './writes';

/** Runs `task`, then rereads the person and their activity, which depends on `streakWeekdays`. */
function writePerson(personId: string, task: DatabaseTask<void>): AppAsyncThunk {
  return async (dispatch) => {
    const people = await dispatch(
      writeAndReloadProgress([personId], async (database) => {
        await task(database);
        return getPeopleByIds(database, [personId]);
      }),
    );
    dispatch(peopleSaved(people));
  };
}

/** Adds a person at the end of the list and returns the new id. */
export function addPerson(fields: PersonFields): AppAsyncThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const id = services.createId();
    const person = { ...fields, id, archived: false, createdAt: services.clock.getTimestamp() };
    await dispatch(writePerson(id, (database) => insertPerson(database, person)));
    return id;
  };
}

export function editPerson(personId: string, fields: PersonFields): AppAsyncThunk {
  return async (dispatch, getState) => {
    const isRenamed = selectPerson(getState(), personId)?.name !== fields.name;
    await dispatch(
      writePerson(personId, (database) => updatePersonFields(database, personId, fields)),
    );
    if (isRenamed) await dispatch(eraseDeletedText());
  };
}

export function archivePerson(personId: string): AppAsyncThunk {
  const write = writePerson(personId, (database) => updatePersonArchived(database, personId, true));
  return withFailureReport('archivePerson', [personId], write);
}

export function restorePerson(personId: string): AppAsyncThunk {
  const write = writePerson(personId, (database) =>
    updatePersonArchived(database, personId, false),
  );
  return withFailureReport('restorePerson', [personId], write);
}

/** Swaps the person with the active person before (`offset` -1) or after (`offset` 1) them. */
export function movePerson(personId: string, offset: -1 | 1): AppAsyncThunk {
  return withFailureReport('movePerson', [personId], async (dispatch, _getState, { queue }) => {
    const people = await queue.write(async (database) => {
      const activePeople = (await getPeople(database)).filter((person) => !person.archived);
      const index = activePeople.findIndex((person) => person.id === personId);
      const [person, adjacentPerson] = [activePeople[index], activePeople[index + offset]];
      if (!person || !adjacentPerson) return [];

      await swapSortOrders(database, person, adjacentPerson);
      return getPeopleByIds(database, [person.id, adjacentPerson.id]);
    });
    dispatch(peopleSaved(people));
  });
}

/** Deletes the person with their entries and goals. */
export function removePerson(personId: string): AppAsyncThunk {
  return async (dispatch, _getState, { queue }) => {
    await queue.write((database) => deletePerson(database, personId));
    dispatch(personDeleted(personId));
    await dispatch(eraseDeletedText());
  };
}
