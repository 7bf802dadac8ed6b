import type { EntryCounts } from '../../domain/dailyTotal';
import { type ChartScale, createChartScale } from './chartScale';

export const AXIS_LABEL_HEIGHT = 18;
const AXIS_CHARACTER_WIDTH = 8.5;
const AXIS_GAP = 6;
const MAX_BAR_WIDTH = 40;
/** Below this slot width, bars touch and share one outline. */
const MIN_SEPARATED_SLOT_WIDTH = 7;

export interface ChartBar extends EntryCounts {
  /** The text under the bar. */
  axisLabel?: string;
  /** Draws a vertical line at the start of the bar, with this text at its top. */
  markerLabel?: string;
}

export interface ChartLayout extends ChartScale {
  width: number;
  height: number;
  plotLeft: number;
  plotTop: number;
  plotBottom: number;
  slotWidth: number;
  barWidth: number;
  /** Returns the x coordinate of the centre of the bar at `index`. */
  getX(index: number): number;
  /** Returns the index of the bar nearest to `x`. */
  getIndex(x: number): number;
}

export function estimateLabelWidth(text: string): number {
  return text.length * AXIS_CHARACTER_WIDTH + AXIS_GAP;
}

export function createChartLayout(
  bars: ChartBar[],
  width: number,
  height: number,
  canCutOutlier?: boolean,
): ChartLayout {
  const plotTop = AXIS_LABEL_HEIGHT + AXIS_GAP;
  const plotBottom = height - AXIS_LABEL_HEIGHT - AXIS_GAP;
  const scale = createChartScale(bars, plotTop, plotBottom - plotTop, canCutOutlier);
  const plotLeft = estimateLabelWidth(String(Math.max(scale.starLimit, scale.setbackLimit)));
  const slotWidth = Math.max(width - plotLeft - 1, 0) / bars.length;
  const barWidth =
    slotWidth < MIN_SEPARATED_SLOT_WIDTH ? slotWidth : Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);

  return {
    ...scale,
    width,
    height,
    plotLeft,
    plotTop,
    plotBottom,
    slotWidth,
    barWidth,
    getX: (index) => plotLeft + (index + 0.5) * slotWidth,
    getIndex: (x) => Math.max(0, Math.min(bars.length - 1, Math.floor((x - plotLeft) / slotWidth))),
  };
}

/** Returns one closed SVG path that outlines the bars of `values`, which all have the same sign. */
export function createBarsPath(values: number[], layout: ChartLayout): string {
  const axisY = layout.getY(0);
  const returnToAxis = layout.barWidth < layout.slotWidth ? `V${axisY}` : '';
  const segments = values.map((value, index) => {
    const left = layout.getX(index) - layout.barWidth / 2;
    return `H${left}V${layout.getY(value)}h${layout.barWidth}${returnToAxis}`;
  });
  return `M${layout.plotLeft} ${axisY}${segments.join('')}V${axisY}Z`;
}

/** Returns the values that get a grid line and a label. Setbacks are negative. */
export function listTicks({ starLimit, setbackLimit, getY }: ChartLayout): number[] {
  const ticks = [starLimit, -setbackLimit];
  for (const value of [0, Math.floor(starLimit / 2)]) {
    const hasMinimumSpacing = ticks.every(
      (tick) => Math.abs(getY(tick) - getY(value)) >= AXIS_LABEL_HEIGHT,
    );
    if (hasMinimumSpacing) ticks.push(value);
  }
  return ticks.sort((first, second) => second - first);
}
