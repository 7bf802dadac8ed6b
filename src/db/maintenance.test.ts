import { createTestServices } from '../../test/support/createTestServices';
import { checkIntegrityIfSmall, vacuumDatabase } from './maintenance';

/** Returns the statements that `operation` runs on a database prepared by `setupSql`. */
async function recordStatements(operation, setupSql) {
  const { services, database } = await createTestServices();
  await database.execAsync(setupSql);
  services.interceptSql = jest.fn();
  await operation(await services.openDatabase());
  return services.interceptSql.mock.calls.flat();
}

describe.each([
  ['PRAGMA integrity_check(1)', 4, checkIntegrityIfSmall],
  ['VACUUM', 100, vacuumDatabase],
])('%s, limited to %i MiB', (statement, mebibyteCount, operation) => {
  const fillSql = `CREATE TABLE Padding AS SELECT zeroblob(${mebibyteCount * 2 ** 20})`;

  test('is skipped above the limit', async () => {
    expect(await recordStatements(operation, fillSql)).not.toContain(statement);
  });

  test('runs if only free pages exceed the limit, as after a wipe', async () => {
    expect(await recordStatements(operation, `${fillSql}; DROP TABLE Padding`)).toContain(
      statement,
    );
  });
});
