import { formatLocalDateTime } from './calendar';
import type { GoalFields, ModelEntry, ModelGoal, ModelPerson } from './records';
import { addGoalRewards } from './rewards';

function listStars(person: ModelPerson, goal: ModelGoal) {
  return person.entries.filter((entry) => entry.goal === goal);
}

export function calculateProgress(person: ModelPerson, goal: ModelGoal) {
  return goal.status === 'achieved' ? goal.targetStars : listStars(person, goal).length;
}

export function findActiveGoal(person: ModelPerson) {
  return person.goals.find((goal) => goal.status === 'active');
}

/** Returns the goal on the Board. */
export function findCurrentGoal(person: ModelPerson) {
  return person.goals.find(
    (goal) => goal === person.lastCreatedGoal && goal.status !== 'abandoned',
  );
}

export function endActiveGoal(person: ModelPerson, status: 'achieved' | 'abandoned', now: number) {
  const goal = findActiveGoal(person);
  const celebration = status === 'achieved' ? 'pending' : null;
  if (goal) Object.assign(goal, { status, endedAt: now, celebration, earnedMilestone: null });
}

export function startGoal(person: ModelPerson, fields: GoalFields, now: number) {
  endActiveGoal(person, 'abandoned', now);
  person.lastCreatedGoal = {
    ...fields,
    status: 'active',
    startedAt: now,
    endedAt: null,
    celebration: null,
    earnedMilestone: null,
  };
  person.goals.unshift(person.lastCreatedGoal);
}

/** Returns the fields that the goal form saves, and adds their rewards to the person's list. */
export function submitGoalForm(person: ModelPerson, input: GoalFields): GoalFields {
  const hasMilestone = input.targetStars > 20 && input.milestoneInterval !== null;
  const rewards = { ...input.rewards, milestone: hasMilestone ? input.rewards.milestone : null };
  addGoalRewards(person, [rewards.main, rewards.milestone]);
  return { ...input, rewards, milestoneInterval: hasMilestone ? input.milestoneInterval : null };
}

/** Whether a backdated star is not before the start of `goal`. */
export function isAfterGoalStart(
  person: ModelPerson,
  goal: ModelGoal,
  star: ModelEntry,
  now: number,
) {
  if (goal.startedAt <= now) return star.occurredAt >= goal.startedAt;
  // startedAt came from a wrong clock. The goal began by its earliest star, and at the latest now.
  const dateTime = star.localDay + star.localTime;
  return (
    star.occurredAt === now ||
    listStars(person, goal).some(({ localDay, localTime }) => localDay + localTime <= dateTime)
  );
}

/** Returns the dates that the screens show for `goal`. */
export function deriveGoalDates(
  person: ModelPerson,
  goal: ModelGoal,
  { today, timeZone }: { today: string; timeZone: string },
) {
  const starDays = listStars(person, goal)
    .map((star) => star.localDay)
    .sort();
  let endDay = goal.endedAt === null ? today : formatLocalDateTime(goal.endedAt, timeZone).localDay;
  if (goal.status === 'achieved' && starDays.length > 0) endDay = starDays.at(-1);
  if (endDay > today) endDay = today;

  let startDay = formatLocalDateTime(goal.startedAt, timeZone).localDay;
  if (startDay > endDay) startDay = starDays.find((day) => day <= endDay) ?? endDay;
  return { startDay, endDay: goal.status === 'active' ? null : endDay };
}
