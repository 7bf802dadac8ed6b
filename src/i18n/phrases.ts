/** Phrases that several screens build from values. */
import type { TFunction } from 'i18next';

import { calculateNet, type EntryCounts } from '../domain/dailyTotal';
import type { Goal, GoalStatus } from '../domain/goal';
import { isolateRightToLeftText } from './bidi';

const MAX_LISTED_NAME_COUNT = 3;

/** Spanish "y" becomes "e" before "Inés" or "Hilda", but not before a diphthong, as in "Hierro". */
const INITIAL_VOWEL_I_PATTERN = /^h?[ií](?![aeouáéóú])/i;

/** "+5", "0" or "−2", with a true minus sign, which screen readers pronounce. */
export function formatNet(counts: EntryCounts): string {
  const net = calculateNet(counts);
  if (net === 0) return '0';
  return net > 0 ? `+${net}` : `−${-net}`;
}

function joinWithCommas(items: string[]): string {
  return items.map(isolateRightToLeftText).join(', ');
}

/** "Mia, Leo and Amara" */
export function formatList(t: TFunction, items: string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length <= 1) return last;
  const key = INITIAL_VOWEL_I_PATTERN.test(last) ? 'common.listEndBeforeI' : 'common.listEnd';
  return t(key, { first: joinWithCommas(items.slice(0, -1)), last });
}

/** "Mia, Leo, Amara and 27 others" */
export function formatNames(t: TFunction, names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(t, names);
  return t('common.nameAndOthers', {
    names: joinWithCommas(names.slice(0, MAX_LISTED_NAME_COUNT)),
    count: names.length - MAX_LISTED_NAME_COUNT,
  });
}

/** "6 stars · 1 setback" */
export function formatCounts(t: TFunction, counts: EntryCounts): string {
  return t('history.counts', {
    stars: t('common.count.star', { count: counts.starCount }),
    setbacks: t('common.count.setback', { count: counts.setbackCount }),
  });
}

/** "6 stars, 1 setback, net +5", or "No entries" if `counts` is undefined. */
export function describeCounts(t: TFunction, counts: EntryCounts | undefined): string {
  if (!counts) return t('history.noEntries');
  return t('history.countsLabel', {
    stars: t('common.count.star', { count: counts.starCount }),
    setbacks: t('common.count.setback', { count: counts.setbackCount }),
    net: formatNet(counts),
  });
}

/** "3 / 5 stars" */
export function formatProgress(t: TFunction, { progress, targetStars }: Goal): string {
  return t('goals.progress', { progress, count: targetStars });
}

/** "Morning routine, 3 of 5 stars" */
export function describeGoal(t: TFunction, { title, progress, targetStars }: Goal): string {
  return t('goals.progressLabel', { title, progress, count: targetStars });
}

/** "Achieved" or "Achieved ×4" */
export function formatStatus(t: TFunction, status: GoalStatus, repeatCount: number): string {
  const title = t(`goals.status.${status}`);
  return repeatCount > 1 ? t('goals.repeatedStatus', { status: title, count: repeatCount }) : title;
}
