import { calculateLimits, createChartScale, listTicks } from './chartScale';

const TOP = 20;
const HEIGHT = 100;

function getLimits(...counts: [starCount: number, setbackCount: number][]) {
  return calculateLimits(counts.map(([starCount, setbackCount]) => ({ starCount, setbackCount })));
}

describe('the limits', () => {
  test('are the highest count of each kind', () => {
    expect(getLimits([8, 1], [10, 0], [3, 2])).toEqual({ star: 10, setback: 2 });
  });

  test('are 0 for a kind without entries', () => {
    expect(getLimits([7, 0])).toEqual({ star: 7, setback: 0 });
  });

  test('exclude one day of 300 stars, so that ordinary days stay readable', () => {
    expect(getLimits([300, 0], [10, 0], [6, 0]).star).toBe(15);
  });

  test('exclude an outlier among the setbacks', () => {
    expect(getLimits([5, 90], [5, 4])).toEqual({ star: 5, setback: 6 });
  });

  test.each([
    ['the only day with stars', 300, 0],
    ['two equally high days', 300, 300],
    ['a day with exactly 4 times the next', 40, 10],
    ['a day below 30 stars', 29, 1],
  ])('include %s', (_description, highestCount, nextCount) => {
    expect(getLimits([highestCount, 0], [nextCount, 0]).star).toBe(highestCount);
  });
});

describe('getY', () => {
  const { getY } = createChartScale({ star: 8, setback: 2 }, TOP, HEIGHT);

  test('maps the limits to the top and the bottom', () => {
    expect([getY(8), getY(-2)]).toEqual([TOP, TOP + HEIGHT]);
  });

  test('puts a star above the axis and a setback the same distance below it', () => {
    expect([getY(1), getY(0), getY(-1)]).toEqual([90, 100, 110]);
  });

  test('clamps a value beyond a limit', () => {
    expect([getY(300), getY(-300)]).toEqual([TOP, TOP + HEIGHT]);
  });

  test('draws setbacks upwards from the bottom if the scale is inverted', () => {
    const scale = createChartScale({ star: 0, setback: 4 }, TOP, HEIGHT, true);

    expect([scale.getY(0), scale.getY(-4)]).toEqual([TOP + HEIGHT, TOP]);
  });

  test('puts the axis at the bottom of a chart without bars', () => {
    expect(createChartScale({ star: 0, setback: 0 }, TOP, HEIGHT).getY(0)).toBe(TOP + HEIGHT);
  });
});

test.each([
  ['both limits, 0 and a half that fits', 8, 3, [8, 4, 0, -3]],
  ['no setback if there is none', 7, 0, [7, 4, 0]],
  ['no star if there is none', 0, 6, [0, -3, -6]],
  ['0 rather than a limit that would overlap it', 101, 1, [101, 51, 0]],
  ['only 0 without bars', 0, 0, [0]],
])('the ticks have %s', (_description, star, setback, expectedTicks) => {
  expect(listTicks(createChartScale({ star, setback }, TOP, HEIGHT), 18)).toEqual(expectedTicks);
});
