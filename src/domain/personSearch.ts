import type { Person } from './person';

/** Characters that Unicode normalisation does not decompose into their base letter. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};

function toSearchKey(text: string): string {
  const baseText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim();
  return Array.from(baseText, (character) => SEARCH_EQUIVALENTS[character] ?? character).join('');
}

/** Returns the people whose name contains `query`, ignoring case and accents. */
export function filterPeopleByName(people: Person[], query: string): Person[] {
  const queryKey = toSearchKey(query);
  return people.filter((person) => toSearchKey(person.name).includes(queryKey));
}
