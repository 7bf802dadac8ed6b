import { type Kind, type ModelBehavior, type ModelPerson, swapItems } from './records';

const MAX_COUNTS = { star: 6, setback: 3 };

function hasName(behavior: ModelBehavior, name: string) {
  return behavior.name.toUpperCase() === name.toUpperCase();
}

export function listCurrentBehaviors(person: ModelPerson, kind: Kind) {
  return person.behaviors.filter((behavior) => behavior.kind === kind && !behavior.removedDay);
}

export function findCurrentBehavior(person: ModelPerson, name: string) {
  return person.behaviors.find((behavior) => !behavior.removedDay && hasName(behavior, name));
}

/** A duplicate name or a full list adds nothing. Adding undoes a removal of the same day. */
export function addBehavior(person: ModelPerson, kind: Kind, name: string, today: string) {
  if (findCurrentBehavior(person, name)) return;
  if (listCurrentBehaviors(person, kind).length === MAX_COUNTS[kind]) return;

  const removedBehavior = person.behaviors.find(
    (behavior) =>
      behavior.removedDay === today && behavior.kind === kind && hasName(behavior, name),
  );
  person.behaviors = [
    ...person.behaviors.filter((behavior) => behavior !== removedBehavior),
    Object.assign(removedBehavior ?? { kind, addedDay: today }, { name, removedDay: null }),
  ];
}

export function moveBehavior(person: ModelPerson, behavior: ModelBehavior, offset: number) {
  const behaviors = listCurrentBehaviors(person, behavior.kind);
  const adjacentBehavior = behaviors[behaviors.indexOf(behavior) + offset];
  person.behaviors = swapItems(person.behaviors, behavior, adjacentBehavior);
}

/** A removed behaviour exists only while it has entries. */
export function deleteUnusedBehaviors(person: ModelPerson) {
  person.behaviors = person.behaviors.filter(
    (behavior) =>
      !behavior.removedDay || person.entries.some((entry) => entry.behavior === behavior),
  );
}
