/**
 * The model's data. The files in this directory state the product's rules in their most direct
 * form: arrays, and a recount for every figure. They import nothing from src/, so that they cannot
 * share a fault with the app.
 */
export type Kind = 'star' | 'setback';

export interface Reward {
  text: string | null;
  emoji: string | null;
}

export interface GoalFields {
  title: string;
  targetStars: number;
  rewards: { main: Reward | null; milestone: Reward | null };
  milestoneInterval: number | null;
}

export interface ModelGoal extends GoalFields {
  status: 'active' | 'achieved' | 'abandoned';
  startedAt: number;
  endedAt: number | null;
  celebration: 'pending' | 'shown' | null;
  /** The progress at which the milestone that is shown as earned was reached. */
  earnedMilestone: number | null;
}

export interface ModelBehavior {
  kind: Kind;
  name: string;
  addedDay: string;
  removedDay: string | null;
}

export interface ModelEntry {
  kind: Kind;
  note: string | null;
  occurredAt: number;
  localDay: string;
  localTime: string;
  isTimeKnown: boolean;
  behavior: ModelBehavior | null;
  goal: ModelGoal | null;
}

export interface PersonOptions {
  tokenEmoji: string | null;
  hideSetbacks: boolean;
  isFeedbackMuted: boolean;
  streakWeekdays: number[];
}

export interface ModelPerson {
  id: string;
  archived: boolean;
  options: PersonOptions;
  /** In insertion order. */
  entries: ModelEntry[];
  /** The last created first. */
  goals: ModelGoal[];
  /** The goal that was created last, even if it has been deleted. */
  lastCreatedGoal?: ModelGoal;
  /** Current and removed. Those of one kind are in list order. */
  behaviors: ModelBehavior[];
  rewards: Reward[];
  /** In creation order. */
  events: { localDay: string; text: string }[];
}

export interface ModelGroup {
  id: string;
  name: string;
  members: Set<ModelPerson>;
}

/** Returns `items` with `item` and `otherItem` exchanged, or unchanged without `otherItem`. */
export function swapItems<Item>(items: Item[], item: Item, otherItem: Item | undefined) {
  if (!otherItem) return items;
  return items.with(items.indexOf(item), otherItem).with(items.indexOf(otherItem), item);
}
