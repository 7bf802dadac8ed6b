import * as fc from 'fast-check';

import { toLocalDateTime, toTimestamp } from './localDateTime';

describe('toLocalDateTime', () => {
  test.each([
    ['2026-09-16T00:30Z', 'America/Chicago', '2026-09-15', '19:30'],
    ['2026-03-29T22:30Z', 'Europe/Berlin', '2026-03-30', '00:30'],
    ['2026-11-01T05:30Z', 'America/New_York', '2026-11-01', '01:30'],
    ['2026-11-01T06:10Z', 'America/New_York', '2026-11-01', '01:10'],
    ['2026-12-31T18:15Z', 'Asia/Kathmandu', '2027-01-01', '00:00'],
  ])('%s in %s is %s %s', (instant, timeZone, localDay, localTime) => {
    expect(toLocalDateTime(Date.parse(instant), timeZone)).toEqual({ localDay, localTime });
  });

  test('falls back to the zone of Date if Intl rejects timeZone', () => {
    const timestamp = new Date(2026, 2, 10, 16, 5).getTime();

    expect(toLocalDateTime(timestamp, 'Unknown/Zone')).toEqual({
      localDay: '2026-03-10',
      localTime: '16:05',
    });
  });

  describe('falls back to the zone of Date if the formatter returns', () => {
    afterEach(() => jest.restoreAllMocks());

    test.each([
      ['a 12-hour time', '03/10/2026, 04:05 PM'],
      ['a one-digit hour', '03/10/2026, 4:05'],
      ['hour 24', '03/09/2026, 24:00'],
      ['a Buddhist year', '03/10/2569, 16:05'],
      ['an era', '03/10/2569 BE, 16:05'],
      ['the day before the month', '10/03/2026, 16:05'],
      ['a day that does not exist', '02/38/2026, 16:05'],
      ['Arabic-Indic digits', '٠٣/١٠/٢٠٢٦, ١٦:٠٥'],
      ['an empty string', ''],
    ])('%s', (_description, formatted) => {
      const timestamp = new Date(2026, 2, 10, 16, 5).getTime();
      jest
        .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
        .mockReturnValue((() => formatted) as never);

      expect(toLocalDateTime(timestamp, 'Asia/Bangkok')).toEqual({
        localDay: '2026-03-10',
        localTime: '16:05',
      });
    });
  });
});

describe('toTimestamp', () => {
  test.each([
    ['America/New_York', '2026-11-01', '01:30', '2026-11-01T01:30-04:00'],
    ['America/Havana', '2026-11-01', '00:00', '2026-11-01T00:00-04:00'],
    ['America/Santiago', '2026-04-04', '23:30', '2026-04-04T23:30-03:00'],
    ['Australia/Lord_Howe', '2026-04-05', '01:45', '2026-04-05T01:45+11:00'],
  ])(
    'in %s, the repeated time %s %s is its first occurrence',
    (timeZone, localDay, localTime, expected) => {
      expect(new Date(toTimestamp({ localDay, localTime }, timeZone))).toEqual(new Date(expected));
    },
  );

  test.each([
    ['Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T03:00+02:00'],
    ['America/Havana', '2026-03-08', '00:00', '2026-03-08T01:00-04:00'],
    ['America/Santiago', '2026-09-06', '00:59', '2026-09-06T01:00-03:00'],
    ['Australia/Lord_Howe', '2026-10-04', '02:15', '2026-10-04T02:30+11:00'],
  ])(
    'in %s, the skipped time %s %s is the transition',
    (timeZone, localDay, localTime, expected) => {
      expect(new Date(toTimestamp({ localDay, localTime }, timeZone))).toEqual(new Date(expected));
    },
  );

  test('a time skipped by a transition to the next day is the last minute of its own day', () => {
    const timestamp = toTimestamp({ localDay: '2026-03-28', localTime: '23:30' }, 'America/Nuuk');

    expect(new Date(timestamp)).toEqual(new Date('2026-03-28T22:59-02:00'));
  });

  test.each([
    ['Europe/Berlin', '2026-03-29'],
    ['Europe/Berlin', '2026-10-25'],
    ['America/Havana', '2026-03-08'],
    ['America/Havana', '2026-11-01'],
    ['America/Nuuk', '2026-03-28'],
    ['America/Santiago', '2026-04-04'],
    ['Pacific/Auckland', '2026-09-27'],
  ])('in %s, the times of %s stay in order and on that day', async (timeZone, localDay) => {
    const localTimeArbitrary = fc
      .tuple(fc.nat(23), fc.nat(59))
      .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

    await fc.assert(
      fc.property(fc.array(localTimeArbitrary), (localTimes) => {
        const timestamps = localTimes
          .toSorted()
          .map((localTime) => toTimestamp({ localDay, localTime }, timeZone));

        expect(timestamps).toEqual(timestamps.toSorted((first, second) => first - second));
        for (const timestamp of timestamps) {
          expect(toLocalDateTime(timestamp, timeZone).localDay).toBe(localDay);
        }
      }),
      { seed: 1 },
    );
  });
});
