import type { TFunction } from 'i18next';

import { calculateNet, getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS, type EntryKind } from '../../domain/entry';
import { type GoalOutcome, summarizeGoals } from '../../domain/goalHistory';
import { containsDay, type Period } from '../../domain/period';
import {
  calculateBestStreak,
  calculateCurrentStreak,
  type StreakOptions,
} from '../../domain/streak';
import type { DateFormats } from '../../i18n/dateFormats';
import { formatList } from '../../i18n/phrases';
import type { PeriodReport } from '../../store/thunks/reports';
import { describeBusiestHours, describeMissingComparison } from '../common/report/reportSentences';

interface SummaryContext extends PeriodReport, StreakOptions {
  t: TFunction;
  formats: DateFormats;
  period: Period;
  timeZone: string;
}

function describeNet(t: TFunction, net: number): string {
  if (net === 0) return t('summary.netZero');
  return t(net > 0 ? 'summary.netPositive' : 'summary.netNegative', { count: Math.abs(net) });
}

function describeTotals({ t, period, statistics: { totals } }: SummaryContext): string {
  if (totals.recordedDayCount === 0) return t('summary.noEntries', { count: period.dayCount });

  function describeAmount(kind: EntryKind): string {
    const count = getKindCount(totals, kind);
    return count === 0 ? t(`summary.noneOfKind.${kind}`) : t(`common.count.${kind}`, { count });
  }
  return t('summary.totals', {
    recorded: totals.recordedDayCount,
    total: period.dayCount,
    stars: describeAmount('star'),
    setbacks: describeAmount('setback'),
    net: describeNet(t, calculateNet(totals)),
  });
}

/** Returns the clause that compares the average of `kind` with the previous period, if any. */
function describeChange(
  { t, period, statistics: { comparison } }: SummaryContext,
  kind: EntryKind,
): string {
  if (!comparison) return '';
  const current = getKindCount(comparison.current, kind);
  const previous = getKindCount(comparison.previous, kind);
  if (current === previous) return t('summary.change.equal', { count: period.dayCount });
  return t(current > previous ? 'summary.change.up' : 'summary.change.down', {
    previous,
    count: period.dayCount,
  });
}

function describeAverages(context: SummaryContext): string[] {
  const { t, period, statistics } = context;
  const { comparison, dailyAverages, previousTotals, totals } = statistics;
  if (!dailyAverages) return [];

  const sentences: string[] = [
    t('summary.average.star', {
      amount: t('common.count.star', { count: dailyAverages.starCount }),
      change: describeChange(context, 'star'),
    }),
  ];
  if (totals.setbackCount > 0 || (comparison && previousTotals.setbackCount > 0)) {
    sentences.push(
      t('summary.average.setback', {
        value: dailyAverages.setbackCount,
        change: describeChange(context, 'setback'),
      }),
    );
  }
  if (!comparison) sentences.push(describeMissingComparison(t, period));
  return sentences;
}

function describeStreaks({ t, formats, period, dailyTotals, ...options }: SummaryContext): string {
  return t(containsDay(period, options.today) ? 'summary.streaks' : 'summary.datedStreaks', {
    date: formats.formatShortDate(options.today),
    current: t('common.count.day', { count: calculateCurrentStreak(dailyTotals, options) }),
    best: t('common.count.day', { count: calculateBestStreak(dailyTotals, options) }),
  });
}

function describeGoalOutcome(
  { t, period, today }: SummaryContext,
  { latestGoal, hasEnded, achievedCount }: GoalOutcome,
  isTitleShared: boolean,
): string {
  const { title, status, progress, targetStars } = latestGoal;
  const figures = { progress, target: t('common.count.star', { count: targetStars }) };
  const clauses: string[] = [];

  if (achievedCount > 0)
    clauses.push(
      t('summary.goal.achieved', { times: t('common.count.times', { count: achievedCount }) }),
    );
  if (status === 'active' && containsDay(period, today))
    clauses.push(t('summary.goal.active', figures));
  else if (!hasEnded) clauses.push(t('summary.goal.unfinished'));
  else if (status === 'abandoned') clauses.push(t('summary.goal.abandoned', figures));

  const key = isTitleShared ? 'summary.goal.sentenceWithTarget' : 'summary.goal.sentence';
  return t(key, { title, target: figures.target, outcome: formatList(t, clauses) });
}

function describeGoals(context: SummaryContext): string[] {
  const outcomes = summarizeGoals(context.goals, context.period, context);
  if (outcomes.length === 0) return [context.t('summary.goal.none')];
  const titles = outcomes.map((outcome) => outcome.latestGoal.title);
  return outcomes.map((outcome) => {
    const { title } = outcome.latestGoal;
    return describeGoalOutcome(
      context,
      outcome,
      titles.indexOf(title) !== titles.lastIndexOf(title),
    );
  });
}

function describePatterns({ t, formats, statistics }: SummaryContext, kind: EntryKind): string[] {
  if (getKindCount(statistics.totals, kind) === 0) return [];
  const hoursSentence = describeBusiestHours(t, formats, kind, statistics.busiestHours[kind]);
  const [topNote, nextNote] = statistics.rankedNotes[kind];
  if (!topNote) return [hoursSentence];

  const key = topNote.entryCount === nextNote?.entryCount ? 'tiedTopNote' : 'topNote';
  const times = t('common.count.times', { count: topNote.entryCount });
  return [t(`summary.${key}.${kind}`, { note: topNote.note, times }), hoursSentence];
}

/** Returns the Summary as paragraphs of plain sentences. */
export function createSummaryParagraphs(context: SummaryContext): string[] {
  const paragraphs = [
    [describeTotals(context)],
    describeAverages(context),
    [describeStreaks(context)],
    describeGoals(context),
    ...ENTRY_KINDS.map((kind) => describePatterns(context, kind)),
  ];
  return paragraphs
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '));
}
