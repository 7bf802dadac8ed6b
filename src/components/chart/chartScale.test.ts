import { createChartScale } from './chartScale';

const TOP = 20;
const HEIGHT = 100;

function createScale(...counts: [starCount: number, setbackCount: number][]) {
  const bars = counts.map(([starCount, setbackCount]) => ({ starCount, setbackCount }));
  return createChartScale(bars, TOP, HEIGHT);
}

describe('the limits', () => {
  test('are the highest count of each kind', () => {
    expect(createScale([8, 1], [10, 0], [3, 2])).toMatchObject({ starLimit: 10, setbackLimit: 2 });
  });

  test('are 1 for a kind without entries', () => {
    expect(createScale([0, 0])).toMatchObject({ starLimit: 1, setbackLimit: 1 });
  });

  test('exclude one day of 300 stars, so that ordinary days stay readable', () => {
    expect(createScale([300, 0], [10, 0], [6, 0]).starLimit).toBe(15);
  });

  test('exclude an outlier among the setbacks', () => {
    expect(createScale([5, 90], [5, 4])).toMatchObject({ starLimit: 5, setbackLimit: 6 });
  });

  test.each([
    ['the only day with stars', 300, 0],
    ['two equally high days', 300, 300],
    ['a day with exactly 4 times the next', 40, 10],
    ['a day below 30 stars', 29, 1],
  ])('include %s', (_description, highestCount, nextCount) => {
    expect(createScale([highestCount, 0], [nextCount, 0]).starLimit).toBe(highestCount);
  });
});

describe('getY', () => {
  const { getY } = createScale([8, 2]);

  test('maps the limits to the top and the bottom', () => {
    expect([getY(8), getY(-2)]).toEqual([TOP, TOP + HEIGHT]);
  });

  test('puts a star above the axis and a setback the same distance below it', () => {
    expect([getY(1), getY(0), getY(-1)]).toEqual([90, 100, 110]);
  });

  test('clamps a value beyond a limit', () => {
    expect([getY(300), getY(-300)]).toEqual([TOP, TOP + HEIGHT]);
  });
});
