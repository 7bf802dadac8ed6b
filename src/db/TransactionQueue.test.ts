import { buildPerson } from '../../dev/fixtures/builders';
import { createTestServices } from '../../test/support/createTestServices';
import { flushPromises } from '../../test/support/flushPromises';
import { allowSql, failSql } from '../../test/support/sqlInterceptors';
import { getPeople, insertPerson } from './people';
import { TransactionQueue } from './TransactionQueue';

async function openQueue() {
  const { services } = await createTestServices();
  const queue = new TransactionQueue(() => services.openDatabase());
  await queue.open(getPeople);
  return { queue, services };
}

function writePerson(queue, name) {
  return queue.write((database) => insertPerson(database, buildPerson({ name })));
}

async function readNames(queue) {
  return (await queue.read(getPeople)).map((person) => person.name);
}

test('runs tasks in call order, although the first is slower', async () => {
  const { queue } = await openQueue();

  void queue.write(async (database) => {
    await flushPromises();
    await insertPerson(database, buildPerson({ name: 'Mia' }));
  });
  void writePerson(queue, 'Leo');

  expect(await readNames(queue)).toEqual(['Mia', 'Leo']);
});

test('rolls back a task that throws, and runs the next one', async () => {
  const { queue } = await openQueue();

  const failedWrite = queue.write(async (database) => {
    await insertPerson(database, buildPerson({ name: 'Mia' }));
    throw new Error('The task failed');
  });
  void writePerson(queue, 'Leo');

  await expect(failedWrite).rejects.toThrow('The task failed');
  expect(await readNames(queue)).toEqual(['Leo']);
});

describe('after both COMMIT and ROLLBACK fail', () => {
  async function failWriteAndRollback() {
    const { queue, services } = await openQueue();
    services.interceptSql = failSql(/COMMIT|ROLLBACK/);
    await expect(writePerson(queue, 'Mia')).rejects.toThrow('SQLITE_FULL');
    services.interceptSql = allowSql;
    return queue;
  }

  test('the next read does not see the uncommitted row', async () => {
    expect(await readNames(await failWriteAndRollback())).toEqual([]);
  });

  test('the next write works', async () => {
    const queue = await failWriteAndRollback();

    await writePerson(queue, 'Leo');

    expect(await readNames(queue)).toEqual(['Leo']);
  });
});

test('closes the connection if the first read fails', async () => {
  const { database } = await createTestServices();
  const closeAsync = jest.fn();
  const queue = new TransactionQueue(async () => ({ ...database, closeAsync }));

  await expect(queue.open(() => Promise.reject(new Error('SQLITE_CORRUPT')))).rejects.toThrow(
    'SQLITE_CORRUPT',
  );

  expect(closeAsync).toHaveBeenCalledTimes(1);
  await expect(readNames(queue)).rejects.toThrow('not open');
});
