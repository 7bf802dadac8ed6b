import type { Person } from './person';

/**
 * Accents, spaces and punctuation. `Diacritic` excludes the vowel signs of Indic scripts, which
 * distinguish names, and also the Arabic madda and hamza marks, which the range adds.
 */
const IGNORED_CHARACTERS = /[\p{Diacritic}\u0653-\u0655\p{P}\p{Cf}\s]/gu;

/** Unicode lists katakana in the order of hiragana, at a fixed offset. */
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_OFFSET = 0x60;

/** Letters that neither normalisation nor case mapping relates to their common spelling. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Þ: 'TH',
  // Eth, and D with stroke.
  '\u00D0': 'D',
  '\u0110': 'D',
  Ł: 'L',
  Ø: 'O',
  // Persian yeh and keheh, to Arabic yeh and kaf.
  '\u06CC': '\u064A',
  '\u06A9': '\u0643',
};

/** `Intl.Collator` has no substring search, and its results differ between iOS and Android. */
function toSearchKey(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    // Upper case also folds ß, ı and ς.
    .toUpperCase()
    .replace(KATAKANA, (letter) => String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET));
  return Array.from(foldedText, (letter) => LETTER_EQUIVALENTS[letter] ?? letter).join('');
}

/**
 * Returns the people whose name contains `query`, ignoring case, accents, spaces and punctuation.
 * A `query` of punctuation alone is matched literally.
 */
export function filterPeopleByName(people: Person[], query: string): Person[] {
  const queryKey = toSearchKey(query);
  return people.filter(({ name }) =>
    queryKey === '' ? name.includes(query.trim()) : toSearchKey(name).includes(queryKey),
  );
}
