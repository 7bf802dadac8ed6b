import { calculateSlotGrid } from './slotGrid';

const AREA = { width: 328, height: 130, maxSlotSize: 96 };
const SLOT_COUNTS = Array.from({ length: 20 }, (_, index) => index + 1);

test.each([
  [5, 130, 1],
  [10, 130, 2],
  [10, 260, 3],
])('%i slots in a height of %i are in %i rows', (slotCount, height, expectedRowCount) => {
  const { centers } = calculateSlotGrid(slotCount, { ...AREA, height });

  expect(new Set(centers.map(({ y }) => y)).size).toBe(expectedRowCount);
});

test.each(SLOT_COUNTS)('%i slots are inside their area', (slotCount) => {
  const { centers, slotSize } = calculateSlotGrid(slotCount, AREA);

  const margins = centers.flatMap(({ x, y }) => [x, y, AREA.width - x, AREA.height - y]);
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(slotSize / 2);
});

test.each(SLOT_COUNTS)('%i slots do not overlap', (slotCount) => {
  const { centers, slotSize } = calculateSlotGrid(slotCount, AREA);

  const distances = centers.flatMap((first, index) =>
    centers.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(slotSize);
});
