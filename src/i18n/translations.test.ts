import { translation as de } from './de/translation';
import { translation as en } from './en/translation';
import { translation as enUS } from './en-US/translation';
import { translation as es } from './es/translation';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const AMERICAN_SPELLINGS: [RegExp, string][] = [
  [/(behavio|colo|favo|hono|humo|neighbo)ur/gi, '$1r'],
  [/(cancel|label|total|travel)l(ed|ing)/gi, '$1$2'],
  [/(apologi|customi|organi|personali|recogni|summari)s(ation|e|ing)/gi, '$1z$2'],
  [/(cent|met)re(s?)\b/gi, '$1er$2'],
  [/(practi)s(e|ing)/gi, '$1c$2'],
  [/\b(gr)ey/gi, '$1ay'],
];

/** Returns each message of `messages` under its full key, such as `common.count.star_one`. */
function flattenMessages(messages: object, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(messages).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
    ),
  );
}

/** Returns the placeholders of each message with their formats, such as `{{count, number}}`. */
function listPlaceholders(messages: Record<string, string>) {
  return Object.entries(messages)
    .map(([key, message]) => {
      const placeholders = [...new Set(message.match(/{{.*?}}/g))]
        // A singular may spell out its number: "once".
        .filter((placeholder) => !(key.endsWith('_one') && placeholder.startsWith('{{count')));
      return `${key}: ${placeholders.toSorted().join(' ')}`;
    })
    .toSorted();
}

function toAmericanSpelling(message: string) {
  return AMERICAN_SPELLINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    message,
  );
}

const ENGLISH_MESSAGES = flattenMessages(en);

describe.each([
  ['de', flattenMessages(de)],
  ['es', flattenMessages(es)],
])('%s', (_language, messages) => {
  test('has the keys of en', () => {
    expect(Object.keys(messages).toSorted()).toEqual(Object.keys(ENGLISH_MESSAGES).toSorted());
  });

  test('has the placeholders of en in each message', () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(ENGLISH_MESSAGES));
  });

  test('has no empty message', () => {
    expect(Object.keys(messages).filter((key) => messages[key].trim() === '')).toEqual([]);
  });
});

test('every plural has exactly the two forms that Hermes can select', () => {
  const pluralKeys = Object.keys(ENGLISH_MESSAGES).filter((key) => PLURAL_SUFFIX_PATTERN.test(key));
  const baseKeys = new Set(pluralKeys.map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')));

  expect(pluralKeys.toSorted()).toEqual(
    [...baseKeys].flatMap((key) => [`${key}_one`, `${key}_other`]).toSorted(),
  );
});

test('en-US overrides exactly the messages of en that have a British spelling', () => {
  const expectedOverrides = Object.entries(ENGLISH_MESSAGES)
    .map(([key, message]) => [key, toAmericanSpelling(message)])
    .filter(([key, message]) => message !== ENGLISH_MESSAGES[key]);

  expect(flattenMessages(enUS)).toEqual(Object.fromEntries(expectedOverrides));
});
