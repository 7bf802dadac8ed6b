import type { ChartLayout } from './chartLayout';

/** Returns one SVG path with a rectangle for each of `values` that is not 0. */
export function createBarsPath(values: number[], { barWidth, getX, getY }: ChartLayout): string {
  return values
    .map((value, index) =>
      value === 0
        ? ''
        : `M${getX(index) - barWidth / 2} ${getY(0)}V${getY(value)}h${barWidth}V${getY(0)}Z`,
    )
    .join('');
}

/** Returns one SVG path through `values`, with a gap at each that is undefined. */
export function createLinePath(values: (number | undefined)[], layout: ChartLayout): string {
  return values
    .map((value, index) => {
      if (value === undefined) return '';
      const point = `${layout.getX(index)} ${layout.getY(value)}`;
      // The short first segment makes a line of one point visible, as its round cap.
      return values[index - 1] === undefined ? `M${point}h0.01` : `L${point}`;
    })
    .join('');
}
