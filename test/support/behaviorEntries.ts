import { buildEntry } from '../../dev/fixtures/builders';
import type { Behavior } from '../../src/domain/behavior';
import { addLocalDays } from '../../src/domain/localDay';

/** Builds `counts[n]` entries of `behavior` on the nth day from `firstDay`. */
export function buildBehaviorEntries(behavior: Behavior, firstDay: string, counts: number[]) {
  const { id: behaviorId, personId, kind } = behavior;
  return counts.flatMap((count, index) =>
    Array.from({ length: count }, () =>
      buildEntry({ personId, kind, behaviorId, localDay: addLocalDays(firstDay, index) }),
    ),
  );
}
