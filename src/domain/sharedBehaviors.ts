import { type Behavior, type BehaviorFields, findBehaviorByName } from './behavior';

/** A star behaviour that each person of a selection has under the same name. */
export interface SharedBehavior extends BehaviorFields {
  /** One for each person. */
  behaviors: Behavior[];
}

/** `behaviorLists` has each person's current behaviours. The first list sets order and spelling. */
export function findSharedStarBehaviors(behaviorLists: Behavior[][]): SharedBehavior[] {
  const starLists = behaviorLists.map((list) => list.filter(({ kind }) => kind === 'star'));
  const [firstList = []] = starLists;
  return firstList.flatMap(({ name }) => {
    const behaviors = starLists.flatMap((list) => findBehaviorByName(list, name) ?? []);
    if (behaviors.length < starLists.length) return [];
    const emoji = behaviors.find((behavior) => behavior.emoji !== null)?.emoji ?? null;
    return { name, emoji, behaviors };
  });
}
