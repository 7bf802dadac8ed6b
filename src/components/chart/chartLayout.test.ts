import * as fc from 'fast-check';

import { type ChartBar, createChartLayout } from './chartLayout';
import { BADGE_SIZE } from './labelLayout';

/** The width of the chart inside its card on a 320 pt screen. */
const WIDTH = 258;
const PLOT_HEIGHT = 136;

function createLayout(barCount: number, getBar: (index: number) => Partial<ChartBar> = () => ({})) {
  const bars = Array.from({ length: barCount }, (_, index) => ({
    starCount: 8,
    setbackCount: 2,
    ...getBar(index),
  }));
  return createChartLayout(bars, { width: WIDTH, plotHeight: PLOT_HEIGHT });
}

describe.each([7, 30, 90])('a chart of %i bars', (barCount) => {
  const { getX, getIndex, barWidth, plotLeft } = createLayout(barCount);

  test('keeps the bars between the tick labels and the right edge', () => {
    expect(getX(0) - barWidth / 2).toBeGreaterThanOrEqual(plotLeft);
    expect(getX(barCount - 1) + barWidth / 2).toBeLessThanOrEqual(WIDTH);
  });

  test('leaves a gap between bars', () => {
    expect(getX(1) - getX(0) - barWidth).toBeGreaterThan(0.5);
  });

  test('maps an x coordinate to the nearest bar', () => {
    const midpoint = (getX(3) + getX(4)) / 2;

    expect([getIndex(midpoint - 0.1), getIndex(midpoint + 0.1)]).toEqual([3, 4]);
  });

  test('maps an x coordinate outside the plot to the first or last bar', () => {
    expect([getIndex(-10), getIndex(WIDTH + 10)]).toEqual([0, barCount - 1]);
  });
});

test('a single bar does not fill the chart', () => {
  expect(createLayout(1).barWidth).toBeLessThan(WIDTH / 4);
});

test('longer tick labels get a wider margin', () => {
  expect(createLayout(7, () => ({ starCount: 300 })).plotLeft).toBeGreaterThan(
    createLayout(7).plotLeft,
  );
});

describe('axis labels', () => {
  test('that would overlap are left out, except the last', () => {
    const { axisLabels } = createLayout(30, (index) => ({ axisLabel: `${index + 1} Mar` }));

    const gaps = axisLabels.slice(1).map(({ left }, index) => {
      const previous = axisLabels[index]!;
      return left - previous.left - previous.width;
    });

    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(0);
    expect(axisLabels.at(-1)?.text).toBe('30 Mar');
  });

  test('of one isolated Arabic letter fit under each bar of a week', () => {
    const { axisLabels } = createLayout(7, () => ({ axisLabel: '\u200E\u2068ح\u2069' }));

    expect(axisLabels).toHaveLength(7);
  });

  test('have room for a Japanese 12-hour time at the largest font scale', () => {
    const fontSize = 12 * 1.15;

    const [label] = createLayout(1, () => ({ axisLabel: '午前10時' })).axisLabels;

    // Three characters are 1 em wide, and each digit is 0.6 em.
    expect(label?.width).toBeGreaterThanOrEqual((3 + 2 * 0.6) * fontSize);
  });
});

describe('badges', () => {
  function createMarkedLayout(markedIndexes: number[]) {
    return createLayout(90, (index) => ({
      markerLabel: markedIndexes.includes(index) ? String(index) : undefined,
    }));
  }

  function expectForAnyMarkers(
    isValid: (layout: ReturnType<typeof createLayout>, markerCount: number) => boolean,
  ) {
    fc.assert(
      fc.property(fc.subarray([...Array(90).keys()]), (markedIndexes) =>
        isValid(createMarkedLayout(markedIndexes), markedIndexes.length),
      ),
    );
  }

  test('are never left out', () => {
    expectForAnyMarkers(({ badges }, markerCount) => badges.length === markerCount);
  });

  test('never overlap', () => {
    expectForAnyMarkers(({ badges }) =>
      badges.every((badge, index) =>
        badges
          .slice(index + 1)
          .every(
            ({ left, top }) =>
              Math.max(Math.abs(left - badge.left), Math.abs(top - badge.top)) >= BADGE_SIZE,
          ),
      ),
    );
  });

  test('stay inside the chart and above the plot', () => {
    expectForAnyMarkers(({ badges, plotTop }) =>
      badges.every(
        ({ left, top }) =>
          left >= 0 && left + BADGE_SIZE <= WIDTH && top >= 0 && top + BADGE_SIZE <= plotTop,
      ),
    );
  });

  test('that are far apart add no height', () => {
    expect(createMarkedLayout([10, 40, 70]).height).toBe(createMarkedLayout([]).height);
  });
});
