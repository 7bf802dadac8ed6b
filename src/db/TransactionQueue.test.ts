import { buildPerson } from '../../dev/fixtures/builders';
import { createTestServices } from '../../test/support/createTestServices';
import { flushPromises } from '../../test/support/flushPromises';
import { allowSql, CORRUPTION_MESSAGE, failSql } from '../../test/support/sqlInterceptors';
import { getPeople, insertPerson } from './people';
import { TransactionQueue } from './TransactionQueue';

async function openQueue() {
  const { services } = await createTestServices();
  const listeners = { onDamage: jest.fn(), onBackgroundError: jest.fn() };
  const queue = new TransactionQueue(services, listeners);
  await queue.open(getPeople);
  return { queue, services, listeners };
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
  const { queue, services } = await openQueue();

  await expect(queue.open(() => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');

  expect(services.connections.size).toBe(0);
});

test.each([
  [1, CORRUPTION_MESSAGE],
  [0, 'disk I/O error'],
])('calls onDamage %i times for a read that fails with "%s"', async (callCount, message) => {
  const { queue, services, listeners } = await openQueue();
  services.interceptSql = failSql(/SELECT/, message);

  await expect(readNames(queue)).rejects.toThrow(message);

  expect(listeners.onDamage).toHaveBeenCalledTimes(callCount);
});
