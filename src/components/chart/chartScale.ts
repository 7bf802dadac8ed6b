import type { EntryCounts } from '../../domain/dailyTotal';

/** A highest value this many times the next is cut, so that the other bars stay readable. */
const OUTLIER_RATIO = 4;
const MIN_OUTLIER_VALUE = 30;
const OUTLIER_HEADROOM_RATIO = 1.5;

/** One linear scale for stars, above the axis, and setbacks, below it. */
export interface ChartScale {
  starLimit: number;
  setbackLimit: number;
  /** Returns the y coordinate of `value`, clamped to the limits. Setbacks are negative values. */
  getY(value: number): number;
}

function calculateLimit(values: number[], canCutOutlier: boolean): number {
  const [highest = 0, secondHighest = 0] = [...values].sort((first, second) => second - first);
  const isOutlier =
    secondHighest > 0 && highest >= MIN_OUTLIER_VALUE && highest > secondHighest * OUTLIER_RATIO;
  return isOutlier && canCutOutlier
    ? Math.ceil(secondHighest * OUTLIER_HEADROOM_RATIO)
    : Math.max(highest, 1);
}

export function createChartScale(
  bars: EntryCounts[],
  top: number,
  height: number,
  canCutOutlier = true,
): ChartScale {
  const starLimit = calculateLimit(
    bars.map((bar) => bar.starCount),
    canCutOutlier,
  );
  const setbackLimit = calculateLimit(
    bars.map((bar) => bar.setbackCount),
    canCutOutlier,
  );
  const unitHeight = height / (starLimit + setbackLimit);
  return {
    starLimit,
    setbackLimit,
    getY: (value) =>
      top + (starLimit - Math.max(-setbackLimit, Math.min(starLimit, value))) * unitHeight,
  };
}
