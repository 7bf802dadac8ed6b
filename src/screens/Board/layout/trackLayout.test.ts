import { calculateTrackLayout, listTrackPoints } from './trackLayout';

const WIDTH = 328;

function createTrack(stopCount: number, allowsTwoRows = true) {
  const stops = Array.from({ length: stopCount }, (_, index) => (index + 1) * 10);
  return calculateTrackLayout({ stops, width: WIDTH, endSize: 48, allowsTwoRows });
}

test.each([
  [3, true, 48, true],
  [10, true, 96, true],
  [10, false, 48, false],
])(
  '%i stops with allowsTwoRows %s are %i high, with labels: %s',
  (stopCount, allowsTwoRows, height, hasStopLabels) => {
    expect(createTrack(stopCount, allowsTwoRows)).toMatchObject({ height, hasStopLabels });
  },
);

test.each([
  [
    [10, 20, 30],
    [18, 102, 187, 271],
  ],
  [
    [10, 20, 25],
    [18, 119, 220, 271],
  ],
  // The last stop stays clear of the picture.
  [
    [20, 21],
    [18, 253, 271],
  ],
])('the stops %j have their nodes at %j', (stops, expectedXs) => {
  const { nodes } = calculateTrackLayout({ stops, width: WIDTH, endSize: 48, allowsTwoRows: true });

  expect(nodes.map(({ x }) => Math.round(x))).toEqual(expectedXs);
});

test.each([2, 5, 6, 7, 10])('the marker stays inside a track of %i stops', (stopCount) => {
  const track = createTrack(stopCount);

  const margins = listTrackPoints(track, stopCount).flatMap(({ x, y }) => [
    x,
    y,
    WIDTH - x,
    track.height - y,
  ]);

  expect(Math.min(...margins)).toBeGreaterThanOrEqual(track.markerSize / 2);
});
