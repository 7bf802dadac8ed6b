import { clamp } from '../../domain/clamp';
import { type EntryCounts, getKindCount } from '../../domain/dailyTotal';
import type { EntryKind } from '../../domain/entry';

/** A highest value this many times the next is cut, so that the other bars stay readable. */
const OUTLIER_RATIO = 4;
const MIN_OUTLIER_VALUE = 30;
const OUTLIER_HEADROOM_RATIO = 1.5;

/** The largest count that each side shows in full. It is 0 for a side without bars. */
type ChartLimits = Record<EntryKind, number>;

/** One linear scale for stars, above the axis, and setbacks, below it. */
export interface ChartScale {
  limits: ChartLimits;
  /** Returns the y coordinate of `value`, clamped to the limits. Setbacks are negative values. */
  getY(value: number): number;
}

function calculateLimit(bars: EntryCounts[], kind: EntryKind, canCutOutlier: boolean): number {
  const [highest = 0, secondHighest = 0] = bars
    .map((bar) => getKindCount(bar, kind))
    .sort((first, second) => second - first);
  const isOutlier =
    secondHighest > 0 && highest >= MIN_OUTLIER_VALUE && highest > secondHighest * OUTLIER_RATIO;
  return isOutlier && canCutOutlier ? Math.ceil(secondHighest * OUTLIER_HEADROOM_RATIO) : highest;
}

export function calculateLimits(bars: EntryCounts[], canCutOutlier = true): ChartLimits {
  return {
    star: calculateLimit(bars, 'star', canCutOutlier),
    setback: calculateLimit(bars, 'setback', canCutOutlier),
  };
}

/** With `isInverted`, setbacks are above the axis and stars below it. */
export function createChartScale(
  limits: ChartLimits,
  top: number,
  height: number,
  isInverted = false,
): ChartScale {
  const { star, setback } = limits;
  const unitHeight = height / Math.max(star + setback, 1);
  return {
    limits,
    getY(value) {
      const offset = (clamp(value, -setback, star) + setback) * unitHeight;
      return top + (isInverted ? offset : height - offset);
    },
  };
}

/**
 * Returns the values that get a grid line and a label, in descending order: 0, then each limit and
 * its half, rounded up, if at least `minSpacing` from the others. Setbacks are negative.
 */
export function listTicks({ limits, getY }: ChartScale, minSpacing: number): number[] {
  const { star, setback } = limits;
  const ticks = [0];
  for (const value of [star, -setback, Math.ceil(star / 2), -Math.ceil(setback / 2)]) {
    const hasMinSpacing = ticks.every((tick) => Math.abs(getY(tick) - getY(value)) >= minSpacing);
    if (hasMinSpacing) ticks.push(value);
  }
  return ticks.sort((first, second) => second - first);
}
