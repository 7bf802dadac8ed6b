import { buildEntry, buildGoal, buildPerson } from '../../dev/fixtures/builders';
import type { StoredGoal } from '../../src/domain/goal';

/** Builds "Pupil 1" to "Pupil `count`". */
export function buildPupils(count: number) {
  return Array.from({ length: count }, (_, index) => buildPerson({ name: `Pupil ${index + 1}` }));
}

/** Builds one star for Mia at noon on each of `localDays`. */
export function buildDailyStars(...localDays: string[]) {
  return localDays.map((localDay) => buildEntry({ localDay }));
}

/** Builds a goal for Mia that ran from 07:00 to 19:00 UTC on `localDay`, achieved by default. */
export function buildPastGoal(localDay: string, overrides: Partial<StoredGoal> = {}) {
  return buildGoal({
    status: 'achieved',
    startedAt: Date.parse(`${localDay}T07:00:00Z`),
    endedAt: Date.parse(`${localDay}T19:00:00Z`),
    ...overrides,
  });
}
