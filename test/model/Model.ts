/**
 * The product's rules in their most direct form: arrays, and a recount for every figure. It imports
 * nothing from src/, so that it cannot share a fault with the app.
 */
import { findFirstOccurrence, formatLocalDateTime } from './calendar';

interface PersonOptions {
  hideSetbacks: boolean;
  isFeedbackMuted: boolean;
  streakWeekdays: number[];
}

interface ModelEntry {
  /** Unique among a person's entries, so it identifies the entry's row. */
  note: string;
  kind: 'star' | 'setback';
  occurredAt: number;
  localDay: string;
  localTime: string;
}

interface GoalFields {
  title: string;
  targetStars: number;
}

interface ModelGoal extends GoalFields {
  status: 'active' | 'achieved' | 'abandoned';
  startedAt: number;
  endedAt: number | null;
}

export interface ModelPerson {
  id: string;
  archived: boolean;
  options: PersonOptions;
  entries: ModelEntry[];
  /** Newest first. */
  goals: ModelGoal[];
  /** The goal that started last, even if it has been deleted. */
  lastStartedGoal?: ModelGoal;
}

export function calculateProgress(person: ModelPerson, goal: ModelGoal) {
  if (goal.status === 'achieved') return goal.targetStars;
  const stars = person.entries.filter(
    ({ kind, occurredAt }) =>
      kind === 'star' && occurredAt >= goal.startedAt && occurredAt <= (goal.endedAt ?? Infinity),
  );
  return Math.min(stars.length, goal.targetStars);
}

/** Returns the goal on the Board. */
export function findCurrentGoal(person: ModelPerson) {
  return person.goals.find(
    (goal) => goal === person.lastStartedGoal && goal.status !== 'abandoned',
  );
}

export function findActiveGoal(person: ModelPerson) {
  return person.goals.find((goal) => goal.status === 'active');
}

export class Model {
  /** In list order. */
  people: ModelPerson[] = [];
  /** The ids of the people named in each celebration so far. */
  readonly celebrations: string[][] = [];
  hapticCount = 0;
  private lastTap: { people: ModelPerson[]; note: string; time: number } | null = null;

  constructor(
    public now: number,
    public timeZone: string,
  ) {}

  get activePeople() {
    return this.people.filter((person) => !person.archived);
  }

  get today() {
    return formatLocalDateTime(this.now, this.timeZone).localDay;
  }

  get canUndo() {
    return this.lastTap !== null;
  }

  setTime(now: number) {
    this.now = now;
    const tap = this.lastTap;
    if (tap && (now < tap.time || now >= tap.time + 5000)) this.lastTap = null;
  }

  restartApp() {
    this.lastTap = null;
  }

  wipeData() {
    this.people = [];
    this.lastTap = null;
  }

  addPerson(id: string, options: PersonOptions) {
    this.people.push({ id, archived: false, options, entries: [], goals: [] });
  }

  movePerson(person: ModelPerson, offset: number) {
    const adjacentPerson = this.activePeople[this.activePeople.indexOf(person) + offset];
    if (!adjacentPerson) return;
    this.people = this.people
      .with(this.people.indexOf(person), adjacentPerson)
      .with(this.people.indexOf(adjacentPerson), person);
  }

  deletePerson(person: ModelPerson) {
    this.people = this.people.filter((otherPerson) => otherPerson !== person);
    if (this.lastTap?.people.includes(person)) this.lastTap = null;
  }

  logEntry(people: ModelPerson[], kind: ModelEntry['kind'], note: string) {
    for (const person of people) {
      const occurredAt = this.getNextTimestamp(person);
      person.entries.push({
        kind,
        note,
        occurredAt,
        ...formatLocalDateTime(this.now, this.timeZone),
      });
    }
    const isSilent = people.every(
      ({ options }) => options.isFeedbackMuted || (kind === 'setback' && options.hideSetbacks),
    );
    if (!isSilent) this.hapticCount += 1;
    this.lastTap = { people, note, time: this.now };
    this.achieveFullGoals(people);
  }

  /** Returns false, and inserts nothing, if the time is in the future. */
  insertBackdatedEntry(person: ModelPerson, entry: Omit<ModelEntry, 'occurredAt'>) {
    const { localDay, localTime } = formatLocalDateTime(this.now, this.timeZone);
    const isCurrentMinute = entry.localDay === localDay && entry.localTime === localTime;
    const occurredAt = isCurrentMinute ? this.now : findFirstOccurrence(entry, this.timeZone);
    if (occurredAt > this.now) return false;
    person.entries.push({ ...entry, occurredAt });
    this.achieveFullGoals([person]);
    return true;
  }

  deleteEntry(person: ModelPerson, note: string) {
    person.entries = person.entries.filter((entry) => entry.note !== note);
    if (this.lastTap?.note === note) this.lastTap = null;
  }

  undoLastTap() {
    if (!this.lastTap) return;
    const { people, note } = this.lastTap;
    for (const person of people) this.deleteEntry(person, note);
  }

  startGoal(person: ModelPerson, { title, targetStars }: GoalFields) {
    this.endActiveGoal(person, 'abandoned');
    const startedAt = this.getNextTimestamp(person);
    person.goals.unshift({ title, targetStars, status: 'active', startedAt, endedAt: null });
    person.lastStartedGoal = person.goals[0];
  }

  editGoal(person: ModelPerson, goal: ModelGoal, fields: GoalFields) {
    Object.assign(goal, fields);
    this.achieveFullGoals([person]);
  }

  endActiveGoal(person: ModelPerson, status: 'achieved' | 'abandoned') {
    const goal = findActiveGoal(person);
    if (goal) Object.assign(goal, { status, endedAt: this.getNextTimestamp(person) });
  }

  private achieveFullGoals(people: ModelPerson[]) {
    const peopleAtTarget = people.filter((person) => {
      const goal = findActiveGoal(person);
      return goal && calculateProgress(person, goal) === goal.targetStars;
    });
    for (const person of peopleAtTarget) this.endActiveGoal(person, 'achieved');
    if (peopleAtTarget.length > 0) this.celebrations.push(peopleAtTarget.map(({ id }) => id));
  }

  private getNextTimestamp(person: ModelPerson) {
    const timestamps = [
      ...person.entries.map((entry) => entry.occurredAt),
      ...person.goals.flatMap((goal) => [goal.startedAt, goal.endedAt ?? 0]),
    ];
    return Math.max(this.now, ...timestamps.map((timestamp) => timestamp + 1));
  }
}
