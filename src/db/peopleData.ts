import { type Behavior, isBehaviorCurrent } from '../domain/behavior';
import { groupByPersonId } from '../domain/groupByPersonId';
import type { LocalDay } from '../domain/localDay';
import type { Person } from '../domain/person';
import type { PersonProgress } from '../domain/personProgress';
import type { Reward } from '../domain/reward';
import { getBehaviors } from './behaviors';
import type { Database } from './database';
import { getProgressOfPeople } from './personProgress';
import { getRewardLists } from './rewardOptions';

/** The lists that the caregiver has set up for one person's Board. */
export interface BoardSetup {
  personId: string;
  /** The current behaviours, in `sortOrder`. */
  behaviors: Behavior[];
  rewards: Reward[];
}

/** Everything that the store holds about some people. */
export interface PeopleData {
  people: Person[];
  /** Omits archived people. */
  progressList: PersonProgress[];
  boardSetups: BoardSetup[];
}

export async function getBoardSetups(
  database: Database,
  personIds: string[],
): Promise<BoardSetup[]> {
  const behaviors = (await getBehaviors(database, personIds)).filter(isBehaviorCurrent);
  const behaviorsByPersonId = groupByPersonId(behaviors, (behavior) => behavior);
  const rewardsByPersonId = await getRewardLists(database, personIds);
  return personIds.map((personId) => ({
    personId,
    behaviors: behaviorsByPersonId.get(personId) ?? [],
    rewards: rewardsByPersonId.get(personId) ?? [],
  }));
}

export async function getPeopleData(
  database: Database,
  people: Person[],
  today: LocalDay,
): Promise<PeopleData> {
  const personIds = people.map((person) => person.id);
  return {
    people,
    progressList: await getProgressOfPeople(database, people, today),
    boardSetups: await getBoardSetups(database, personIds),
  };
}
