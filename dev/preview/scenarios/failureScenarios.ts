import type { SqlInterceptor } from '../../fakes/interceptDatabase';
import { createFamilyFixture } from '../../fixtures/familyFixture';
import type { Scenario } from './scenario';

/** Matches the query for all goals, which Goals, History, Patterns and Summary run. */
const SCREEN_QUERY = /ORDER BY sequenceNumber DESC\s*$/;

const CORRUPTION_MESSAGE = 'database disk image is malformed';

/** Gives one entry a kind that the schema forbids, and loses one person's row. */
const DAMAGE_SQL = `
  PRAGMA foreign_keys = OFF;
  PRAGMA ignore_check_constraints = ON;
  UPDATE Entry SET kind = 'sdar' WHERE rowid = 1;
  DELETE FROM Person WHERE rowid = 2;
  PRAGMA ignore_check_constraints = OFF`;

function failMatchingSql(pattern: RegExp, message = 'disk I/O error'): SqlInterceptor {
  return (sql) => {
    if (pattern.test(sql)) throw new Error(message);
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
  'damaged-rows': { createFixture: createFamilyFixture, setupSql: DAMAGE_SQL },
  'damaged-index': {
    createFixture: createFamilyFixture,
    interceptSql: failMatchingSql(
      new RegExp(`^INSERT INTO Entry|${SCREEN_QUERY.source}`),
      CORRUPTION_MESSAGE,
    ),
  },
  'newer-schema': {
    createFixture: () => ({}),
    setupSql: 'UPDATE Settings SET schemaVersion = 999',
  },
  // Intl throws for a malformed locale when the list formats today's date.
  'render-error': { createFixture: createFamilyFixture, locale: 'invalid locale' },
};
