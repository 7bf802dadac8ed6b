import { calculateNet, getKindCount } from '../../domain/dailyTotal';
import { ENTRY_KINDS } from '../../domain/entry';
import { containsDay } from '../../domain/period';
import { findTopNote } from '../../domain/statistics/notes';
import { getChangeDirection } from '../../domain/statistics/periodTotals';
import { describeBusiestHours } from '../common/report/describeBusiestHours';
import { describeBehaviors, describeKindAverages } from './averageSentences';
import { describeGoals, describeStreaks } from './goalSentences';
import type { Paragraph, SummaryContext } from './summaryContext';

export interface SummarySection {
  /** Null for the opening section. */
  heading: string | null;
  paragraphs: Paragraph[];
}

function describeCounts({ t, period, statistics: { totals } }: SummaryContext): string {
  const { starCount, setbackCount } = totals;
  const days = { recorded: totals.recordedDayCount, total: period.dayCount };
  if (starCount === 0) return t('summary.totals.noStars', { ...days, count: setbackCount });

  const values = { ...days, count: starCount };
  if (setbackCount === 0) return t('summary.totals.noSetbacks', values);
  if (setbackCount === 1) return t('summary.totals.oneSetback', values);
  return t('summary.totals.severalSetbacks', { ...values, setbacks: setbackCount });
}

function describeTotals(context: SummaryContext): Paragraph {
  const { t, period, statistics } = context;
  if (statistics.totals.recordedDayCount === 0) {
    return [t('summary.noEntries', { total: period.dayCount })];
  }
  const net = calculateNet(statistics.totals);
  const netSentence = t(`summary.net.${getChangeDirection(net, 0)}`, { value: Math.abs(net) });
  return [describeCounts(context), netSentence];
}

/** The behaviours come first. Without any, the averages of each kind take their heading. */
function createAverageSections(context: SummaryContext): SummarySection[] {
  const { t, behaviorStatistics, statistics } = context;
  const behaviorParagraphs = describeBehaviors(context);
  const kindParagraphs = describeKindAverages(context);
  const getHeading = (hasChange: boolean): string =>
    t(hasChange ? 'summary.heading.changes' : 'summary.heading.averages');

  if (behaviorParagraphs.length === 0) {
    const { comparison } = statistics;
    const hasChange =
      comparison !== null &&
      ENTRY_KINDS.some(
        (kind) =>
          getKindCount(comparison.current, kind) !== getKindCount(comparison.previous, kind),
      );
    return [{ heading: getHeading(hasChange), paragraphs: kindParagraphs }];
  }

  const hasChange = behaviorStatistics.some(
    ({ average, previousAverage }) => previousAverage !== null && previousAverage !== average,
  );
  return [
    { heading: getHeading(hasChange), paragraphs: behaviorParagraphs },
    { heading: t('summary.heading.overall'), paragraphs: kindParagraphs },
  ];
}

/** The heading names only what the section has. */
function createGoalSection(context: SummaryContext): SummarySection {
  const { t } = context;
  const goalParagraphs = describeGoals(context);
  const streakParagraphs = describeStreaks(context);
  const paragraphs = [...goalParagraphs, ...streakParagraphs];
  if (goalParagraphs.length === 0) return { heading: t('summary.heading.streaks'), paragraphs };
  if (streakParagraphs.length === 0) return { heading: t('summary.heading.goals'), paragraphs };
  return { heading: t('summary.heading.goalsAndStreaks'), paragraphs };
}

function describeTopNotes({ t, statistics }: SummaryContext): Paragraph[] {
  return ENTRY_KINDS.flatMap((kind) => {
    const topNote = findTopNote(statistics.rankedNotes[kind]);
    if (!topNote) return [];
    const key = topNote.isTied ? 'tiedTopNote' : 'topNote';
    return [[t(`summary.${key}.${kind}`, { note: topNote.note, times: topNote.entryCount })]];
  });
}

function describeEvents({ t, formats, period, dayEvents }: SummaryContext): Paragraph[] {
  return dayEvents
    .filter((event) => containsDay(period, event.localDay))
    .map(({ localDay, text }) => [
      t('summary.event', { date: formats.formatFullDate(localDay), text }),
    ]);
}

/** Returns the sections that have something to say, in reading order. */
export function createSummarySections(context: SummaryContext): SummarySection[] {
  const { t, formats, statistics } = context;
  const hourSentences = describeBusiestHours(t, formats, statistics);
  const sections: SummarySection[] = [
    { heading: null, paragraphs: [describeTotals(context)] },
    ...createAverageSections(context),
    createGoalSection(context),
    { heading: t('summary.heading.hours'), paragraphs: hourSentences.map((text) => [text]) },
    { heading: t('summary.heading.notes'), paragraphs: describeTopNotes(context) },
    { heading: t('summary.heading.events'), paragraphs: describeEvents(context) },
  ];
  return sections.filter((section) => section.paragraphs.length > 0);
}
