import { deleteUnusedBehaviors } from './behaviors';
import { findFirstOccurrence, formatLocalDateTime } from './calendar';
import { calculateProgress, endActiveGoal, findActiveGoal, isAfterGoalStart } from './goals';
import type {
  GoalFields,
  Kind,
  ModelBehavior,
  ModelEntry,
  ModelGoal,
  ModelGroup,
  ModelPerson,
  PersonOptions,
} from './records';

const UNDO_TIMEOUT_MS = 5000;
const CELEBRATION_DURATION_MS = 3000;

/** The whole app's state, with the rules that involve the clock or several people. */
export class Model {
  /** In list order. */
  people: ModelPerson[] = [];
  groups: ModelGroup[] = [];
  /** The ids of the people named in each celebration so far. */
  readonly celebrations: string[][] = [];
  hapticCount = 0;
  /** `now` minus the true time. */
  clockErrorMs = 0;
  now: number;
  timeZone: string;
  today: string;
  private localTime: string;
  private celebrationShownAt = 0;
  private lastTap: { entries: ModelEntry[]; time: number } | null = null;

  constructor(now: number, timeZone: string) {
    this.setClock(now, timeZone);
  }

  get activePeople() {
    return this.people.filter((person) => !person.archived);
  }

  get goals() {
    return this.people.flatMap((person) => person.goals);
  }

  get canUndo() {
    return this.lastTap !== null;
  }

  setClock(now: number, timeZone = this.timeZone) {
    const { localDay, localTime } = formatLocalDateTime(now, timeZone);
    Object.assign(this, { now, timeZone, today: localDay, localTime });
    if (this.lastTap && Math.abs(now - this.lastTap.time) >= UNDO_TIMEOUT_MS) this.lastTap = null;
  }

  restartApp() {
    this.lastTap = null;
    for (const person of this.people) this.closeFeedback(person);
  }

  wipeData() {
    Object.assign(this, { people: [], groups: [], lastTap: null });
  }

  addPerson(id: string, options: PersonOptions) {
    const lists = { entries: [], goals: [], behaviors: [], rewards: [], events: [] };
    const person = { id, archived: false, options: { ...options }, ...lists };
    this.people.push(person);
    return person;
  }

  archivePerson(person: ModelPerson) {
    person.archived = true;
    this.closeFeedback(person);
  }

  deletePerson(person: ModelPerson) {
    this.deleteEntries(person.entries);
    this.people = this.people.filter((otherPerson) => otherPerson !== person);
    for (const group of this.groups) group.members.delete(person);
  }

  /** `behaviors` has one element for each of `people`. */
  logEntry(
    people: ModelPerson[],
    kind: Kind,
    note: string | null,
    behaviors: (ModelBehavior | null)[],
  ) {
    const isSilent = people.every(
      ({ options }) => options.isFeedbackMuted || (kind === 'setback' && options.hideSetbacks),
    );
    if (!isSilent) this.hapticCount += 1;
    if (Math.abs(this.now - this.celebrationShownAt) >= CELEBRATION_DURATION_MS) {
      this.dismissCelebration();
    }

    const { now, today: localDay, localTime } = this;
    const fields = { kind, note, occurredAt: now, localDay, localTime, isTimeKnown: true };
    const entries = people.map((person, index) =>
      this.storeEntry(person, { ...fields, behavior: behaviors[index] }, true),
    );
    this.lastTap = { entries, time: now };
    this.achieveFullGoals(people);
  }

  /** Returns false, and inserts nothing, if the time is in the future. */
  insertBackdatedEntry(person: ModelPerson, input: Omit<ModelEntry, 'goal' | 'occurredAt'>) {
    const entry = { ...input, localTime: input.isTimeKnown ? input.localTime : '12:00' };
    const isCurrentMinute = entry.localDay === this.today && entry.localTime === this.localTime;
    const occurredAt = isCurrentMinute ? this.now : findFirstOccurrence(entry, this.timeZone);
    if (occurredAt > this.now) return false;
    this.storeEntry(person, { ...entry, occurredAt }, false);
    this.achieveFullGoals([person]);
    return true;
  }

  deleteEntries(entries: ModelEntry[]) {
    if (this.lastTap?.entries.some((entry) => entries.includes(entry))) this.lastTap = null;
    for (const person of this.people) {
      person.entries = person.entries.filter((entry) => !entries.includes(entry));
      deleteUnusedBehaviors(person);
      const goal = findActiveGoal(person);
      if (goal && calculateProgress(person, goal) < goal.earnedMilestone)
        goal.earnedMilestone = null;
    }
  }

  undoLastTap() {
    this.deleteEntries(this.lastTap?.entries ?? []);
  }

  editGoal(person: ModelPerson, goal: ModelGoal, fields: GoalFields) {
    Object.assign(goal, fields);
    if (goal.milestoneInterval === null) goal.earnedMilestone = null;
    this.achieveFullGoals([person]);
  }

  showCelebration(goals: ModelGoal[]) {
    for (const goal of goals) goal.celebration = 'shown';
    this.celebrationShownAt = this.now;
  }

  /** A celebration that has not appeared yet cannot be dismissed. */
  dismissCelebration() {
    for (const goal of this.goals) if (goal.celebration === 'shown') goal.celebration = null;
  }

  private closeFeedback(person: ModelPerson) {
    for (const goal of person.goals)
      Object.assign(goal, { celebration: null, earnedMilestone: null });
  }

  private storeEntry(person: ModelPerson, fields: Omit<ModelEntry, 'goal'>, isLive: boolean) {
    const entry: ModelEntry = { ...fields, goal: null };
    person.entries.push(entry);
    const goal = entry.kind === 'star' && findActiveGoal(person);
    if (goal && (isLive || isAfterGoalStart(person, goal, entry, this.now))) {
      entry.goal = goal;
      const progress = calculateProgress(person, goal);
      if (goal.milestoneInterval && progress % goal.milestoneInterval === 0) {
        goal.earnedMilestone = progress;
      }
    }
    return entry;
  }

  private achieveFullGoals(people: ModelPerson[]) {
    const peopleAtTarget = people.filter((person) => {
      const goal = findActiveGoal(person);
      return goal && calculateProgress(person, goal) >= goal.targetStars;
    });
    for (const person of peopleAtTarget) endActiveGoal(person, 'achieved', this.now);
    if (peopleAtTarget.length > 0) this.celebrations.push(peopleAtTarget.map(({ id }) => id));
  }
}
