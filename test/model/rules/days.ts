import { getNextDay, getWeekday } from './calendar';
import type { ModelPerson } from './records';

export function countEntries(person: ModelPerson, localDay: string) {
  const entries = person.entries.filter((entry) => entry.localDay === localDay);
  const starCount = entries.filter((entry) => entry.kind === 'star').length;
  return { starCount, setbackCount: entries.length - starCount };
}

/** Returns the days that have entries, oldest first. */
export function listRecordedDays(person: ModelPerson) {
  return [...new Set(person.entries.map((entry) => entry.localDay))].sort();
}

/** Whether one of the person's streak weekdays lies strictly between the two days. */
function hasStreakWeekdayBetween(person: ModelPerson, firstDay: string, lastDay: string) {
  for (let day = getNextDay(firstDay); day < lastDay; day = getNextDay(day)) {
    if (person.options.streakWeekdays.includes(getWeekday(day))) return true;
  }
  return false;
}

/** Iterates over the recorded days before `today`, and then `today`. */
export function calculateStreaks(person: ModelPerson, today: string) {
  const days = [...listRecordedDays(person).filter((day) => day < today), today];
  let currentStreak = 0;
  let bestStreak = 0;
  for (const [index, day] of days.entries()) {
    if (index > 0 && hasStreakWeekdayBetween(person, days[index - 1], day)) currentStreak = 0;
    const { starCount, setbackCount } = countEntries(person, day);
    if (starCount > setbackCount) currentStreak += 1;
    else if (day !== today) currentStreak = 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}

/** Returns the person's events by day. Those of one day stay in creation order. */
export function sortEvents({ events }: ModelPerson) {
  return events.toSorted((first, second) => first.localDay.localeCompare(second.localDay));
}
