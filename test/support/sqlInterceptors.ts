import type { SqlInterceptor } from '../../dev/fakes/interceptDatabase';

export const CORRUPTION_MESSAGE = 'SQLITE_CORRUPT: database disk image is malformed';

/** Delays each statement that matches `pattern`. By default, each write takes `delayMs`. */
export function delaySql(delayMs: number, pattern = /^COMMIT/): SqlInterceptor {
  return async (sql) => {
    if (pattern.test(sql)) await new Promise((resolve) => setTimeout(resolve, delayMs));
  };
}

/** Fails each statement that matches `pattern`. By default, every write fails. */
export function failSql(
  pattern = /^COMMIT/,
  message = 'SQLITE_FULL: database or disk is full',
): SqlInterceptor {
  return (sql) => {
    if (pattern.test(sql)) throw new Error(message);
  };
}

export const allowSql: SqlInterceptor = () => undefined;
