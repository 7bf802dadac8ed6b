import type { Point } from '../../../components/motion/useFlight';

const ROW_COUNTS = [1, 2, 3, 4];
/** A slot's share of its cell. The rest separates it from its neighbours. */
const SLOT_SIZE_RATIO = 0.94;
/** The widest cell, as a multiple of the slot size. */
const MAX_PITCH_RATIO = 1.6;
/** A grid with a shorter last row is chosen only if its slots are this much larger. */
const INCOMPLETE_GRID_PENALTY = 1.24;

export interface SlotArea {
  width: number;
  height: number;
  maxSlotSize: number;
}

export interface SlotGrid {
  slotSize: number;
  /** The height that the rows use, which is at most that of the area. */
  height: number;
  /** Relative to the area, in which the rows are centred. */
  centers: Point[];
}

/** Returns the arrangement of `slotCount` slots that makes them largest within `area`. */
export function calculateSlotGrid(slotCount: number, area: SlotArea): SlotGrid {
  const { columnCount, rowCount, cellSize } = ROW_COUNTS.map((maxRowCount) => {
    const columns = Math.ceil(slotCount / maxRowCount);
    const rows = Math.ceil(slotCount / columns);
    const size = Math.min(area.maxSlotSize, area.width / columns, area.height / rows);
    const score = size / (slotCount % columns === 0 ? 1 : INCOMPLETE_GRID_PENALTY);
    return { columnCount: columns, rowCount: rows, cellSize: size, score };
  }).reduce((best, candidate) => (candidate.score > best.score ? candidate : best));

  const pitch = Math.min(area.width / columnCount, cellSize * MAX_PITCH_RATIO);
  const centers = Array.from({ length: slotCount }, (_, index): Point => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, slotCount - rowIndex * columnCount);
    return {
      x: area.width / 2 + ((index % columnCount) - (rowLength - 1) / 2) * pitch,
      y: area.height / 2 + (rowIndex - (rowCount - 1) / 2) * cellSize,
    };
  });
  return { slotSize: Math.floor(cellSize * SLOT_SIZE_RATIO), height: rowCount * cellSize, centers };
}

/** Returns `area` with its height reduced to what `slotCount` slots use. */
export function fitSlotArea(slotCount: number, area: SlotArea): SlotArea {
  return { ...area, height: calculateSlotGrid(slotCount, area).height };
}
