import { AXIS_LABEL_HEIGHT, createBarsPath, createChartLayout, listTicks } from './chartLayout';

/** The width of the chart inside its card on a 320 pt screen. */
const WIDTH = 258;
const HEIGHT = 184;

function createLayout(barCount: number, starCount = 8, setbackCount = 2) {
  return createChartLayout(Array(barCount).fill({ starCount, setbackCount }), WIDTH, HEIGHT);
}

describe('createChartLayout', () => {
  describe.each([7, 30, 90])('with %i bars', (barCount) => {
    const { getX, getIndex, barWidth, slotWidth, plotLeft } = createLayout(barCount);

    test('keeps the bars between the axis labels and the right edge', () => {
      expect(getX(0) - barWidth / 2).toBeGreaterThanOrEqual(plotLeft);
      expect(getX(barCount - 1) + barWidth / 2).toBeLessThanOrEqual(WIDTH);
    });

    test('makes each bar at least 2 pt wide, without overlap', () => {
      expect(barWidth).toBeGreaterThanOrEqual(2);
      expect(barWidth).toBeLessThanOrEqual(slotWidth);
    });

    test('maps an x coordinate to the nearest bar', () => {
      const midpoint = (getX(3) + getX(4)) / 2;

      expect([getIndex(midpoint - 0.1), getIndex(midpoint + 0.1)]).toEqual([3, 4]);
    });

    test('maps an x coordinate outside the plot to the first or last bar', () => {
      expect([getIndex(-10), getIndex(WIDTH + 10)]).toEqual([0, barCount - 1]);
    });
  });

  test('limits the width of a bar to 40 pt', () => {
    expect(createLayout(1).barWidth).toBe(40);
  });

  test('widens the margin for longer axis labels', () => {
    expect(createLayout(7, 300).plotLeft).toBeGreaterThan(createLayout(7, 9).plotLeft);
  });
});

describe('createBarsPath', () => {
  /** Slots of 10 pt from x = 0, the axis at y = 50, and 10 pt for each entry. */
  const layout = {
    ...createLayout(2),
    plotLeft: 0,
    slotWidth: 10,
    barWidth: 6,
    getX: (index: number) => 5 + index * 10,
    getY: (value: number) => 50 - value * 10,
  };

  test('returns to the axis between separate bars', () => {
    expect(createBarsPath([2, 1], layout)).toBe('M0 50' + 'H2V30h6V50' + 'H12V40h6V50' + 'V50Z');
  });

  test('draws negative values below the axis', () => {
    expect(createBarsPath([-2], layout)).toBe('M0 50' + 'H2V70h6V50' + 'V50Z');
  });

  test('gives touching bars one outline', () => {
    expect(createBarsPath([2, 1], { ...layout, barWidth: 10 })).toBe(
      'M0 50' + 'H0V30h10' + 'H10V40h10' + 'V50Z',
    );
  });
});

describe('listTicks', () => {
  test('lists both limits, the axis and a whole number halfway up', () => {
    expect(listTicks(createLayout(7, 9, 3))).toEqual([9, 4, 0, -3]);
  });

  test('lists 0 once when the star limit is 1', () => {
    expect(listTicks(createLayout(7, 1, 1))).toEqual([1, 0, -1]);
  });

  test('omits a tick whose label would overlap that of a limit', () => {
    expect(listTicks(createLayout(7, 100, 1))).toEqual([100, 50, -1]);
  });

  test('keeps all labels a label height apart', () => {
    const layout = createLayout(7, 3, 10);

    const positions = listTicks(layout).map(layout.getY);

    const gaps = positions.slice(1).map((y, index) => y - positions[index]!);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(AXIS_LABEL_HEIGHT);
  });
});
