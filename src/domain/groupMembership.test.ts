import { getNextMembership, type Membership } from './groupMembership';

test.each<[Membership, Membership[]]>([
  ['none', ['all', 'none', 'all']],
  ['all', ['none', 'all', 'none']],
  ['some', ['all', 'none', 'some']],
])('three taps on a stored membership of %s give %j', (stored, expectedMemberships) => {
  const first = getNextMembership(stored, stored);
  const second = getNextMembership(first, stored);

  expect([first, second, getNextMembership(second, stored)]).toEqual(expectedMemberships);
});
