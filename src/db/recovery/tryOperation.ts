import { classifyError } from '../errors';

/** What SQLite reports for a value or a row that the schema does not allow. */
const INVALID_ROW_MESSAGE = /constraint failed|cannot store|datatype mismatch|JSON|too big/;

/**
 * Returns the result of `operation`, or null if damaged data made it fail. Rethrows any other error,
 * such as a full disk, so that a readable row is never given up.
 */
export async function tryOperation<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (classifyError(error) === 'damage' || INVALID_ROW_MESSAGE.test(String(error))) return null;
    throw error;
  }
}
