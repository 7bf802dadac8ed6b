/** Each thunk rejects on failure. */

import type { UnknownAction } from '@reduxjs/toolkit';

import type { Database } from '../../db/database';
import {
  deleteGroup,
  deleteGroupMembers,
  getGroups,
  insertGroup,
  insertGroupMembers,
  updateGroup,
} from '../../db/groups';
import type { PersonGroup } from '../../domain/personGroup';
import { groupsLoaded } from '../events';
import type { AppAsyncThunk } from '../store';
import { writeAndDispatch } from './writes';

interface MembershipChanges {
  joinedGroupIds: string[];
  leftGroupIds: string[];
}

export async function readGroupsEvent(database: Database): Promise<UnknownAction> {
  return groupsLoaded(await getGroups(database));
}

/** Adds a group after the others and returns its id. */
export function addGroup(fields: Omit<PersonGroup, 'id'>): AppAsyncThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const group = { ...fields, id: services.createId() };
    await dispatch(writeAndDispatch((database) => insertGroup(database, group), readGroupsEvent));
    return group.id;
  };
}

/** `group.personIds` replaces the active members. Archived members stay. */
export function editGroup(group: PersonGroup): AppAsyncThunk {
  return writeAndDispatch((database) => updateGroup(database, group), readGroupsEvent);
}

export function changeMemberships(
  personIds: string[],
  { joinedGroupIds, leftGroupIds }: MembershipChanges,
): AppAsyncThunk {
  return writeAndDispatch(async (database) => {
    await insertGroupMembers(database, joinedGroupIds, personIds);
    await deleteGroupMembers(database, leftGroupIds, personIds);
  }, readGroupsEvent);
}

export function removeGroup(groupId: string): AppAsyncThunk {
  return writeAndDispatch((database) => deleteGroup(database, groupId), readGroupsEvent);
}
