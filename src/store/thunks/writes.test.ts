import { buildEntry, buildPerson } from '../../../dev/fixtures/builders';
import { failSql } from '../../../test/support/sqlInterceptors';
import { startStore } from '../../../test/support/startStore';
import { selectWriteFailures } from '../slices/writeFailures';
import { removeEntries, saveEntryNote } from './entries';
import { editPerson, removePerson } from './people';

const entry = buildEntry({ note: null });
const FIXTURE = { people: [buildPerson()], entries: [entry] };

describe('eraseDeletedText', () => {
  test.each([
    ['adding a first note', saveEntryNote(entry.id, 'Shared')],
    ['deleting an entry without a note', removeEntries([entry])],
    ['changing a colour', editPerson('mia', buildPerson({ colorKey: 'teal' }))],
  ])('does not follow %s, which deletes no text', async (_description, write) => {
    const { store, services } = await startStore(FIXTURE);
    services.interceptSql = jest.fn();

    await store.dispatch(write);

    expect(services.interceptSql).toHaveBeenLastCalledWith('COMMIT');
  });

  test('reports its failure without rejecting the committed deletion', async () => {
    const { store, services } = await startStore(FIXTURE);
    services.interceptSql = failSql(/^VACUUM/);

    await store.dispatch(removePerson('mia'));

    expect(selectWriteFailures(store.getState())).toMatchObject([{ operation: 'vacuum' }]);
  });
});
