import {
  getNextReward,
  getStopPosition,
  getTokenSlotRange,
  isAtMilestone,
  listProgressStops,
} from './goalSegments';

test.each([
  [0, 1, null, 0, 1],
  [19, 20, null, 19, 20],
  [0, 21, null, 0, 10],
  [10, 21, null, 10, 10],
  [11, 21, null, 1, 10],
  [21, 21, null, 1, 1],
  [36, 37, null, 6, 7],
  [36, 37, 5, 1, 2],
  [40, 100, 20, 20, 20],
  [499, 500, null, 9, 10],
] as const)(
  '%i of %i stars with the interval %s fill %i of %i slots',
  (progress, targetStars, milestoneInterval, filledCount, slotCount) => {
    expect(getTokenSlotRange({ progress, targetStars, milestoneInterval })).toMatchObject({
      filledCount,
      slotCount,
    });
  },
);

test.each([
  [0, 10, false],
  [9, 10, false],
  [10, 10, true],
  [30, 10, true],
  [40, 10, false],
  [10, null, false],
] as const)(
  '%i of 40 stars with the interval %s is a milestone: %s',
  (progress, milestoneInterval, expectedValue) => {
    expect(isAtMilestone({ progress, targetStars: 40, milestoneInterval })).toBe(expectedValue);
  },
);

test.each([
  [0, 10, 'milestone', 10],
  [26, 10, 'milestone', 4],
  [30, 10, 'main', 7],
  [6, null, 'main', 31],
] as const)(
  'at %i of 37 stars with the interval %s the %s reward is %i stars away',
  (progress, milestoneInterval, role, remainingStarCount) => {
    expect(getNextReward({ progress, targetStars: 37, milestoneInterval })).toEqual({
      role,
      remainingStarCount,
    });
  },
);

describe('listProgressStops', () => {
  test.each([
    [21, null, [10, 20, 21]],
    [37, 20, [20, 37]],
    [120, null, [20, 40, 60, 80, 100, 120]],
    [500, 5, [50, 100, 150, 200, 250, 300, 350, 400, 450, 500]],
  ] as const)(
    'for %i stars with the interval %s is %j',
    (targetStars, milestoneInterval, expectedStops) => {
      expect(listProgressStops({ targetStars, milestoneInterval })).toEqual(expectedStops);
    },
  );

  test.each([null, 5, 10, 20] as const)(
    'with the interval %s has at most 10 stops and ends at any long target',
    (milestoneInterval) => {
      const invalidTargets = Array.from({ length: 480 }, (_, index) => index + 21).filter(
        (targetStars) => {
          const stops = listProgressStops({ targetStars, milestoneInterval });
          return stops.length > 10 || stops.at(-1) !== targetStars;
        },
      );

      expect(invalidTargets).toEqual([]);
    },
  );
});

test.each([
  [0, 0],
  [5, 0.5],
  [20, 2],
  [22, 2.5],
  [24, 3],
])('%i stars are at position %d among the stops 10, 20 and 24', (progress, expectedPosition) => {
  expect(getStopPosition([10, 20, 24], progress)).toBe(expectedPosition);
});
