import type { Settings } from '../../src/domain/settings';
import type { SqlInterceptor } from '../fakes/interceptDatabase';
import { buildEntry, buildPerson } from '../fixtures/builders';
import { createClassFixture } from '../fixtures/classFixture';
import { createCrowdedFixture } from '../fixtures/crowdedFixture';
import { createFamilyFixture } from '../fixtures/familyFixture';
import { createLongTextFixture } from '../fixtures/longTextFixture';
import type { Fixture } from '../fixtures/seedDatabase';

export interface Scenario {
  createFixture: () => Fixture;
  /** Runs after the fixture is inserted. */
  setupSql?: string;
  interceptSql?: SqlInterceptor;
  locale?: string;
}

/** Matches the query for all goals, which Goals, History, Patterns and Summary run. */
const SCREEN_QUERY = /ORDER BY startedAt DESC\s*$/;

function failMatchingSql(pattern: RegExp): SqlInterceptor {
  return (sql) => {
    if (pattern.test(sql)) throw new Error('SQLITE_IOERR: disk I/O error');
  };
}

function createFamilyScenario(settings: Partial<Settings>): Scenario {
  return { createFixture: () => ({ ...createFamilyFixture(), settings }) };
}

export const SCENARIOS: Record<string, Scenario> = {
  empty: { createFixture: () => ({}) },
  'new-person': { createFixture: () => ({ people: [buildPerson()] }) },
  'one-entry': { createFixture: () => ({ people: [buildPerson()], entries: [buildEntry()] }) },
  'all-archived': { createFixture: () => ({ people: [buildPerson({ archived: true })] }) },
  family: { createFixture: createFamilyFixture },
  class: { createFixture: createClassFixture },
  crowded: { createFixture: createCrowdedFixture },
  'long-text': { createFixture: createLongTextFixture },
  soft: createFamilyScenario({ palette: 'soft', font: 'lexend' }),
  'high-contrast': createFamilyScenario({ palette: 'highContrast', font: 'atkinson' }),
  loading: {
    createFixture: createFamilyFixture,
    interceptSql: (sql) => (SCREEN_QUERY.test(sql) ? new Promise(() => undefined) : undefined),
  },
  'read-failure': {
    createFixture: createFamilyFixture,
    interceptSql: failMatchingSql(SCREEN_QUERY),
  },
  'write-failure': { createFixture: createFamilyFixture, interceptSql: failMatchingSql(/^COMMIT/) },
  'database-error': { createFixture: () => ({}), interceptSql: failMatchingSql(/sqlite_master/) },
  'newer-schema': {
    createFixture: () => ({}),
    setupSql: 'UPDATE Settings SET schemaVersion = 999',
  },
  // Intl throws for a malformed locale when the list formats today's date.
  'render-error': { createFixture: createFamilyFixture, locale: 'invalid locale' },
};
