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

test.each([
  ['anne marie', 'Anne-Marie'],
  ['oneil', 'O’Neil'],
  ['laetitia', 'Lætitia'],
  ['Mary Jane', 'Mary  Jane'],
  ["Ka'iulani", 'Ka‘iulani'],
  ['kaiulani', 'Ka\u02BBiulani'],
  ['サクラ', 'さくら'],
  ['ｻｸﾗ', 'さくら'],
  ['عل\u06CC', 'عل\u064A'],
  ['احمد', 'أَحْمَد'],
  ['रीता', 'रीता'],
  ['thora', 'Þóra'],
  ['gudrun', 'Guðrún'],
  ['dorde', 'Đorđe'],
  ['strauss', 'Strauß'],
  ['isik', 'Işık'],
  ['νικος', 'ΝΊΚΟΣ'],
  ['🦊', 'Mia 🦊'],
  ['-', 'Anne-Marie'],
])('the query %j finds %j', (query, name) => {
  expect(filterPeopleByName([buildPerson({ name })], query)).toHaveLength(1);
});

test('a different vowel sign does not match', () => {
  expect(filterPeopleByName([buildPerson({ name: 'रीतू' })], 'रीता')).toEqual([]);
});
