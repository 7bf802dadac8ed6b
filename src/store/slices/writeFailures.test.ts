import { writeFailed, writeFailuresDismissed, writeFailuresSlice } from './writeFailures';

const starFailure = writeFailed({ operation: 'star', names: ['Mia'] });

function reduceActions(actions) {
  return actions.reduce(writeFailuresSlice.reducer, undefined);
}

test('counts repeats of one failure', () => {
  expect(reduceActions([starFailure, starFailure])).toMatchObject([{ attemptCount: 2 }]);
});

test.each([
  { operation: 'setback', names: ['Mia'] },
  { operation: 'star', names: ['Leo'] },
])('lists the different failure %j separately', (failure) => {
  expect(reduceActions([starFailure, writeFailed(failure)])).toHaveLength(2);
});

test('writeFailuresDismissed clears the failures', () => {
  expect(reduceActions([starFailure, writeFailuresDismissed()])).toEqual([]);
});
