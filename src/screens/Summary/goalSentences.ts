import { type GoalOutcome, summarizeGoals } from '../../domain/goalHistory';
import { containsDay } from '../../domain/period';
import { calculateBestStreak, calculateCurrentStreak } from '../../domain/streak';
import type { Paragraph, SummaryContext } from './summaryContext';

/** The key of one sentence about a goal, and the number that selects its plural form. */
interface GoalFact {
  key: 'achieved' | 'reused' | 'active' | 'abandoned' | 'unfinished';
  count: number;
}

function listGoalFacts(
  { period, today }: SummaryContext,
  { latestGoal: { status, targetStars }, hasEnded, achievedCount, reusedCount }: GoalOutcome,
): GoalFact[] {
  const facts: GoalFact[] = [];
  if (achievedCount > 0) facts.push({ key: 'achieved', count: achievedCount });
  if (reusedCount > 0) facts.push({ key: 'reused', count: reusedCount });
  if (!hasEnded) {
    facts.push({ key: containsDay(period, today) ? 'active' : 'unfinished', count: targetStars });
  } else if (status === 'abandoned') {
    facts.push({ key: 'abandoned', count: targetStars });
  }
  return facts;
}

/** `isTitleShared` opens the paragraph with the target, which tells the goals apart. */
function describeGoalOutcome(
  context: SummaryContext,
  outcome: GoalOutcome,
  isTitleShared: boolean,
): Paragraph {
  const { t } = context;
  const { title, progress, targetStars } = outcome.latestGoal;
  const sentences: Paragraph = [];
  if (isTitleShared) sentences.push(t('summary.goal.target', { title, count: targetStars }));
  for (const { key, count } of listGoalFacts(context, outcome)) {
    const form = sentences.length === 0 ? 'named' : 'continued';
    sentences.push(t(`summary.goal.${form}.${key}`, { title, progress, count }));
  }
  return sentences;
}

/** Returns one paragraph for each title and target that was in use during the period. */
export function describeGoals(context: SummaryContext): Paragraph[] {
  const outcomes = summarizeGoals(context.goals, context.period, context);
  const titles = outcomes.map((outcome) => outcome.latestGoal.title);
  return outcomes.map((outcome) => {
    const { title } = outcome.latestGoal;
    const isTitleShared = titles.indexOf(title) !== titles.lastIndexOf(title);
    return describeGoalOutcome(context, outcome, isTitleShared);
  });
}

/** Returns no paragraph for a person who has never had a streak. */
export function describeStreaks(context: SummaryContext): Paragraph[] {
  const { t, formats, period, dailyTotals, today } = context;
  const bestDayCount = calculateBestStreak(dailyTotals, context);
  if (bestDayCount === 0) return [];

  const count = calculateCurrentStreak(dailyTotals, context);
  const currentSentence = containsDay(period, today)
    ? t('summary.streak.current', { count })
    : t('summary.streak.dated', { count, date: formats.formatFullDate(today) });
  return [[currentSentence, t('summary.streak.best', { count: bestDayCount })]];
}
