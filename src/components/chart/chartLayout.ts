import { clamp } from '../../domain/clamp';
import type { EntryCounts } from '../../domain/dailyTotal';
import { calculateLimits, type ChartScale, createChartScale, listTicks } from './chartScale';
import {
  type AxisLabel,
  type Badge,
  BADGE_GAP,
  BADGE_SIZE,
  estimateLabelWidth,
  type Label,
  LABEL_GAP,
  LABEL_HEIGHT,
  positionAxisLabels,
  positionBadges,
} from './labelLayout';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 40;
const BADGE_ROW_HEIGHT = BADGE_SIZE + BADGE_GAP;

export interface ChartBar extends EntryCounts {
  /** The text under the bar. */
  axisLabel?: string;
  /** Draws a vertical line at the start of the bar, with this text at its top. */
  markerLabel?: string;
  /** The value of the net line at this bar. The line has a gap where it is undefined. */
  averageNet?: number;
  /** Draws a dot on the axis, so that a count of 0 differs from a day without records. */
  hasZeroMark?: boolean;
}

/** `marks` is a dot at the net of each bar with entries. `line` joins each bar's `averageNet`. */
export type NetDisplay = 'marks' | 'line';

interface ChartOptions {
  width: number;
  /** The height of the bars' area. The labels and each row of badges add to it. */
  plotHeight: number;
  canCutOutlier?: boolean;
  isInverted?: boolean;
}

export interface ChartLayout extends ChartScale {
  width: number;
  height: number;
  plotLeft: number;
  plotTop: number;
  plotBottom: number;
  slotWidth: number;
  barWidth: number;
  ticks: number[];
  axisLabels: AxisLabel[];
  badges: (Badge & { top: number })[];
  /** Returns the x coordinate of the centre of the bar at `index`. */
  getX(index: number): number;
  /** Returns the index of the bar nearest to `x`. */
  getIndex(x: number): number;
}

export function createChartLayout(
  bars: ChartBar[],
  { width, plotHeight, canCutOutlier, isInverted }: ChartOptions,
): ChartLayout {
  const limits = calculateLimits(bars, canCutOutlier);
  const plotLeft = estimateLabelWidth(String(Math.max(limits.star, limits.setback)));
  const slotWidth = Math.max(width - plotLeft - 1, 0) / bars.length;
  const getX = (index: number): number => plotLeft + (index + 0.5) * slotWidth;

  function listLabels(key: 'axisLabel' | 'markerLabel', offsetX: number): Label[] {
    return bars.flatMap(({ [key]: text }, index) =>
      text === undefined ? [] : [{ text, x: getX(index) + offsetX }],
    );
  }

  // Before the first measurement, `width` is 0 and each badge would take a row of its own.
  const badges = width > 0 ? positionBadges(listLabels('markerLabel', -slotWidth / 2), width) : [];
  const badgeRowCount = Math.max(1, ...badges.map((badge) => badge.rowIndex + 1));
  const plotTop = badgeRowCount * BADGE_ROW_HEIGHT + LABEL_GAP;
  const plotBottom = plotTop + plotHeight;
  const scale = createChartScale(limits, plotTop, plotHeight, isInverted);

  return {
    ...scale,
    width,
    height: plotBottom + LABEL_GAP + LABEL_HEIGHT,
    plotLeft,
    plotTop,
    plotBottom,
    slotWidth,
    barWidth: Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    ticks: listTicks(scale, LABEL_HEIGHT),
    axisLabels: positionAxisLabels(listLabels('axisLabel', 0), width),
    badges: badges.map((badge) => ({
      ...badge,
      top: (badgeRowCount - 1 - badge.rowIndex) * BADGE_ROW_HEIGHT,
    })),
    getX,
    getIndex: (x) => clamp(Math.floor((x - plotLeft) / slotWidth), 0, bars.length - 1),
  };
}
