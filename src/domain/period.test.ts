import { containsDay, createPeriod, listDays, shiftPeriod } from './period';

test('a period across a daylight saving transition lists each day once, up to lastDay', () => {
  const expectedDays = [24, 25, 26, 27, 28, 29, 30].map((day) => `2026-03-${day}`);

  expect(listDays(createPeriod('2026-03-30', 7))).toEqual(expectedDays);
});

test.each([
  [-1, '2026-02-25', '2026-03-03'],
  [1, '2026-03-11', '2026-03-17'],
])('shiftPeriod by %i gives the adjacent period', (periodCount, firstDay, lastDay) => {
  expect(shiftPeriod(createPeriod('2026-03-10', 7), periodCount)).toEqual({
    firstDay,
    lastDay,
    dayCount: 7,
  });
});

test('containsDay includes both bounds', () => {
  const period = createPeriod('2026-03-10', 7);
  const days = ['2026-03-03', '2026-03-04', '2026-03-10', '2026-03-11'];

  expect(days.filter((day) => containsDay(period, day))).toEqual(['2026-03-04', '2026-03-10']);
});
