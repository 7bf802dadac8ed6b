import { getCalendars, Weekday } from 'expo-localization';

import { deviceClock } from './deviceClock';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  [Weekday.SUNDAY, 7],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, 1],
])('getFirstWeekday maps the device’s %s to ISO weekday %i', (firstWeekday, expectedWeekday) => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday, calendar: null, timeZone: null, uses24hourClock: null }]);

  expect(deviceClock.getFirstWeekday()).toBe(expectedWeekday);
});
