import type { Person } from './person';
import { GROUP_NAME_RULE, type PersonGroup } from './personGroup';
import { normalizeText, validateText } from './text';
import { type FieldErrors, hasFieldErrors, type ValidationResult } from './validation';

/** The text fields of a group's form. */
export type GroupFields = Pick<PersonGroup, 'name'>;

/** How many people of a selection are in a group. */
export type Membership = 'all' | 'some' | 'none';

/** Returns those of `people` who are in `group`, in order. Without a `group`, returns everyone. */
export function filterMembers(people: Person[], group: PersonGroup | undefined): Person[] {
  if (!group) return people;
  const memberIds = new Set(group.personIds);
  return people.filter((person) => memberIds.has(person.id));
}

export function getMembership(people: Person[], group: PersonGroup): Membership {
  const memberCount = filterMembers(people, group).length;
  if (memberCount === 0) return 'none';
  return memberCount === people.length ? 'all' : 'some';
}

/** The cycle of a group's checkbox. It includes `some` only if that is the `stored` membership. */
export function getNextMembership(current: Membership, stored: Membership): Membership {
  if (current === 'all') return 'none';
  return current === 'none' && stored === 'some' ? 'some' : 'all';
}

export function validateGroupInput(input: GroupFields): ValidationResult<GroupFields, GroupFields> {
  const errors: FieldErrors<GroupFields> = { name: validateText(input.name, GROUP_NAME_RULE) };
  if (hasFieldErrors(errors)) return { errors, fields: null };
  return { errors, fields: { name: normalizeText(input.name, GROUP_NAME_RULE) } };
}
