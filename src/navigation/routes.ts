import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Goal, GoalFields } from '../domain/goal';
import type { LocalDay } from '../domain/localDay';
import type { Period } from '../domain/period';

export type RouteParameters = {
  People: undefined;
  /** Without parameters, adds a person. */
  PersonEdit: { personId: string } | undefined;
  Board: { personId: string };
  Goals: { personId: string };
  GoalCreate: { personIds: string[]; template?: GoalFields };
  GoalEdit: { goal: Goal };
  History: { personId: string };
  Patterns: { personId: string; period: Period };
  Summary: { personId: string; period: Period };
  MissedEntry: { personId: string; localDay: LocalDay };
  Settings: undefined;
  ArchivedPeople: undefined;
};

export type ScreenProps<Route extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Route
>;
