import { buildPerson } from '../../dev/fixtures/builders';
import { filterPeopleByName } from './personSearch';

const NAMES = ['Zoë', 'Łukasz', 'Søren', 'O’Neil', 'Jose', 'Amelia', 'Mia'];
const people = NAMES.map((name) => buildPerson({ name }));

test.each([
  ['ZOE', ['Zoë']],
  ['josé', ['Jose']],
  ['luk', ['Łukasz']],
  ['soren', ['Søren']],
  ["o'n", ['O’Neil']],
  [' ia ', ['Amelia', 'Mia']],
  ['.*', []],
  ['', NAMES],
])('the query %j matches %j', (query, expectedNames) => {
  expect(filterPeopleByName(people, query).map((person) => person.name)).toEqual(expectedNames);
});
