import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Behavior } from '../domain/behavior';
import type { EntryKind } from '../domain/entry';
import type { Goal, GoalFields } from '../domain/goal';
import type { LocalDay } from '../domain/localDay';
import type { Period } from '../domain/period';

export type RouteParameters = {
  People: undefined;
  /** Without `personId`, adds a person, who joins `groupId`. */
  PersonEdit: { personId?: string; groupId?: string } | undefined;
  Board: { personId: string };
  Goals: { personId: string };
  GoalCreate: { personIds: string[]; template?: GoalFields };
  GoalEdit: { goal: Goal };
  History: { personId: string };
  Patterns: { personId: string; period: Period };
  Summary: { personId: string; period: Period };
  MissedEntry: { personId: string; localDay: LocalDay };
  Behaviors: { personId: string };
  /** Without `kind`, the form asks for it. */
  BehaviorCreate: { personIds: string[]; kind?: EntryKind };
  BehaviorEdit: { behavior: Behavior };
  RewardList: { personId: string };
  PeopleOptions: { personIds: string[] };
  GroupEdit: { groupId: string };
  /** A null `groupId` shows everyone. */
  RecentStars: { groupId: string | null };
  /** A null `behaviorId` shows the entries of `kind` that have no behaviour. */
  BehaviorPatterns: {
    personId: string;
    period: Period;
    kind: EntryKind;
    behaviorId: string | null;
  };
  Privacy: undefined;
  Settings: undefined;
  ArchivedPeople: undefined;
};

export type ScreenProps<Route extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Route
>;
