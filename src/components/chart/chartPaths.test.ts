import { createChartLayout } from './chartLayout';
import { createBarsPath, createLinePath } from './chartPaths';

const layout = createChartLayout(Array(5).fill({ starCount: 8, setbackCount: 2 }), {
  width: 300,
  plotHeight: 100,
});

/** Each subpath starts with a move command. */
function countSubpaths(path: string) {
  return path.split('M').length - 1;
}

test('a value of 0 has no bar', () => {
  expect(countSubpaths(createBarsPath([2, 0, 1, 0, 8], layout))).toBe(3);
});

test('the line is continuous through a value of 0', () => {
  expect(countSubpaths(createLinePath([2, 0, -1, 0, 8], layout))).toBe(1);
});

test('the line has a gap at a missing value', () => {
  expect(countSubpaths(createLinePath([undefined, 1, 2, undefined, 8], layout))).toBe(2);
});
