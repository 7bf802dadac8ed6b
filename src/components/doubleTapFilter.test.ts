import { isMisdirectedDoubleTap, type Tap } from './doubleTapFilter';

const FIRST_TAP: Tap = { target: {}, x: 100, y: 500, timestamp: 10_000 };
const SECOND_TAP: Tap = { ...FIRST_TAP, target: {}, timestamp: 10_150 };

test.each<[string, Partial<Tap>]>([
  ['at the same position 150 ms later', {}],
  ['399 ms later', { timestamp: 10_399 }],
  ['23 pt away', { y: 523 }],
])('a tap on another control %s is misdirected', (_description, overrides) => {
  expect(isMisdirectedDoubleTap(FIRST_TAP, { ...SECOND_TAP, ...overrides })).toBe(true);
});

test.each<[string, Partial<Tap>]>([
  ['on the same control', { target: FIRST_TAP.target }],
  ['400 ms later', { timestamp: 10_400 }],
  ['24 pt away', { y: 524 }],
  ['20 pt away on both axes', { x: 120, y: 520 }],
  ['after the clock is set back', { timestamp: 0 }],
])('a tap %s is not misdirected', (_description, overrides) => {
  expect(isMisdirectedDoubleTap(FIRST_TAP, { ...SECOND_TAP, ...overrides })).toBe(false);
});
