import type { SqlInterceptor } from '../../fakes/interceptDatabase';
import { createFamilyFixture } from '../../fixtures/familyFixture';
import type { Scenario } from './scenario';

/** Matches the query for all goals, which Goals, History, Patterns and Summary run. */
const SCREEN_QUERY = /ORDER BY sequenceNumber DESC\s*$/;

function failMatchingSql(pattern: RegExp): SqlInterceptor {
  return (sql) => {
    if (pattern.test(sql)) throw new Error('SQLITE_IOERR: disk I/O error');
  };
}

export const FAILURE_SCENARIOS: Record<string, Scenario> = {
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
