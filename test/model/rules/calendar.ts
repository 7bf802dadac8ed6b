/** Date arithmetic for the model, independent of the app's. */
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const YEAR_MS = 365.25 * DAY_MS;

/** Every UTC offset is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Each zone's UTC offsets in hours, largest first. */
const UTC_OFFSETS = {
  UTC: [0],
  'America/Havana': [-4, -5],
  'America/Los_Angeles': [-7, -8],
  'Asia/Kathmandu': [5.75],
  'Pacific/Kiritimati': [14],
  'Pacific/Pago_Pago': [-11],
};
export const TIME_ZONES = Object.keys(UTC_OFFSETS);

// The Swedish locale formats as YYYY-MM-DD HH:MM.
const FORMATS = Object.fromEntries(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

export function formatLocalDateTime(timestamp: number, timeZone: string) {
  const [localDay, localTime] = FORMATS[timeZone].format(timestamp).split(' ');
  return { localDay, localTime };
}

/** Tries each of the zone's offsets, earliest instant first. Throws if `timeZone` skips the time. */
export function findFirstOccurrence(
  { localDay, localTime }: { localDay: string; localTime: string },
  timeZone: string,
) {
  const wallClock = Date.parse(`${localDay}T${localTime}Z`);
  for (const offsetHours of UTC_OFFSETS[timeZone]) {
    const timestamp = wallClock - offsetHours * HOUR_MS;
    if (FORMATS[timeZone].format(timestamp) === `${localDay} ${localTime}`) return timestamp;
  }
  throw new RangeError(`${localDay} ${localTime} does not occur in ${timeZone}`);
}

export function findNextMidnight(now: number, timeZone: string) {
  const today = formatLocalDateTime(now, timeZone).localDay;
  let timestamp = now - (now % OFFSET_STEP_MS);
  while (formatLocalDateTime(timestamp, timeZone).localDay === today) timestamp += OFFSET_STEP_MS;
  return timestamp;
}

export function getNextDay(localDay: string) {
  return new Date(Date.parse(localDay) + DAY_MS).toISOString().slice(0, 10);
}

/** Returns 1 for Monday and 7 for Sunday. */
export function getWeekday(localDay: string) {
  return new Date(localDay).getUTCDay() || 7;
}
