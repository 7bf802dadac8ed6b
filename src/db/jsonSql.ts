/** SQL fragments that bind a whole array as one JSON parameter, so that one statement serves it. */

/** The values of the next parameter, a JSON array. Use it after `IN`. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** Returns the expressions that read the keys `columns` from each object of `json_each`. */
export function extractJsonColumns(columns: readonly string[]): string {
  return columns.map((column) => `value ->> '${column}'`).join(', ');
}
