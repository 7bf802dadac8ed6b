import { createDateFormats } from './dateFormats';

function createFormats(locale = 'en-GB', uses24HourClock = true) {
  return createDateFormats({ today: '2026-03-10', locale, uses24HourClock });
}

describe('a date', () => {
  test.each([
    ['formatFullDate', 'Tuesday 10 March'],
    ['formatMediumDate', 'Tue 10 Mar'],
    ['formatShortDate', '10 Mar'],
  ] as const)('from %s omits the current year', (method, expectedText) => {
    expect(createFormats()[method]('2026-03-10')).toBe(expectedText);
  });

  test.each(['formatFullDate', 'formatMediumDate', 'formatShortDate'] as const)(
    'from %s includes any other year',
    (method) => {
      expect(createFormats()[method]('2025-12-31')).toMatch(/31 Dec(ember)? 2025$/);
    },
  );

  test('from formatDayAndMonth never includes the year', () => {
    expect(createFormats().formatDayAndMonth('2025-12-31')).toBe('31 Dec');
  });

  test.each([
    ['en-US', 'Tuesday, March 10'],
    ['de-DE', 'Dienstag, 10. März'],
  ])('follows the locale %s', (locale, expectedText) => {
    expect(createFormats(locale).formatFullDate('2026-03-10')).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  test.each([
    ['states one year once', '2026-03-04', '2026-03-10', '4 Mar – 10 Mar 2026'],
    [
      'states two different years, and wraps only between the dates',
      '2025-12-11',
      '2026-03-10',
      '11\u00A0Dec\u00A02025 – 10\u00A0Mar\u00A02026',
    ],
    ['states a single day once', '2026-03-10', '2026-03-10', '10 Mar 2026'],
  ])('%s', (_description, firstDay, lastDay, expectedText) => {
    expect(createFormats().formatDateRange(firstDay, lastDay)).toBe(expectedText);
  });
});

test.each([
  [1, 'long', 'Monday'],
  [7, 'long', 'Sunday'],
  [3, 'short', 'Wed'],
  [5, 'narrow', 'F'],
] as const)(
  'formatWeekday formats ISO weekday %i in %s form as %s',
  (weekday, width, expectedText) => {
    expect(createFormats().formatWeekday(weekday, width)).toBe(expectedText);
  },
);

describe('formatTime', () => {
  test('uses the 24-hour setting in a 12-hour locale', () => {
    expect(createFormats('en-US', true).formatTime('16:30')).toBe('16:30');
  });

  // The space before "am" and "pm" differs between ICU versions.
  test.each([
    ['16:30', /^4:30\spm$/],
    ['00:05', /^12:05\sam$/],
    ['12:00', /^12:00\spm$/],
  ])('uses the 12-hour setting for %s in a 24-hour locale', (localTime, expectedText) => {
    expect(createFormats('en-GB', false).formatTime(localTime)).toMatch(expectedText);
  });

  test('shows the hour after midnight as 00 on a 24-hour clock', () => {
    expect(createFormats('en-US', true).formatTime('00:05')).toBe('00:05');
  });
});

describe('formatHour', () => {
  test('includes the minutes on a 24-hour clock', () => {
    expect(createFormats().formatHour(16)).toBe('16:00');
  });

  test('omits the minutes on a 12-hour clock', () => {
    expect(createFormats('en-GB', false).formatHour(16)).toMatch(/^4\spm$/);
  });

  test('keeps a day period that precedes the hour', () => {
    expect(createFormats('ja-JP', false).formatHour(16)).toBe('午後4時');
  });

  test('formats hour 24 as midnight', () => {
    expect(createFormats('en-GB', false).formatHour(24)).toMatch(/^12\sam$/);
  });
});

describe('under the Persian calendar', () => {
  const formats = createDateFormats({
    today: '2026-12-28',
    locale: 'fa-IR',
    uses24HourClock: true,
  });

  test('a date of the same Gregorian year has its year if the Persian year differs', () => {
    expect(formats.formatShortDate('2026-01-03')).toContain('۱۴۰۴');
  });

  test('a date of another Gregorian year has no year if the Persian year is the same', () => {
    expect(formats.formatShortDate('2027-01-03')).not.toContain('۱۴۰۵');
  });
});

test('a right-to-left date is isolated', () => {
  expect(createFormats('ar-EG').formatShortDate('2026-03-10')).toBe('\u200E\u2068١٠ مارس\u2069');
});

test.each([
  [1, [1, 2, 3, 4, 5, 6, 7]],
  [6, [6, 7, 1, 2, 3, 4, 5]],
  [7, [7, 1, 2, 3, 4, 5, 6]],
] as const)('weekdays from ISO weekday %i are %j', (firstWeekday, expectedWeekdays) => {
  const options = { today: '2026-03-10', locale: 'en-GB', uses24HourClock: true, firstWeekday };

  expect(createDateFormats(options).weekdays).toEqual(expectedWeekdays);
});
