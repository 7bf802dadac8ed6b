import { insertGroupMembers } from '../../db/groups';
import { deletePerson, getPeopleByIds, insertPerson, updatePeople } from '../../db/people';
import { swapAdjacentRows } from '../../db/sortOrder';
import type { PersonFields } from '../../domain/person';
import { peopleReordered, personDeleted } from '../events';
import type { AppAsyncThunk } from '../store';
import { readGroupsEvent } from './groups';
import { withFailureReport } from './writeFailures';
import { createPeopleReader, writeAndDispatch, writePeopleData } from './writes';

/** Adds a person at the end of the list, as a member of `groupIds`, and returns the new id. */
export function addPerson(fields: PersonFields, groupIds: string[] = []): AppAsyncThunk<string> {
  return (dispatch, _getState, { services }) => {
    const id = services.createId();
    const person = { ...fields, id, archived: false, createdAt: services.clock.getTimestamp() };
    return dispatch(
      writeAndDispatch(
        async (database) => {
          await insertPerson(database, person);
          await insertGroupMembers(database, groupIds, [id]);
          return id;
        },
        createPeopleReader([id]),
        readGroupsEvent,
      ),
    );
  };
}

/** Sets the fields that `changes` defines for each of `personIds`, in one transaction. */
export function editPeople(personIds: string[], changes: Partial<PersonFields>): AppAsyncThunk {
  return writePeopleData(personIds, (database) => updatePeople(database, personIds, changes));
}

function setArchived(personIds: string[], archived: boolean): AppAsyncThunk {
  return writePeopleData(personIds, (database) => updatePeople(database, personIds, { archived }));
}

export function archivePeople(personIds: string[]): AppAsyncThunk<boolean> {
  return withFailureReport('archivePerson', personIds, setArchived(personIds, true));
}

export function restorePerson(personId: string): AppAsyncThunk<boolean> {
  return withFailureReport('restorePerson', [personId], setArchived([personId], false));
}

/** Swaps the person with the one of `shownPersonIds` before (`offset` -1) or after (1) them. */
export function movePerson(
  personId: string,
  offset: -1 | 1,
  shownPersonIds: string[],
): AppAsyncThunk<boolean> {
  const write = writeAndDispatch(
    async (database) => {
      const rows = await getPeopleByIds(database, shownPersonIds);
      await swapAdjacentRows(database, 'Person', { rows, id: personId, offset });
    },
    async (database) => peopleReordered(await getPeopleByIds(database, shownPersonIds)),
  );
  return withFailureReport('movePerson', [personId], write);
}

/** Deletes the person with all of their data. */
export function removePerson(personId: string): AppAsyncThunk {
  return writeAndDispatch(
    (database) => deletePerson(database, personId),
    async () => personDeleted(personId),
  );
}
