/** The geometry of `SegmentedProgressBar`: one straight row, or two rows that a turn joins. */
import type { Point } from '../../../components/motion/useFlight';

const MIN_LABELED_STOP_SPACING = 44;
/** Sizes as fractions of `endSize`. */
const MARKER_RATIO = 0.75;
const LABELED_STOP_RATIO = 0.62;
const UNLABELED_STOP_RATIO = 0.27;
const TURN_SAMPLE_COUNT = 12;

export interface TrackLayout {
  width: number;
  height: number;
  /** The size of the picture at the end, which is also the height of a row. */
  endSize: number;
  endCenter: Point;
  markerSize: number;
  stopSize: number;
  hasStopLabels: boolean;
  /** The start, followed by one point for each stop. The last is beside the picture. */
  nodes: Point[];
  /** The index of the node at which the turn starts, or null for one row. */
  turnIndex: number | null;
}

interface TrackOptions {
  stopCount: number;
  width: number;
  endSize: number;
  allowsTwoRows: boolean;
}

function distributeNodes(count: number, startX: number, endX: number, y: number): Point[] {
  return Array.from({ length: count }, (_, index) => ({
    x: startX + ((endX - startX) * index) / (count - 1),
    y,
  }));
}

export function calculateTrackLayout({
  stopCount,
  width,
  endSize,
  allowsTwoRows,
}: TrackOptions): TrackLayout {
  const markerSize = endSize * MARKER_RATIO;
  const startX = markerSize / 2;
  const topY = endSize / 2;
  const endInset = endSize + markerSize / 4;
  const fitsOneRow = (width - startX - endInset) / stopCount >= MIN_LABELED_STOP_SPACING;
  const sizes = { width, endSize, markerSize };

  if (fitsOneRow || !allowsTwoRows) {
    return {
      ...sizes,
      height: endSize,
      endCenter: { x: width - topY, y: topY },
      stopSize: endSize * (fitsOneRow ? LABELED_STOP_RATIO : UNLABELED_STOP_RATIO),
      hasStopLabels: fitsOneRow,
      nodes: distributeNodes(stopCount + 1, startX, width - endInset, topY),
      turnIndex: null,
    };
  }

  const bottomY = topY + endSize;
  const turnX = width - endSize / 2 - markerSize / 2;
  const topCount = Math.floor(stopCount / 2) + 1;
  return {
    ...sizes,
    height: 2 * endSize,
    endCenter: { x: topY, y: bottomY },
    stopSize: endSize * LABELED_STOP_RATIO,
    hasStopLabels: true,
    nodes: [
      ...distributeNodes(topCount, startX, turnX, topY),
      ...distributeNodes(stopCount + 1 - topCount, turnX, endInset, bottomY),
    ],
    turnIndex: topCount - 1,
  };
}

/** `position` is a node's index, with a fraction for the way to the next node. */
export function getTrackPoint(track: TrackLayout, position: number): Point {
  const index = Math.floor(position);
  const fraction = position - index;
  const start = track.nodes[index] ?? track.endCenter;
  const end = track.nodes[index + 1] ?? start;
  if (index !== track.turnIndex) return { x: start.x + (end.x - start.x) * fraction, y: start.y };

  const radius = (end.y - start.y) / 2;
  return {
    x: start.x + radius * Math.sin(Math.PI * fraction),
    y: start.y + radius * (1 - Math.cos(Math.PI * fraction)),
  };
}

/** Returns a polyline from the start of the track to `position`. */
export function listTrackPoints(track: TrackLayout, position: number): Point[] {
  return Array.from({ length: Math.ceil(position * TURN_SAMPLE_COUNT) + 1 }, (_, index) =>
    getTrackPoint(track, Math.min(index / TURN_SAMPLE_COUNT, position)),
  );
}
