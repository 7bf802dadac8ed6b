import { buildGoal } from '../../dev/fixtures/builders';
import { i18n } from './i18n';
import {
  describeCounts,
  describeGoal,
  formatCounts,
  formatList,
  formatNames,
  formatNet,
  formatProgress,
  formatStatus,
} from './phrases';

const { t } = i18n;
const NAMES = ['Mia', 'Leo', 'Amara', 'Jonah', 'Priya'];

test.each([
  [6, 1, '+5'],
  [2, 2, '0'],
  [1, 3, '\u22122'],
])('formatNet formats %i stars and %i setbacks as %s', (starCount, setbackCount, expectedText) => {
  expect(formatNet({ starCount, setbackCount })).toBe(expectedText);
});

test.each([
  [0, ''],
  [1, 'Mia'],
  [2, 'Mia and Leo'],
  [4, 'Mia, Leo, Amara and Jonah'],
])('formatList joins %i items as "%s"', (itemCount, expectedText) => {
  expect(formatList(t, NAMES.slice(0, itemCount))).toBe(expectedText);
});

test.each([
  ['Leo', 'Mia y Leo'],
  ['Inés', 'Mia e Inés'],
  ['Íñigo', 'Mia e Íñigo'],
  ['Hilda', 'Mia e Hilda'],
  ['Iago', 'Mia y Iago'],
])('formatList in Spanish ends with %s as "%s"', (name, expectedText) => {
  expect(formatList(i18n.getFixedT('es'), ['Mia', name])).toBe(expectedText);
});

test('formatList keeps right-to-left names in list order', () => {
  expect(formatList(t, ['مريم', 'علي', 'Leo'])).toMatch(
    /\u2068مريم\u2069, \u200E\u2068علي\u2069\u2069 and Leo$/,
  );
});

test.each([
  [3, 'Mia, Leo and Amara'],
  [4, 'Mia, Leo, Amara and 1 other'],
  [5, 'Mia, Leo, Amara and 2 others'],
])('formatNames formats %i names as "%s"', (nameCount, expectedText) => {
  expect(formatNames(t, NAMES.slice(0, nameCount))).toBe(expectedText);
});

test.each([
  [1, 1, '1 star · 1 setback'],
  [6, 0, '6 stars · 0 setbacks'],
  [1200, 2, '1,200 stars · 2 setbacks'],
])('formatCounts formats %i and %i as "%s"', (starCount, setbackCount, expectedText) => {
  expect(formatCounts(t, { starCount, setbackCount })).toBe(expectedText);
});

describe('describeCounts', () => {
  test('states both counts and the net', () => {
    expect(describeCounts(t, { starCount: 6, setbackCount: 1 })).toBe('6 stars, 1 setback, net +5');
  });

  test('states that there are no entries if counts is undefined', () => {
    expect(describeCounts(t, undefined)).toBe('No entries');
  });
});

test.each([
  [12, 20, '12 / 20 stars'],
  [1, 5, '1 / 5 stars'],
  [0, 1, '0 / 1 star'],
])('formatProgress formats %i of %i as "%s"', (progress, targetStars, expectedText) => {
  expect(formatProgress(t, { ...buildGoal({ targetStars }), progress })).toBe(expectedText);
});

describe('describeGoal', () => {
  test('states the title and the progress in words', () => {
    expect(describeGoal(t, { ...buildGoal(), progress: 3 })).toBe('Morning routine, 3 of 5 stars');
  });

  test('keeps markup and template syntax in a title verbatim', () => {
    const title = "O'Neil <b>&{{count}} $t(x)";

    expect(describeGoal(t, { ...buildGoal({ title }), progress: 3 })).toBe(
      `${title}, 3 of 5 stars`,
    );
  });
});

test.each([
  ['active', 1, 'Active'],
  ['abandoned', 1, 'Abandoned'],
  ['achieved', 1, 'Achieved'],
  ['achieved', 4, 'Achieved ×4'],
] as const)(
  'formatStatus formats %s with repeatCount %i as "%s"',
  (status, repeatCount, expectedText) => {
    expect(formatStatus(t, status, repeatCount)).toBe(expectedText);
  },
);
