import type { SqlInterceptor } from '../../dev/fakes/interceptDatabase';

/** Delays each statement that matches `pattern`. By default, each write takes `delayMs`. */
export function delaySql(delayMs: number, pattern = /^COMMIT/): SqlInterceptor {
  return async (sql) => {
    if (pattern.test(sql)) await new Promise((resolve) => setTimeout(resolve, delayMs));
  };
}

/** Fails each statement that matches `pattern`. By default, every write fails. */
export function failSql(pattern = /^COMMIT/): SqlInterceptor {
  return (sql) => {
    if (pattern.test(sql)) throw new Error('SQLITE_FULL: database or disk is full');
  };
}

export const allowSql: SqlInterceptor = () => undefined;
