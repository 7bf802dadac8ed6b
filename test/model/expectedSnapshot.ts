/** What the screens should show, derived from the model. */
import { getNextDay, getWeekday } from './calendar';
import { calculateProgress, findCurrentGoal, type Model, type ModelPerson } from './Model';

function countEntries(person: ModelPerson, localDay: string) {
  const entries = person.entries.filter((entry) => entry.localDay === localDay);
  const starCount = entries.filter((entry) => entry.kind === 'star').length;
  return { starCount, setbackCount: entries.length - starCount };
}

function listRecordedDays(person: ModelPerson) {
  return [...new Set(person.entries.map((entry) => entry.localDay))].sort();
}

/** Iterates from the first recorded day to `today`. */
function calculateStreaks(person: ModelPerson, today: string) {
  let currentStreak = 0;
  let bestStreak = 0;
  for (let day = listRecordedDays(person)[0] ?? today; day <= today; day = getNextDay(day)) {
    const { starCount, setbackCount } = countEntries(person, day);
    const isCounted =
      starCount + setbackCount > 0 || person.options.streakWeekdays.includes(getWeekday(day));
    if (starCount > setbackCount) currentStreak += 1;
    else if (isCounted && day !== today) currentStreak = 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}

function getPersonSnapshot(person: ModelPerson, today: string) {
  const goals = person.goals.map((goal) => ({
    ...goal,
    progress: calculateProgress(person, goal),
  }));
  return {
    todayCounts: countEntries(person, today),
    dailyTotals: listRecordedDays(person)
      .reverse()
      .map((localDay) => ({ localDay, ...countEntries(person, localDay) })),
    ...calculateStreaks(person, today),
    goals,
    currentGoal: findCurrentGoal(person) ? goals[0] : null,
    entries: person.entries,
  };
}

export function getExpectedSnapshot(model: Model) {
  return {
    people: model.people.map(({ id, archived, options }) => ({ id, archived, ...options })),
    activePeople: model.activePeople.map((person) => getPersonSnapshot(person, model.today)),
    recordCounts: {
      personCount: model.people.length,
      entryCount: model.people.flatMap((person) => person.entries).length,
      goalCount: model.people.flatMap((person) => person.goals).length,
    },
    celebrations: model.celebrations,
    hapticCount: model.hapticCount,
    canUndo: model.canUndo,
    writeFailures: [],
  };
}
