import { buildGoal, buildPerson, buildStars } from '../../../dev/fixtures/builders';
import { startStore } from '../../../test/support/startStore';
import { loadAllRecordCounts, loadPersonRecordCounts } from './recordCounts';

const FIXTURE = {
  people: [buildPerson(), buildPerson({ name: 'Leo', archived: true })],
  entries: [...buildStars(3), ...buildStars(4, { personId: 'leo' })],
  goals: [buildGoal({ personId: 'leo' })],
};

test('loadAllRecordCounts includes archived people', async () => {
  const { store } = await startStore(FIXTURE);

  expect(await store.dispatch(loadAllRecordCounts())).toEqual({
    personCount: 2,
    entryCount: 7,
    goalCount: 1,
  });
});

test("loadPersonRecordCounts counts one person's records", async () => {
  const { store } = await startStore(FIXTURE);

  expect(await store.dispatch(loadPersonRecordCounts('mia'))).toEqual({
    personCount: 1,
    entryCount: 3,
    goalCount: 0,
  });
});
